import type { LocationPoint, Shift } from '../schemas/records';
import { isUsableFix } from '../tracking';
import type { WriteContext } from './ledger';
import { forbidden, isTooFarAhead, type Refusal } from './refusals';

function belongsTo(shift: Shift | undefined, { at }: LocationPoint, now: number): boolean {
  if (!shift?.tracking || shift.deleted || at < shift.startAt) return false;
  return shift.endAt === null ? !isTooFarAhead(at, now) : at <= shift.endAt;
}

interface PointContext {
  senderId: string;
  trackingPolicy: WriteContext['company']['trackingPolicy'];
  now: number;
}

/** The points to store, for the server and the stand-in alike. `shifts` holds those that they name. */
export function decidePoints(
  sent: readonly LocationPoint[],
  shifts: ReadonlyMap<string, Shift>,
  { senderId, trackingPolicy, now }: PointContext,
): { kept: (LocationPoint & { accuracyM: number })[]; refusal: Refusal | null } {
  if (sent.some(({ shiftId }) => (shifts.get(shiftId)?.userId ?? senderId) !== senderId)) {
    return { kept: [], refusal: forbidden('Points go only on your own shifts.') };
  }
  const kept = (trackingPolicy === 'off' ? [] : sent)
    .filter(isUsableFix)
    .filter((point) => belongsTo(shifts.get(point.shiftId), point, now));
  return { kept, refusal: null };
}
