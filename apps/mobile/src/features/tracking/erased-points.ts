import { keepsPointAt, type Shift } from '@earthworks/shared';
import { t } from 'i18next';
import { ApiError } from '@/backend/errors';
import { confirm } from '@/components/ui';
import { activeSession } from '@/store/active-session';
import { backend } from '@/store/session';

interface Correction {
  shown: Shift;
  changes: Partial<Shift>;
}

function narrowsRoute({ shown, changes }: Correction): boolean {
  if (!shown.tracking) return false;
  const { deleted, startAt, endAt } = { ...shown, ...changes };
  return (
    deleted || startAt > shown.startAt || (endAt !== null && shown.endAt !== null && endAt < shown.endAt)
  );
}

async function storedTimes(shiftId: string): Promise<string[]> {
  try {
    return await backend().getPointTimes(shiftId);
  } catch (error) {
    // The shift has not reached the server, and so none of its points has.
    if (error instanceof ApiError && error.status === 404) return [];
    throw error;
  }
}

async function countErased({ shown, changes }: Correction): Promise<number> {
  // The unsent ones first, so that a point that is sent meanwhile is not missed.
  const unsent = (await activeSession()?.replica.points.list()) ?? [];
  const unsentTimes = unsent.filter(({ shiftId }) => shiftId === shown.id).map(({ at }) => at);
  const times = new Set([...unsentTimes, ...(await storedTimes(shown.id))]);
  const corrected = { ...shown, ...changes };
  return [...times].filter((at) => keepsPointAt(shown, at) && !keepsPointAt(corrected, at)).length;
}

/** Asks before a correction erases points. With no signal their number is unknown, and it asks anyway. */
export async function agreesToErasePoints(corrections: readonly Correction[]): Promise<boolean> {
  const count = await Promise.all(corrections.filter(narrowsRoute).map(countErased)).then(
    (counts) => counts.reduce((sum, each) => sum + each, 0),
    () => null,
  );
  if (count === 0) return true;
  return confirm({
    title: count === null ? t('tracking.eraseUnknownTitle') : t('tracking.eraseTitle', { count }),
    message: t(count === null ? 'tracking.eraseUnknownMessage' : 'tracking.eraseMessage'),
    confirmLabel: t('tracking.erase'),
    destructive: true,
  });
}
