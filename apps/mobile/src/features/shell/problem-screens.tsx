import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Fill, Screen } from '@/components/ui';
import { palettes } from '@/theme';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="gate" title={t('common.appName')}>
      <EmptyState
        icon="map-outline"
        title={t('common.pageMissing')}
        action={<Button label={t('common.toToday')} onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}

export function NotLoadedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.notLoaded')}
        message={t('common.notLoadedMessage')}
        action={<Button label={t('common.retry')} onPress={onRetry} />}
      />
    </Screen>
  );
}

/** Drawn outside the app's frame, since that may be what failed. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Fill style={{ justifyContent: 'center', backgroundColor: palettes.light.background }}>
      <EmptyState
        icon="construct-outline"
        title={t('common.crashed')}
        message={t('common.crashedMessage')}
        action={<Button label={t('common.retry')} onPress={() => void retry()} />}
      />
    </Fill>
  );
}
