import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchSiteScreen } from '@/features/shifts/switch-site-screen';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

export default function SwitchSiteRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('shift.switchSite')} page={SwitchSiteScreen} />;
}
