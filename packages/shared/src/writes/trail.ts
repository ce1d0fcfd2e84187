import type { Editor } from '../schemas/records';
import type { Loss, Mark, Trail } from '../schemas/trail';
import { toInstant } from '../time/instants';
import type { Claim, Contest } from './claims';
import { agreeOn, isDeleted, nextStamp, shareField, valuesOf, type Values } from './fields';

export const NO_TRAIL: Trail = { marks: [], losses: [], writers: {} };

interface Outcome {
  writer: Editor;
  /** The record's new `updatedAt`. */
  since: string;
  /** Who made the version that was stored before. */
  storedBy: Editor | null;
}

function markOf(
  { edit, fields }: Claim,
  standing: readonly Mark[],
  { write, stored, now }: Contest,
  { writer, since }: Outcome,
): Mark {
  // Saving the value that is there already backs it up. Whoever saw that value has seen this edit too.
  const backed = agreeOn(fields, stored, write.payload) ? standing[0] : undefined;
  const at = standing.reduce((stamp, mark) => nextStamp(Date.parse(stamp), mark.at), edit.at);
  return {
    id: edit.id,
    fields,
    at,
    seen: edit.seen,
    by: writer,
    since: backed?.since ?? since,
    receivedAt: backed ? backed.receivedAt : toInstant(now),
    ...(edit.suggested && { suggested: true }),
    ...(!write.edits && { whole: true }),
  };
}

/** The trail once `claims` have been settled: who stands behind each field now, and who has lost what. */
export function trailAfter(
  trail: Trail,
  claims: readonly Claim[],
  contest: Contest,
  outcome: Outcome,
): Trail {
  const { write, stored, now } = contest;
  const { writer, since, storedBy } = outcome;
  let { marks, losses } = trail;

  function lose(userId: string, values: Values, to: Editor | null): void {
    const isOutdated = (loss: Loss): boolean =>
      loss.userId === userId && shareField(Object.keys(loss.values), Object.keys(values));
    losses = [...losses.filter((loss) => !isOutdated(loss)), { userId, values, to, since }];
  }

  for (const claim of claims) {
    const { fields, holds, rivals } = claim;
    if (!holds) {
      const winner = isDeleted(stored) ? storedBy : (rivals.at(-1)?.by ?? storedBy);
      lose(writer.userId, valuesOf(write.payload, fields), winner);
      continue;
    }
    const isChange = !agreeOn(fields, stored, write.payload);
    const standing = marks.filter((mark) => shareField(mark.fields, fields));
    // A copy from release 0.1.0 has no trail, so it showed nothing of what its own write undid.
    const sawLosses = claim.edit.heard !== undefined || !standing.some(({ whole }) => whole);
    const isAnswered = (loss: Loss): boolean =>
      sawLosses &&
      loss.userId === writer.userId &&
      loss.since <= (claim.edit.seen ?? '') &&
      shareField(Object.keys(loss.values), fields);
    losses = losses.filter((loss) => !isAnswered(loss));
    const replaced = fields.includes('deleted') ? marks : standing;
    const overruled = claim.edit.overrules ? replaced.filter(({ by }) => by.userId !== writer.userId) : [];
    for (const undone of isChange ? [...overruled, ...rivals] : []) {
      // A whole record may only have put a stale value back over its author's own edit, which is then the loss.
      const own = losses.find(
        (loss) =>
          undone.whole &&
          loss.userId === undone.by.userId &&
          loss.since === undone.since &&
          shareField(Object.keys(loss.values), undone.fields),
      );
      lose(undone.by.userId, own?.values ?? valuesOf(stored, undone.fields), writer);
    }
    marks = [
      ...marks.filter((mark) => !standing.includes(mark) || (!isChange && mark.by.userId !== writer.userId)),
      markOf(claim, standing, contest, outcome),
    ];
  }
  return { marks, losses, writers: { ...trail.writers, [writer.userId]: toInstant(now) } };
}
