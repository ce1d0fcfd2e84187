import { hasRole } from '@earthworks/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Screen, Section, type IconName } from '@/components/ui';
import { SyncBanner } from '@/features/sync/sync-banner';
import { useMember } from '@/store/session';

type Page = 'loads' | 'shifts' | 'billing' | 'registers' | 'team' | 'settings';

function PageRow({ page, icon }: { page: Page; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      icon={icon}
      title={t(`office.${page}`)}
      detail={t(`office.${page}Detail`)}
      onPress={() => router.push(`/office/${page}`)}
    />
  );
}

export function OfficeScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company } = useMember();
  return (
    <Screen kind="tab" width="list" title={t('tabs.office')} subtitle={company.name}>
      <SyncBanner />
      <Section label={t('office.reports')}>
        <PageRow page="loads" icon="search-outline" />
        <PageRow page="shifts" icon="time-outline" />
        <PageRow page="billing" icon="receipt-outline" />
      </Section>
      <Section label={t('office.company')}>
        <PageRow page="registers" icon="albums-outline" />
        {hasRole(user.role, 'admin') && (
          <>
            <PageRow page="team" icon="people-outline" />
            <PageRow page="settings" icon="settings-outline" />
          </>
        )}
      </Section>
    </Screen>
  );
}
