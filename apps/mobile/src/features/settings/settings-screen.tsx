import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { QueryStatus } from '@/features/queries/query-status';
import { refreshAccount } from '@/store/session';
import { SettingsForm } from './settings-form';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  // The device's copy may be old, so the form waits for the server's. A later failure leaves it in place.
  const refresh = useQuery({ queryKey: ['company'], queryFn: () => refreshAccount().then(() => true) });
  if (refresh.data) return <SettingsForm />;
  return (
    <Screen title={t('office.settings')}>
      <QueryStatus query={refresh} />
    </Screen>
  );
}
