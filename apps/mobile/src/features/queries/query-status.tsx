import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NetworkError, ServerFault } from '@/backend/errors';
import { Button, EmptyState, Loading } from '@/components/ui';
import { errorText } from '@/features/actions/error-text';

interface Props {
  query: { error: Error | null; isPending: boolean; isFetching: boolean; refetch: () => Promise<unknown> };
}

/** Stands in for a server result that is loading or failed. Show the result only when `query.isSuccess`. */
export function QueryStatus({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error) return query.isPending ? <Loading /> : null;
  const isOffline = query.error instanceof NetworkError && !(query.error instanceof ServerFault);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? t('errors.offlineTitle') : errorText(t, query.error)}
      message={isOffline ? t('errors.offline') : undefined}
      action={
        <Button
          kind="secondary"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          busy={query.isFetching}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}
