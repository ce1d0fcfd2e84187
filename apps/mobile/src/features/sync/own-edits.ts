import type { Edit } from '@earthworks/shared';
import type { LocalRecord } from '@/storage/slot';

/**
 * The user's edits that a confirmed record still shows. They can be sent again at any time:
 * the server passes over an edit that its log has, so they count only after a restore has lost them.
 */
export function confirmedEdits({ trail }: LocalRecord, userId: string): Edit[] {
  return (trail?.marks ?? [])
    .filter(({ by }) => by.userId === userId)
    .map(({ id, fields, at, seen, receivedAt, suggested }) => ({
      id,
      fields,
      at,
      seen,
      heard: receivedAt,
      ...(suggested && { suggested }),
    }));
}
