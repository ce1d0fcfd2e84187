import { decode, encode } from '../format';
import { removalOf, type KeyWrite } from '../key-value';
import type { NativeStore } from './native-store';

// The journal holds what the keys of an unfinished transaction had before. It counts only while its head
// is stored, so the head is written last and removed first. Its shape is the same in every format.

const HEAD_KEY = 'ew|journal';
const PART_PREFIX = 'ew|journal|';
// Android cannot read back a value of over 2 MB.
const PART_LENGTH = 300_000;

interface Part {
  before: KeyWrite[];
}

interface Head extends Part {
  partKeys: string[];
}

function splitByLength(before: readonly KeyWrite[]): KeyWrite[][] {
  let part: KeyWrite[] = [];
  let length = 0;
  const parts = [part];
  for (const write of before) {
    const added = write[0].length + (write[1]?.length ?? 0);
    if (length > 0 && length + added > PART_LENGTH) {
      parts.push((part = []));
      length = 0;
    }
    part.push(write);
    length += added;
  }
  return parts;
}

export async function writeJournal(native: NativeStore, before: readonly KeyWrite[]): Promise<void> {
  const [first = [], ...rest] = splitByLength(before);
  const parts = rest.map((part, index): KeyWrite => [PART_PREFIX + index, encode({ before: part })]);
  const head: Head = { before: first, partKeys: parts.map(([key]) => key) };
  await native.put(parts);
  await native.put([[HEAD_KEY, encode(head)]]);
}

/** Null when no transaction was cut short. */
export async function readJournal(native: NativeStore): Promise<KeyWrite[] | null> {
  const [text] = await native.read([HEAD_KEY]);
  const head = decode<Head>(text, Infinity);
  if (!head) return null;
  const parts = await native.read(head.partKeys);
  return head.before.concat(...parts.map((part) => decode<Part>(part, Infinity)?.before ?? []));
}

export const closeJournal = (native: NativeStore): Promise<void> => native.put([removalOf(HEAD_KEY)]);

/** Only takes up room once the journal is closed. */
export async function removeJournalParts(native: NativeStore): Promise<void> {
  await native.put((await native.keys(PART_PREFIX)).map(removalOf));
}
