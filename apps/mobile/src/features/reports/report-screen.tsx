import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  Fill,
  Inline,
  Screen,
  useHasRoomForTable,
} from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { syncNow } from '@/features/sync/sync-service';
import { useRecords } from '@/store/records';
import { space } from '@/theme';
import { DateFields, DatesPill } from './date-filters';
import { Figures } from './figures';
import { fetchMatchingFile, type Exportable } from './matching-file';
import type { ListEnds } from './period-list';
import { saveCsv } from './save-csv';
import type { ReportDates } from './use-report-dates';

const FIELDS_WIDTH = 330;
const FIGURES_WIDTH = 340;

interface Props {
  title: string;
  dates: ReportDates;
  /** Chooses between kinds of report. */
  mode?: ReactNode;
  pills: ReactNode;
  /** A search field or a button, beside the figures. */
  tool?: ReactNode;
  figures: ReactNode;
  warnings?: ReactNode;
  /** `name` starts the file's name, and `query` is what the report was asked. */
  file: Exportable & { name: string; query: { customer?: string } };
  /** Under the rows: why there are none, or no more. */
  status: ReactNode;
  /** The rows for a wide screen, when there are any, and for a narrow one. */
  table: ReactNode;
  list: (ends: ListEnds) => ReactElement;
}

/** What Loads, Shifts and Billing share: filters over figures over rows, and the export. */
export function ReportScreen({
  title,
  dates,
  mode,
  pills,
  tool,
  figures,
  warnings,
  file,
  status,
  table,
  list,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isTable = useHasRoomForTable();
  const unsent = useRecords((state) => state.pending.size);
  const { run, isRunning, error } = useAction();
  const [exported, setExported] = useState<{ query: string; keptChanging?: boolean }>();
  const query = JSON.stringify(file.query);

  // The pills list this device's registers, which another foreman may have added to.
  useEffect(() => void syncNow(), []);

  function exportFile(): void {
    const name = [file.name, file.query.customer, dates.bounds.from, dates.bounds.to]
      .flatMap(
        (part) =>
          part
            ?.toLowerCase()
            .match(/[\p{L}\p{N}]+/gu)
            ?.join('-') ?? [],
      )
      .join('_');
    setExported({ query });
    run(async () => {
      const content = await fetchMatchingFile(file);
      if (content === null) setExported({ query, keptChanging: true });
      else await saveCsv(`${name}.csv`, content);
    });
  }

  const failure = exported?.keptChanging ? t('reports.keptChanging') : error;
  const exportError = <ErrorBanner error={exported?.query === query ? failure : null} />;
  const exportButton = (
    <Button
      icon="share-outline"
      size={isTable ? 'pill' : 'large'}
      label={isRunning ? t('reports.exporting') : t('reports.exportCsv')}
      busy={isRunning}
      disabled={!file.shown}
      onPress={exportFile}
    />
  );
  const dateFields = dates.choice === 'custom' && <DateFields dates={dates} />;
  const allPills = (
    <Inline wrap>
      {isTable && mode}
      <DatesPill dates={dates} />
      {pills}
    </Inline>
  );
  const allWarnings = (
    <>
      {unsent > 0 && <Banner tone="warning" text={t('reports.unsent', { count: unsent })} />}
      {warnings}
    </>
  );

  if (isTable) {
    return (
      <Screen title={title} subtitle={dates.text} width="table" scroll={false} action={exportButton}>
        <Column gap="sm" style={styles.padded}>
          {exportError}
          {allPills}
          <Inline wrap gap="lg" style={styles.summary}>
            {dateFields && (
              <Fill min={FIELDS_WIDTH} style={styles.fixed}>
                {dateFields}
              </Fill>
            )}
            <Fill min={FIGURES_WIDTH}>
              <Figures>{figures}</Figures>
            </Fill>
            {tool}
          </Inline>
          <Inline wrap>{allWarnings}</Inline>
        </Column>
        {table}
        <Column style={styles.padded}>{status}</Column>
      </Screen>
    );
  }

  const header = (
    <>
      {mode}
      {allPills}
      {dateFields}
      {tool}
      <Figures>{figures}</Figures>
      {allWarnings}
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={dates.text}
      width="list"
      scroll={false}
      footer={
        <>
          {exportError}
          {exportButton}
        </>
      }
    >
      {list({ header, footer: status })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: space.lg },
  summary: { alignItems: 'flex-end' },
  fixed: { flexGrow: 0 },
});
