import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deferred } from '@/features/shell/deferred';
import { WithOpenShift } from '@/features/shifts/with-open-shift';

const CheckOutScreen = deferred('CheckOutScreen');

export default function CheckOutRoute(): ReactElement {
  const { t } = useTranslation();
  return <WithOpenShift title={t('shift.checkOut')} page={CheckOutScreen} />;
}
