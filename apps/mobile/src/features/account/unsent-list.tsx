import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { RecordSummary } from '@/features/sync/record-summary';
import { OtherCompany } from '@/features/wording/use-wording';
import { useRecords, type RecordsState } from '@/store/records';
import { hideStranded, readStranded, showDeactivated } from '@/store/session';

interface Props {
  pending: RecordsState['pending'];
  message: string;
  onHide: () => void;
}

function Unsent({ pending, message, onHide }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (pending.size === 0) return null;
  const writes = [...pending.values()].sort((a, b) => a.payload.updatedAt.localeCompare(b.payload.updatedAt));

  return (
    <Section padded label={t('signIn.unsentTitle')}>
      <Text tone="secondary">{message}</Text>
      {writes.map(({ entity, payload }) => (
        <RecordSummary key={payload.id} entity={entity} record={payload} />
      ))}
      <Button kind="secondary" size="small" label={t('signIn.hideUnsent')} onPress={onHide} />
    </Section>
  );
}

/** What a deactivated person's phone had not sent, for the office to enter. Empty for anyone else who is signed out. */
export function UnsentList(): ReactElement {
  const { t } = useTranslation();
  const pending = useRecords((state) => state.pending);
  return (
    <Unsent pending={pending} message={t('signIn.unsentMessage')} onHide={() => void showDeactivated(null)} />
  );
}

/** The same for each company that the user has moved on from. */
export function StrandedLists(): ReactElement[] {
  const { t } = useTranslation();
  const { run } = useAction();
  const { data = [], refetch } = useQuery({
    queryKey: ['stranded'],
    queryFn: readStranded,
    staleTime: 'static',
  });
  return data.map(({ member, records }) => (
    <OtherCompany key={member.company.id} value={{ records, timeZone: member.company.timeZone }}>
      <Unsent
        pending={records.pending}
        message={t('membership.stranded', { company: member.company.name })}
        onHide={() => run(() => hideStranded(member).then(() => refetch()))}
      />
    </OtherCompany>
  ));
}
