import {
  decidePoints,
  minutesBetween,
  routeDistanceM,
  toInstant,
  type LocationPoint,
  type PointsReply,
  type ShiftRoute,
} from '@earthworks/shared';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, type Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { readRecords } from '../db/record-tables';
import { points, shifts } from '../db/schema';
import { letRequestsIn } from '../db/take-turns';
import { ApiError } from '../http/api-error';
import { readEntry } from '../reports/entry-filter';
import { fittingPoints, readPoints } from './stored-points';

@Injectable()
export class PointsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Under the company's lock, so that no point slips in behind a check-out or a change of policy. */
  add({ user, company: { id: companyId } }: Member, sent: LocationPoint[]): Promise<PointsReply> {
    const shiftIds = new Set(sent.map(({ shiftId }) => shiftId));
    return withCompanyLock(this.db, { companyId, changes: shiftIds.size }, async (tx, company) => {
      const named = await readRecords(tx, 'shift', companyId, shiftIds);
      const shiftsById = new Map(named.map((shift) => [shift.id, shift]));
      const context = { senderId: user.id, company, now: Date.now() };
      const { kept, refusal } = decidePoints(sent, shiftsById, context);
      if (refusal) throw new ApiError(refusal.status, refusal.error);
      const rows = await fittingPoints(tx, companyId, kept);
      await tx.execute(sql`${insertRows(points, { companyId }, rows)} on conflict do nothing`);

      // A device sends its points after the check-out. The feeds send the shift again without its mark.
      const cleared = named.filter(
        ({ id, noTracking }) => noTracking && rows.some((row) => row.shiftId === id),
      );
      for (const [index, { id }] of cleared.entries()) {
        await tx
          .update(shifts)
          .set({ noTracking: false, change: company.lastChange - index })
          .where(and(eq(shifts.id, id), eq(shifts.companyId, companyId)));
      }
      return { accepted: rows.length, dropped: sent.length - rows.length };
    });
  }

  async timesOf(member: Member, shiftId: string): Promise<string[]> {
    await readEntry(this.db, 'shift', member, shiftId);
    return (await readPoints(this.db, member.company.id, shiftId)).map(({ at }) => at);
  }

  async routeOf(member: Member, shiftId: string): Promise<ShiftRoute> {
    const { userId, startAt, endAt } = await readEntry(this.db, 'shift', member, shiftId);
    const stored = await readPoints(this.db, member.company.id, shiftId);
    await letRequestsIn();
    const distanceM = routeDistanceM(stored);
    await letRequestsIn();
    return {
      points: stored.map(({ id, lat, lon, accuracyM, at }) => ({
        id,
        shiftId,
        userId,
        lat,
        lon,
        accuracyM,
        at,
      })),
      distanceM,
      minutesOnSite: Math.max(0, minutesBetween(startAt, endAt ?? toInstant(Date.now()))),
    };
  }
}
