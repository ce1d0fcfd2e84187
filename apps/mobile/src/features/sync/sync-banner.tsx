import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useRecords } from '@/store/records';
import { useSyncStatus } from '@/store/sync-status';
import { useQueueSummary } from './use-queue-summary';

// With signal a save is gone well within this, and the screen need not jump for it.
const QUIET_MS = 1500;

const openQueue = (): void => router.push('/queue');

function UnsentBanner({ summary }: { summary: ReturnType<typeof useQueueSummary> }): ReactElement | null {
  const [hasLingered, setLingered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLingered(true), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);

  const { refused, failure, text } = summary;
  if (refused > 0) return <Banner testID="sync-banner" tone="danger" text={text} onPress={openQueue} />;
  if (!failure && !hasLingered) return null;
  return (
    <Banner
      testID="sync-banner"
      icon={failure ? 'cloud-offline' : 'cloud-upload'}
      text={text}
      onPress={openQueue}
    />
  );
}

export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const summary = useQueueSummary();
  const notices = useRecords((state) => state.notices.length);
  const isStorageFull = useSyncStatus((status) => status.storageFull);
  return (
    <>
      {(summary.unsent > 0 || summary.failure === 'outdated') && <UnsentBanner summary={summary} />}
      {notices > 0 && (
        <Banner tone="warning" text={t('sync.notices', { count: notices })} onPress={openQueue} />
      )}
      {isStorageFull && <Banner tone="danger" text={t('sync.storageFull')} />}
    </>
  );
}
