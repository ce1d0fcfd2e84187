import type { Entry } from './entry';

interface WriteGuard {
  guards: (recordId: string) => boolean;
  /** Notes an entry as storage now has it. `isOwn` says that this tab has just queued its write. */
  note: (recordId: string, entry: Entry | undefined, isOwn: boolean) => void;
  /** The stored entry, with this tab's write put back if it has been overwritten. */
  repaired: (recordId: string, stored: Entry | undefined) => Entry | undefined;
}

function isBehind(stored: Entry | undefined, own: Entry): boolean {
  const stampOf = (entry: Entry | undefined): string => entry?.write?.payload.updatedAt ?? '';
  // The count starts again when an entry is removed, so a later write is known by its stamp.
  return (stored?.writeCount ?? 0) < (own.writeCount ?? 0) && stampOf(stored) < stampOf(own);
}

/**
 * A browser tab's view of localStorage lags the others' by some milliseconds, even under a Web Lock, so
 * it can store an answer over a newer write that it has not seen. The tab that made the write undoes that.
 */
export function createWriteGuard(): WriteGuard {
  const unanswered = new Map<string, Entry>();
  return {
    guards: (recordId) => unanswered.has(recordId),
    note(recordId, entry, isOwn) {
      const isWaiting = entry?.write?.id === unanswered.get(recordId)?.write?.id && !entry?.write?.refusal;
      if (entry && isOwn) unanswered.set(recordId, entry);
      else if (!isWaiting) unanswered.delete(recordId);
    },
    repaired(recordId, stored) {
      const own = unanswered.get(recordId);
      if (!own || !isBehind(stored, own)) return stored;
      // Another person's entry is removed once answered, which looks the same. One harmless resend covers both.
      if (!stored) unanswered.delete(recordId);
      return { ...own, ...stored, write: own.write, writeCount: own.writeCount };
    },
  };
}
