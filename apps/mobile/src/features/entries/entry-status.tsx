import type { EntryEntity, Payloads } from '@earthworks/shared';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner, Text } from '@/components/ui';
import { refusalText } from '@/features/actions/error-text';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords, type Local } from '@/store/records';
import { backend, useMember } from '@/store/session';
import { useEditRights } from './use-edit-rights';

interface Props {
  entity: EntryEntity;
  entry: Local<Payloads[EntryEntity]>;
}

/** Undefined until the team has been fetched. */
export function useNameOf(userId: string): string | undefined {
  const { user } = useMember();
  const isOwn = userId === user.id;
  const team = useQuery({ queryKey: ['team'], queryFn: () => backend().getTeam(), enabled: !isOwn });
  return (isOwn ? user : team.data?.find(({ id }) => id === userId))?.displayName;
}

/** Above an entry's form: whose it is, who entered and last changed it, and why it is refused or locked. */
export function EntryStatus({ entity, entry }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMember();
  const { isLocked } = useEditRights(entity, entry);
  const owner = useNameOf(entry.userId);
  const write = useRecords(({ pending }) => pending.get(entry.id));
  const { enteredBy, editedBy, updatedAt } = entry;
  const people = dotted(
    owner && t(`entry.ownedBy.${entity}`, { name: owner }),
    enteredBy && t('entry.enteredBy', { name: enteredBy.displayName }),
    editedBy &&
      !write &&
      t('entry.editedBy', {
        name: editedBy.displayName,
        when: format.dayAndTime(updatedAt, company.timeZone),
      }),
  );
  return (
    <>
      {people !== '' && <Text tone="secondary">{people}</Text>}
      <ErrorBanner error={write?.refusal && refusalText(t, write.refusal)} />
      {isLocked && (
        <Banner
          tone="warning"
          icon="lock-closed"
          text={t('entry.locked', { count: company.editWindowDays })}
        />
      )}
    </>
  );
}
