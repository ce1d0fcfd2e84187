import {
  isTooFarAhead,
  isUsableFix,
  minutesBetween,
  routeDistanceM,
  toInstant,
  type LocationPoint,
  type PointsReply,
  type Shift,
  type ShiftRoute,
} from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, type Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { readRecords } from '../db/record-tables';
import { points } from '../db/schema';
import { forbidden } from '../http/api-error';
import { readEntry } from '../reports/entry-filter';

function belongsTo(shift: Shift | undefined, { at }: LocationPoint, now: number): boolean {
  if (!shift?.tracking || shift.deleted || at < shift.startAt) return false;
  return shift.endAt === null ? !isTooFarAhead(at, now) : at <= shift.endAt;
}

@Injectable()
export class PointsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Under the company's lock, so that no point slips in behind a check-out or a change of policy. */
  add({ user, company: { id: companyId } }: Member, sent: LocationPoint[]): Promise<PointsReply> {
    return withCompanyLock(this.db, { companyId }, async (tx, { trackingPolicy }) => {
      const shifts = await readRecords(tx, 'shift', companyId, new Set(sent.map(({ shiftId }) => shiftId)));
      if (shifts.some(({ userId }) => userId !== user.id))
        throw forbidden('Points go only on your own shifts.');

      const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
      const now = Date.now();
      const kept = (trackingPolicy === 'off' ? [] : sent)
        .filter(isUsableFix)
        .filter((point) => belongsTo(shiftsById.get(point.shiftId), point, now))
        .map((point) => ({ ...point, companyId }));
      await tx.execute(sql`${insertRows(points, kept)} on conflict do nothing`);
      return { accepted: kept.length, dropped: sent.length - kept.length };
    });
  }

  async routeOf(member: Member, shiftId: string): Promise<ShiftRoute> {
    const { userId, startAt, endAt } = await readEntry(this.db, 'shift', member, shiftId);
    const { id, lat, lon, accuracyM, at } = points;
    const stored = await this.db
      .select({ id, lat, lon, accuracyM, at })
      .from(points)
      .where(and(eq(points.shiftId, shiftId), eq(points.companyId, member.company.id)))
      .orderBy(at, id);
    return {
      points: stored.map((point) => ({ ...point, shiftId, userId })),
      distanceM: routeDistanceM(stored),
      minutesOnSite: Math.max(0, minutesBetween(startAt, endAt ?? toInstant(Date.now()))),
    };
  }
}
