import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchScreen } from '@/features/shifts/switch-screen';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

export default function SwitchRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('shift.switch')} page={SwitchScreen} />;
}
