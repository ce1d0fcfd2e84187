import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '@/components/ui';
import { RecordSummary } from '@/features/sync/record-summary';
import { useRecords } from '@/store/records';
import { showDeactivated } from '@/store/session';

/** What a deactivated person's phone had not sent, for the office to enter. Empty for anyone else who is signed out. */
export function UnsentList(): ReactElement | null {
  const { t } = useTranslation();
  const pending = useRecords((state) => state.pending);
  if (pending.size === 0) return null;
  const writes = [...pending.values()].sort((a, b) => a.payload.updatedAt.localeCompare(b.payload.updatedAt));

  return (
    <Section padded label={t('signIn.unsentTitle')}>
      <Text tone="secondary">{t('signIn.unsentMessage')}</Text>
      {writes.map(({ entity, payload }) => (
        <RecordSummary key={payload.id} entity={entity} record={payload} />
      ))}
      <Button
        kind="secondary"
        size="small"
        label={t('signIn.hideUnsent')}
        onPress={() => void showDeactivated(null)}
      />
    </Section>
  );
}
