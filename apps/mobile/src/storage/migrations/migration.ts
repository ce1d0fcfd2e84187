import type { KeyReader } from '../key-value';
import type { Owner } from '../keys';
import type { SlotTable } from '../slot-table';

export interface MigrationTarget {
  owner: Owner;
  storage: KeyReader;
  table: SlotTable;
}

/**
 * Carries one owner's data out of the keys of an old format. Each transaction removes what it carries, so
 * what is left is the record of progress: it can be killed anywhere, and costs next to nothing once done.
 * No number marks it as done, because an older release may write its keys again at any time.
 */
export type Migration = (target: MigrationTarget) => Promise<void>;
