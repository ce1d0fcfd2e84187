import type { ReactElement } from 'react';
import { useAction } from '@/features/actions/use-action';
import { deferred } from '@/features/shell/deferred';
import { useForgottenShift } from '@/features/shifts/forgotten-shift';

const ForgotCheckOutScreen = deferred('ForgotCheckOutScreen');

export default function ForgotCheckOutRoute(): ReactElement | null {
  const action = useAction();
  const shift = useForgottenShift();
  return shift ? <ForgotCheckOutScreen key={shift.id} shift={shift} action={action} /> : null;
}
