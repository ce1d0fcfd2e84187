import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deferred } from '@/features/shell/deferred';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

const SwitchScreen = deferred('SwitchScreen');

export default function SwitchRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('shift.switch')} page={SwitchScreen} />;
}
