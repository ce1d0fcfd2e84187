import type { ReactElement } from 'react';
import { useAction } from '@/features/actions/use-action';
import { CheckOutScreen } from '@/features/shifts/check-out-screen';
import { useForgottenShift } from '@/features/shifts/open-shift';

export default function ForgotCheckOutRoute(): ReactElement | null {
  const action = useAction();
  const shift = useForgottenShift();
  return shift ? <CheckOutScreen key={shift.id} shift={shift} action={action} isForgotten /> : null;
}
