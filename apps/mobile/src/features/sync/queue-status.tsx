import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fill, Icon, Inline, Section, Text } from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useFormat } from '@/i18n/format';
import { useMember } from '@/store/session';
import { useSyncStatus } from '@/store/sync-status';
import { syncNow } from './sync-service';
import { useQueueSummary } from './use-queue-summary';

export function QueueStatus({ onShowQueue }: { onShowQueue?: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useAction();
  const { timeZone } = useMember().company;
  const { unsent, refused, failure, text } = useQueueSummary();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const waitingPoints = useSyncStatus((status) => status.waitingPoints);

  return (
    <Section padded label={t('sync.title')}>
      <Inline gap="md">
        <Icon
          size={28}
          name={failure ? 'cloud-offline' : unsent > 0 ? 'cloud-upload' : 'cloud-done'}
          tone={refused > 0 ? 'danger' : unsent > 0 || failure ? 'secondary' : 'success'}
        />
        <Fill aria-live="polite">
          <Text variant="strong">{text}</Text>
          <Text variant="caption" tone="secondary">
            {lastSyncedAt
              ? t('sync.lastSynced', { when: format.dayAndTime(lastSyncedAt, timeZone) })
              : t('sync.neverSynced')}
          </Text>
          {waitingPoints > 0 && (
            <Text variant="caption" tone="secondary">
              {t('sync.waitingPoints', { count: waitingPoints })}
            </Text>
          )}
        </Fill>
      </Inline>
      <Button
        kind="secondary"
        size="small"
        icon="sync"
        label={t('sync.now')}
        busy={action.isRunning}
        onPress={() => action.run(syncNow)}
      />
      {onShowQueue && unsent > 0 && (
        <Button kind="plain" size="small" label={t('sync.showQueue')} onPress={onShowQueue} />
      )}
    </Section>
  );
}
