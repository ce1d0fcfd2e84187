import type { DayRange, Language } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useFormat } from '@/i18n/format';
import { saveCsv } from './save-csv';

interface Props {
  /** Starts the file's name. */
  name: string;
  range: DayRange;
  fetchCsv: (language: Language) => Promise<string>;
  disabled: boolean;
}

export function ExportButton({ name, range, fetchCsv, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { run, isRunning, error } = useAction();
  const fileName = `${name.toLowerCase().replaceAll(' ', '-')}_${range.from}_${range.to}.csv`;
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        icon="share-outline"
        label={isRunning ? t('reports.exporting') : t('reports.exportCsv')}
        busy={isRunning}
        disabled={disabled}
        onPress={() => run(async () => saveCsv(fileName, await fetchCsv(language)))}
      />
    </>
  );
}
