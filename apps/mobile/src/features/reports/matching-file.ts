const MAX_TRIES = 4;

export interface Exportable {
  /** The figures on screen. Absent when there is nothing to export. */
  shown: unknown;
  /** Brings the screen up to date and gives its figures: the same object, unless they changed. */
  refresh: () => Promise<unknown>;
  fetchCsv: () => Promise<string>;
}

/**
 * A file that agrees with the screen. The server makes it from its present records, so the screen
 * is fetched again after it, and if the screen then changes, so is the file. Null if it keeps changing.
 */
export async function fetchMatchingFile({ shown, refresh, fetchCsv }: Exportable): Promise<string | null> {
  for (let tries = 0, before = shown; tries < MAX_TRIES; tries++) {
    const file = await fetchCsv();
    const after = await refresh();
    if (after === before) return file;
    before = after;
  }
  return null;
}
