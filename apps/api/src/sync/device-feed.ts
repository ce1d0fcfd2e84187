import {
  addDays,
  dayOf,
  DEVICE_HISTORY_DAYS,
  hasRole,
  REGISTER_ENTITIES,
  startOfDay,
} from '@earthworks/shared';
import { sql } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import { IS_OPEN_SHIFT, SYNCED_JSON } from '../db/record-tables';
import type { Feed, FeedSource } from './change-feed';

/** Other people's entries that this foreman has entered or edited. */
function writtenBy(userId: string): FeedSource[] {
  const writtenAt = sql`trail -> 'writers' ->> ${userId}::text`;
  return (['shift', 'load'] as const).map((entity) => ({
    entity,
    where: sql`corrected_at is not null and user_id <> ${userId} and ${writtenAt} is not null`,
    backlog: (floor) => sql`corrected_at >= ${floor} and ${writtenAt} >= ${floor}::text`,
  }));
}

/** What a member's device keeps: the registers, their own recent entries and, if asked, those they wrote for others. */
export function deviceFeed({ user, company }: Member, includesWritten: boolean): Feed {
  const own = sql`user_id = ${user.id}`;
  const firstDay = addDays(dayOf(Date.now(), company.timeZone), -DEVICE_HISTORY_DAYS);
  return {
    companyId: company.id,
    name: user.id,
    floor: startOfDay(firstDay, company.timeZone),
    json: SYNCED_JSON,
    sources: [
      ...REGISTER_ENTITIES.map((entity) => ({ entity })),
      { entity: 'shift', where: own, backlog: (floor) => sql`(start_at >= ${floor} or ${IS_OPEN_SHIFT})` },
      { entity: 'load', where: own, backlog: (floor) => sql`at >= ${floor}` },
      ...(includesWritten && hasRole(user.role, 'foreman') ? writtenBy(user.id) : []),
    ],
  };
}
