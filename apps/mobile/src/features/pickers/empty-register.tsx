import { hasRole, type RegisterEntity } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { useMember } from '@/store/session';
import { useSyncStatus } from '@/store/sync-status';

/** What to do about a register with nothing to pick: add to it, or ask someone who can. */
export function EmptyRegister({ entity }: { entity: RegisterEntity }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMember();
  const hasSyncedOnce = useSyncStatus((status) => status.hasSyncedOnce);
  if (!hasSyncedOnce) return <Banner icon="cloud-download-outline" text={t('setup.notFetched')} />;
  if (!hasRole(user.role, 'foreman')) return <Banner tone="warning" text={t(`setup.ask.${entity}`)} />;
  return (
    <Button
      kind="secondary"
      icon="add"
      label={t(`setup.add.${entity}`)}
      onPress={() => router.push(`/office/register/${entity}`)}
    />
  );
}
