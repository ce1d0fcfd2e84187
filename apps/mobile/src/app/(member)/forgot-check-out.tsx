import type { ReactElement } from 'react';
import { useAction } from '@/features/actions/use-action';
import { ForgotCheckOutScreen } from '@/features/shifts/forgot-check-out-screen';
import { useForgottenShift } from '@/features/shifts/forgotten-shift';

export default function ForgotCheckOutRoute(): ReactElement | null {
  const action = useAction();
  const shift = useForgottenShift();
  return shift ? <ForgotCheckOutScreen key={shift.id} shift={shift} action={action} /> : null;
}
