import { useTranslation } from 'react-i18next';
import { dotted } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { useSyncStatus, type SyncFailure } from '@/store/sync-status';

export interface QueueSummary {
  unsent: number;
  refused: number;
  failure: SyncFailure | null;
  /** Such as "3 not synced · offline". */
  text: string;
}

export function useQueueSummary(): QueueSummary {
  const { t } = useTranslation();
  const unsent = useRecords(({ pending }) => pending.size);
  const refused = useRecords(({ pending }) => [...pending.values()].filter((write) => write.refusal).length);
  const failure = useSyncStatus((status) => status.failure);
  const text = dotted(
    unsent > 0 ? t('sync.unsent', { count: unsent }) : t('sync.allSent'),
    refused > 0 && t('sync.refusedCount', { count: refused }),
    failure && t(`sync.failure.${failure}`),
  );
  return { unsent, refused, failure, text };
}
