import {
  applyWrites,
  checkWrite,
  lookupsFor,
  type UncheckedWrite,
  type WriteResult,
} from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import type { Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, type Database } from '../db/database';
import { readLedger } from './read-ledger';
import { storeWrites } from './store-writes';

@Injectable()
export class SyncService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Resolves only after the commit. Every rule is in the shared `applyWrites`. */
  apply(member: Member, unchecked: UncheckedWrite[]): Promise<WriteResult[]> {
    const checked = unchecked.map(checkWrite);
    const writes = checked.flatMap((each) => ('write' in each ? [each.write] : []));
    const lookups = lookupsFor(writes);

    const lock = { companyId: member.company.id, changes: writes.length };
    return withCompanyLock(this.db, lock, async (tx, company) => {
      const ledger = await readLedger(tx, member, lookups);
      const context = { writer: member.user, company, now: Date.now() };
      const applied = applyWrites(checked, ledger, context);
      await storeWrites(tx, applied, context, company.lastChange - writes.length + 1);
      return applied.results;
    });
  }
}
