import { isEntry, type Entity } from '../schemas/records';
import type { Write } from '../schemas/sync';
import type { Synced } from '../schemas/trail';
import { claimsOf, withClaims, type Contest } from './claims';
import { agreeOn, isDeleted, nextStamp, sameContent, valuesOf, type Values } from './fields';
import type { WriteContext } from './ledger';
import { wasTrackingRequired } from './points';
import { NO_TRAIL, trailAfter } from './trail';

export interface Merge {
  outcome: 'applied' | 'superseded';
  /** The stored record itself when the write left no trace. */
  record: Synced[Entity];
  /** Whether any value changed, and not only the trail. */
  isNewVersion: boolean;
}

export interface MergeContext extends WriteContext {
  isDecided: Contest['isDecided'];
  unknownFields: readonly string[];
}

function created(write: Write, { writer, company, now, isDecided }: MergeContext): Synced[Entity] {
  const { entity, payload } = write;
  const by = { userId: writer.id, displayName: writer.displayName };
  const updatedAt = nextStamp(Math.min(Date.parse(payload.updatedAt), now), undefined);
  const isForOther = isEntry(entity) && (payload as Values).userId !== writer.id;
  let trail = null;
  if (isForOther || write.edits?.length) {
    // After a restore, another device may yet send an older copy of the same record.
    const contest = {
      write,
      stored: { ...payload, deleted: false },
      marks: [],
      writerId: writer.id,
      now,
      isDecided,
    };
    const claims = write.edits ? claimsOf(contest, []) : [];
    trail = trailAfter(NO_TRAIL, claims, contest, { writer: by, since: updatedAt, storedBy: null });
  }
  const added = { updatedAt, companyId: company.id, editedBy: null, trail };
  const enteredBy = isForOther ? by : null;
  // Not a spread, after which V8 adds fields several times more slowly.
  if (write.entity === 'load') return Object.assign({ enteredBy }, write.payload, added);
  if (write.entity !== 'shift') return { ...write.payload, ...added };
  const noTracking = !write.payload.tracking && wasTrackingRequired(write.payload, company);
  return Object.assign({ enteredBy, noTracking, hours: null, minutes: null }, write.payload, added);
}

/** What a write makes of the stored record. It checks no rights and changes nothing. */
export function mergeWrite(write: Write, stored: Synced[Entity] | undefined, context: MergeContext): Merge {
  if (!stored) return { outcome: 'applied', record: created(write, context), isNewVersion: true };

  const { writer, now, isDecided, unknownFields } = context;
  const { entity, payload } = write;
  const trail = stored.trail ?? NO_TRAIL;
  const contest = { write, stored, marks: trail.marks, writerId: writer.id, now, isDecided };
  const claims = claimsOf(contest, unknownFields);
  if (claims.length === 0) {
    const known = { ...payload, ...valuesOf(stored, unknownFields) };
    const isHeld = write.edits
      ? isDeleted(stored) === isDeleted(payload)
      : !isDeleted(stored) && payload.updatedAt >= stored.updatedAt && sameContent(entity, stored, known);
    return { outcome: isHeld ? 'applied' : 'superseded', record: stored, isNewVersion: false };
  }

  const isNewVersion = claims.some(({ holds, fields }) => holds && !agreeOn(fields, stored, payload));
  // A change of the trail alone moves the stamp by the least step, so that devices take it as newer.
  const since = nextStamp(isNewVersion ? Math.min(Date.parse(payload.updatedAt), now) : 0, stored.updatedAt);
  const by = { userId: writer.id, displayName: writer.displayName };
  const record = {
    ...withClaims(contest, claims),
    updatedAt: since,
    editedBy: isNewVersion ? by : stored.editedBy,
    trail: trailAfter(trail, claims, contest, { writer: by, since, storedBy: stored.editedBy }),
  } as Synced[Entity];
  return { outcome: claims.some(({ holds }) => holds) ? 'applied' : 'superseded', record, isNewVersion };
}
