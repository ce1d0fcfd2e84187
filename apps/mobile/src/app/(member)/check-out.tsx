import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckOutScreen } from '@/features/shifts/check-out-screen';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

export default function CheckOutRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('shift.checkOut')} page={CheckOutScreen} />;
}
