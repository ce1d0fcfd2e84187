import type { Company } from '../schemas/accounts';
import type { LocationPoint, Shift } from '../schemas/records';
import type { WriteResult } from '../schemas/sync';
import type { TrackingPolicy } from '../schemas/values';
import { addMinutes } from '../time/instants';
import { isUsableFix } from '../tracking';
import { forbidden, isTooFarAhead, type Refusal } from './refusals';

export interface EarlierPolicy {
  policy: TrackingPolicy;
  from: string;
  until: string;
}

/** A device may send a shift days later, so the server remembers what the policy was. */
export interface PolicyHistory {
  trackingPolicy: TrackingPolicy;
  /** Oldest first. */
  earlierPolicies: readonly EarlierPolicy[];
}

/** Work dated before the company was made goes by the present policy. */
const policyAt = ({ trackingPolicy, earlierPolicies }: PolicyHistory, at: string): TrackingPolicy =>
  earlierPolicies.find(({ from, until }) => from <= at && at < until)?.policy ?? trackingPolicy;

/** The earlier policies once `next` has come into force. */
export function policiesBefore(
  next: TrackingPolicy | undefined,
  { trackingPolicy, earlierPolicies, createdAt }: PolicyHistory & Pick<Company, 'createdAt'>,
  now: string,
): readonly EarlierPolicy[] {
  if (next === undefined || next === trackingPolicy) return earlierPolicies;
  const from = earlierPolicies.at(-1)?.until ?? createdAt;
  return [...earlierPolicies, { policy: trackingPolicy, from, until: now }];
}

/** A start is cut to its minute, so the check-in itself may have come up to a minute later. */
export function wasTrackingRequired(shift: Shift, history: PolicyHistory): boolean {
  const minuteLater = addMinutes(shift.startAt, 1);
  return policyAt(history, shift.updatedAt < minuteLater ? shift.updatedAt : minuteLater) === 'required';
}

/** Whether the shift is marked "No tracking" unless it has a point. An untracked one is marked when it is made. */
export const needsPoint = (shift: Shift, history: PolicyHistory): boolean =>
  shift.tracking && shift.endAt !== null && wasTrackingRequired(shift, history);

/** The results, with the mark on the shifts of these ids. */
export const withTrackingMarks = (results: WriteResult[], ids: ReadonlySet<string>): WriteResult[] =>
  results.map((result) =>
    result.outcome !== 'refused' && ids.has(result.record.id)
      ? { ...result, record: { ...result.record, noTracking: true } }
      : result,
  );

/** An end is cut to its minute too, and the rest of that minute was still driven. */
export const routeEndOf = (endAt: string): string => addMinutes(endAt, 1);

export function keepsPointAt({ tracking, deleted, startAt, endAt }: Shift, at: string): boolean {
  return tracking && !deleted && at >= startAt && (endAt === null || at < routeEndOf(endAt));
}

interface PointContext {
  senderId: string;
  company: PolicyHistory;
  now: number;
}

/** The points to store, for the server and the stand-in alike. `shifts` holds those that they name. */
export function decidePoints(
  sent: readonly LocationPoint[],
  shifts: ReadonlyMap<string, Shift>,
  { senderId, company, now }: PointContext,
): { kept: (LocationPoint & { accuracyM: number })[]; refusal: Refusal | null } {
  if (sent.some(({ shiftId }) => (shifts.get(shiftId)?.userId ?? senderId) !== senderId)) {
    return { kept: [], refusal: forbidden('Points go only on your own shifts.') };
  }
  const kept = sent.filter(isUsableFix).filter(({ shiftId, at }) => {
    const shift = shifts.get(shiftId);
    return shift && keepsPointAt(shift, at) && !isTooFarAhead(at, now) && policyAt(company, at) !== 'off';
  });
  return { kept, refusal: null };
}
