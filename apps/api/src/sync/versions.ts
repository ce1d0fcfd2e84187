import {
  authorIdOf,
  hasRole,
  toPayload,
  type EntryEntity,
  type LogRow,
  type Version,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import { readDisplayNames } from '../company/display-names';
import { queryRows, type Database } from '../db/database';
import { readRecords } from '../db/record-tables';
import { writeLog } from '../db/schema';
import { notFound } from '../http/api-error';

/** Every version of an entry, newest first, for a foreman or its own person. A deleted entry has them too. */
export async function readVersions<E extends EntryEntity>(
  db: Database,
  { user, company }: Member,
  entity: E,
  id: string,
): Promise<Version<E>[]> {
  const [present] = await readRecords(db, entity, company.id, [id]);
  if (!present || (present.userId !== user.id && !hasRole(user.role, 'foreman'))) throw notFound(entity);
  const rows = await queryRows<{ earlier: NonNullable<LogRow['earlier']> }>(
    db,
    sql`select earlier from ${writeLog}
      where record_id = ${id} and earlier is not null and company_id = ${company.id} and entity = ${entity}
      order by received_at desc, earlier -> 'record' ->> 'updatedAt' desc`,
  );
  const names = await readDisplayNames(db, company.id);
  return [{ by: authorIdOf(present), record: present }, ...rows.map(({ earlier }) => earlier)].map(
    ({ by, record }) => {
      const userId = by ?? present.userId;
      return {
        at: record.updatedAt,
        by: { userId, displayName: names.get(userId) ?? '' },
        record: toPayload(entity, record),
      };
    },
  );
}
