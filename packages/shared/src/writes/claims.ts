// Which of a write's edits hold against a stored record. An edit is split into one claim for each
// group of fields, so that a conflict over one field costs no other.
import type { Write } from '../schemas/sync';
import type { Edit, Mark } from '../schemas/trail';
import { toInstant } from '../time/instants';
import {
  agreeOn,
  differingGroups,
  FIELD_GROUPS,
  hasImpossibleTimes,
  isDeleted,
  shareField,
  SHIFT_TIME_FIELDS,
  valuesOf,
  type Values,
} from './fields';

export interface Claim {
  edit: Edit;
  fields: string[];
  holds: boolean;
  /** Edits that this one would undo, and that its author had not seen. */
  rivals: Mark[];
}

export interface Contest {
  write: Write;
  stored: Values & { updatedAt: string };
  marks: readonly Mark[];
  writerId: string;
  now: number;
  /** Whether the server has already decided on the write with this id. */
  isDecided: (writeId: string) => boolean;
}

const isAboutTimes = ({ fields }: { fields: string[] }): boolean => shareField(fields, SHIFT_TIME_FIELDS);
const isCheckOut = ({ fields }: { fields: string[] }): boolean => fields.includes('endAt');
const newest = (edits: readonly { at: string }[]): string =>
  edits.reduce((latest, { at }) => (at > latest ? at : latest), '');

// A stamp from the future would block every later edit.
const heldToNow = (at: string, now: number): string => toInstant(Math.min(Date.parse(at), now));

function rivalsOf(edit: Edit, fields: readonly string[], { write, marks, writerId }: Contest): Mark[] {
  const isSeen = (mark: Mark): boolean =>
    (mark.since <= (edit.seen ?? '') && !(edit.heard && mark.receivedAt && mark.receivedAt > edit.heard)) ||
    (mark.by.userId === writerId && (write.replaces?.includes(mark.id) || (!write.edits && mark.whole))) ||
    false;
  const undoesAll = fields.includes('deleted');
  return marks.filter((mark) => (undoesAll || shareField(mark.fields, fields)) && !isSeen(mark));
}

const claim = (edit: Edit, fields: string[], holds: boolean, contest: Contest): Claim => ({
  edit,
  fields,
  holds,
  rivals: rivalsOf(edit, fields, contest),
});

/** Release 0.1.0's form: the newer stamp replaces every field that the payload has. */
function wholeRecordClaims(contest: Contest, unknownFields: readonly string[]): Claim[] {
  const { write, stored, now } = contest;
  const payload: Values = write.payload;
  const edit = { id: write.id, fields: [], at: heldToNow(write.payload.updatedAt, now), seen: null };
  const holding = (groups: string[][]): Claim[] => groups.map((group) => claim(edit, group, true, contest));
  if (isDeleted(stored)) return [];
  if (isDeleted(payload)) return holding([['deleted']]);
  if (stored.state === 'closed' && payload.state === 'open') return [];

  const groups = differingGroups(write.entity, stored, payload).filter(
    (group) => !shareField(group, unknownFields),
  );
  if (write.payload.updatedAt > stored.updatedAt) return holding(groups);
  const closes = stored.state === 'open' && payload.state === 'closed';
  return closes ? holding(groups.filter((group) => shareField(group, ['endAt', 'breakMinutes']))) : [];
}

function judge(edit: Edit, fields: string[], contest: Contest): Claim {
  const { write, stored } = contest;
  const judged = claim(edit, fields, true, contest);
  const { rivals } = judged;
  if (agreeOn(fields, stored, write.payload)) return judged;
  if (isCheckOut(judged) && (write.payload as Values).state === 'open') return { ...judged, holds: false };
  if (edit.suggested && isAboutTimes(judged) && stored.state === 'closed') return { ...judged, holds: false };
  return { ...judged, holds: edit.at > newest(rivals.filter(({ suggested }) => !suggested)) };
}

/** The edits that no earlier write has delivered. */
const openEdits = ({ write, now, isDecided }: Contest): Edit[] =>
  (write.edits ?? [])
    .filter(({ id }) => !isDecided(id))
    .map((edit) => ({ ...edit, at: heldToNow(edit.at, now) }));

function fieldClaims(contest: Contest): Claim[] {
  const { write, stored, marks } = contest;
  const edits = openEdits(contest);
  const claims = FIELD_GROUPS[write.entity].flatMap((group) => {
    const edit = edits.find(({ fields }) => shareField(fields, group));
    if (!edit) return [];
    const isMoot =
      edit.unsure &&
      !marks.some((mark) => shareField(mark.fields, group) && write.replaces?.includes(mark.id));
    return isMoot ? [] : [judge(edit, group, contest)];
  });
  if (isDeleted(write.payload)) {
    const deletion = claims.filter(({ fields }) => fields.includes('deleted'));
    return isDeleted(stored) ? [] : deletion.map((each) => ({ ...each, holds: true }));
  }
  return isDeleted(stored) ? claims.map((each) => ({ ...each, holds: false })) : claims;
}

export function withClaims({ write, stored }: Contest, claims: readonly Claim[]): Values {
  const fields = claims.flatMap((each) => (each.holds ? each.fields : []));
  return { ...stored, ...valuesOf(write.payload, fields) };
}

/** A start, end and break that cannot go together all come from one side: the check-out's, or else the winner's. */
function withPossibleTimes(claims: Claim[], contest: Contest): Claim[] {
  const { write, stored, marks } = contest;
  const timed = claims.filter(isAboutTimes);
  const lead = timed.find(isCheckOut) ?? timed.find(({ holds }) => holds);
  if (!lead || !hasImpossibleTimes(write.entity, withClaims(contest, claims))) return claims;

  const others = claims.filter((each) => !isAboutTimes(each));
  const writeWins = isCheckOut(lead)
    ? lead.holds
    : (write.payload as Values).state === 'closed' &&
      newest(timed.map(({ edit }) => edit)) > newest(rivalsOf(lead.edit, SHIFT_TIME_FIELDS, contest));
  if (!writeWins) {
    const rivals = marks.filter(isAboutTimes);
    const undone = timed.filter(({ fields }) => !agreeOn(fields, stored, write.payload));
    return [...others, ...undone.map((each) => ({ ...each, rivals, holds: false }))];
  }
  const groups = differingGroups(write.entity, stored, write.payload);
  const editOf = (group: string[]): Edit =>
    timed.find(({ fields }) => shareField(fields, group))?.edit ?? lead.edit;
  const taken = groups.filter((fields) => isAboutTimes({ fields }));
  return [...others, ...taken.map((group) => claim(editOf(group), group, true, contest))];
}

/** `unknownFields` are those that a whole-record write left out because they are newer than its sender. */
export function claimsOf(contest: Contest, unknownFields: readonly string[]): Claim[] {
  const claims = contest.write.edits ? fieldClaims(contest) : wholeRecordClaims(contest, unknownFields);
  return withPossibleTimes(claims, contest);
}
