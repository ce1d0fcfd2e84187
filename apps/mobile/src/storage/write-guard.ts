import type { Slot } from './slot';

interface WriteGuard {
  guards: (recordId: string) => boolean;
  /** Notes a slot as storage now has it. `isOwn` says that this tab has just queued its write. */
  note: (recordId: string, slot: Slot | undefined, isOwn: boolean) => void;
  /** The stored slot, with this tab's write put back if it has been overwritten. */
  repaired: (recordId: string, stored: Slot | undefined) => Slot | undefined;
}

function isBehind(stored: Slot | undefined, own: Slot): boolean {
  const stampOf = (slot: Slot | undefined): string => slot?.write?.payload.updatedAt ?? '';
  // The count starts again when a slot is removed, so a later write is known by its stamp.
  return (stored?.writeCount ?? 0) < (own.writeCount ?? 0) && stampOf(stored) < stampOf(own);
}

/**
 * A browser tab's view of localStorage lags the others' by some milliseconds, even under a Web Lock, so
 * it can store an answer over a newer write that it has not seen. The tab that made the write undoes that.
 */
export function createWriteGuard(): WriteGuard {
  const unanswered = new Map<string, Slot>();
  return {
    guards: (recordId) => unanswered.has(recordId),
    note(recordId, slot, isOwn) {
      const isWaiting = slot?.write?.id === unanswered.get(recordId)?.write?.id && !slot?.write?.refusal;
      if (slot && isOwn) unanswered.set(recordId, slot);
      else if (!isWaiting) unanswered.delete(recordId);
    },
    repaired(recordId, stored) {
      const own = unanswered.get(recordId);
      if (!own || !isBehind(stored, own)) return stored;
      // Another person's slot is removed once answered, which looks the same. One harmless resend covers both.
      if (!stored) unanswered.delete(recordId);
      return { ...own, ...stored, write: own.write, writeCount: own.writeCount };
    },
  };
}
