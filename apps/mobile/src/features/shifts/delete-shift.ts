import type { Shift } from '@earthworks/shared';
import { t } from 'i18next';
import { confirm } from '@/components/ui';
import type { Planner } from './use-planner';

/** Resolves to whether the user went through with it. */
export async function deleteShift(planner: Planner, shift: Shift): Promise<boolean> {
  const wording = shift.state === 'open' ? 'discard' : 'delete';
  const agreed = await confirm({
    title: t(`shift.${wording}Title`),
    message: t('shift.loadsAreKept'),
    confirmLabel: t(`shift.${wording}`),
    destructive: true,
  });
  return agreed && planner.save({ kind: 'delete', shiftId: shift.id });
}
