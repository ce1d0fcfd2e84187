import type { Company } from '../schemas/accounts';
import type { Entity, Payloads } from '../schemas/records';
import type { Synced } from '../schemas/trail';
import type { Role } from '../schemas/values';
import type { PolicyHistory } from './points';

export type RecordMaps = { [E in Entity]: Map<string, Synced[E]> };

export interface LoggedWrite {
  entity: Entity;
  recordId: string;
  outcome: 'applied' | 'superseded';
  /** Null for a write that was replaced before it arrived. */
  payload: Payloads[Entity] | null;
}

/** As much of one company as a batch of writes needs; `lookupsFor` says how much that is. */
export interface Ledger {
  records: RecordMaps;
  memberIds: ReadonlySet<string>;
  /** The writer's own earlier writes, by write id. */
  log: Map<string, LoggedWrite>;
}

export interface WriteContext {
  writer: { id: string; displayName: string; role: Role };
  company: Pick<Company, 'id' | 'editWindowDays'> & PolicyHistory;
  now: number;
}

export const emptyRecordMaps = (): RecordMaps => ({
  site: new Map(),
  vehicle: new Map(),
  material: new Map(),
  shift: new Map(),
  load: new Map(),
});
