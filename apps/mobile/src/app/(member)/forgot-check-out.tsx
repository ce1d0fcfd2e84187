import type { ReactElement } from 'react';
import { CheckOutScreen } from '@/features/shifts/check-out-screen';
import { useForgottenShift } from '@/features/shifts/open-shift';

export default function ForgotCheckOutRoute(): ReactElement | null {
  const shift = useForgottenShift();
  return shift ? <CheckOutScreen key={shift.id} shift={shift} isForgotten /> : null;
}
