import {
  applyWrites,
  checkWrite,
  emptyRecordMaps,
  lookupsFor,
  withCountedHours,
  withTrackingMarks,
  type CheckedWrite,
  type UncheckedWrite,
  type WriteResult,
} from '@earthworks/shared';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, type Database } from '../db/database';
import { BatchQueue } from './batch-queue';
import { readLedgers } from './read-ledgers';
import { storeWrites } from './store-writes';
import { countUncountedShifts, recountAround } from './stretch-hours';
import { markShiftsWithoutPoints } from './tracking-marks';

const MAX_CALLS_PER_COMMIT = 8;

interface Call {
  writer: Member['user'];
  checked: CheckedWrite[];
}

@Injectable()
export class SyncService implements OnModuleInit {
  // A company's calls have to take turns anyway, so those that are waiting share one commit.
  private readonly queue = new BatchQueue<Call, WriteResult[]>(MAX_CALLS_PER_COMMIT, (companyId, calls) =>
    this.commit(companyId, calls),
  );

  constructor(@Inject(DATABASE) private readonly db: Database) {}

  onModuleInit(): Promise<void> {
    return countUncountedShifts(this.db);
  }

  /** Resolves only after the commit. Every rule is in the shared `applyWrites`. */
  apply({ user, company }: Member, writes: UncheckedWrite[]): Promise<WriteResult[]> {
    return this.queue.add(company.id, { writer: user, checked: writes.map(checkWrite) });
  }

  private commit(companyId: string, calls: Call[]): Promise<WriteResult[][]> {
    const writes = calls.flatMap(({ checked }) =>
      checked.filter((each) => 'write' in each).map(({ write }) => write),
    );
    const lookups = lookupsFor(writes);

    return withCompanyLock(this.db, { companyId, changes: writes.length }, async (tx, company) => {
      const { records, ledgerOf } = await readLedgers(tx, companyId, lookups);
      const shiftsBefore = new Map(records.shift);
      const now = Date.now();
      const changed = emptyRecordMaps();
      const decided = calls.map(({ writer, checked }) => ({
        userId: writer.id,
        ...applyWrites(checked, ledgerOf(writer.id), { writer, company, now }, changed),
      }));
      const marked = await markShiftsWithoutPoints(tx, company, changed.shift);
      const recounted = await recountAround(tx, companyId, shiftsBefore, changed.shift.values());
      const { lastChange } = company;
      const firstChange = lastChange - writes.length + 1;
      await storeWrites(tx, decided, { companyId, now, firstChange, lastChange, changed, recounted });
      return decided.map(({ results }) => withTrackingMarks(withCountedHours(results, recounted), marked));
    });
  }
}
