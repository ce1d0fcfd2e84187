import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';
import { useRecords } from '@/store/records';

/** Marks a record that is waiting or was refused. Nothing for one that the server has. */
export function PendingBadge({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const write = useRecords(({ pending }) => pending.get(recordId));
  if (!write) return null;
  return write.refusal ? (
    <Badge tone="danger" text={t('sync.refused')} />
  ) : (
    <Badge icon="cloud-upload-outline" text={t('sync.waiting')} />
  );
}
