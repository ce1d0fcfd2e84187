import type { Load, Shift } from '@earthworks/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '@/components/ui';
import { useFormat } from '@/i18n/format';
import { useRecords, type Local } from '@/store/records';
import { useMember } from '@/store/session';
import { refusalText } from '@/features/actions/error-text';
import { useEditRights } from './use-edit-rights';

/** Above an entry's form: why it was refused, why it is locked, and who changed it last. */
export function EntryStatus({ entry }: { entry: Local<Shift> | Local<Load> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMember();
  const { isLocked } = useEditRights(entry);
  const write = useRecords(({ pending }) => pending.get(entry.id));
  return (
    <>
      <ErrorBanner error={write?.refusal && refusalText(t, write.refusal)} />
      {isLocked && (
        <Banner
          tone="warning"
          icon="lock-closed"
          text={t('entry.locked', { count: company.editWindowDays })}
        />
      )}
      {entry.editedBy && !write && (
        <Banner
          icon="create-outline"
          text={t('entry.editedBy', {
            name: entry.editedBy.displayName,
            when: format.dayAndTime(entry.updatedAt, company.timeZone),
          })}
        />
      )}
    </>
  );
}
