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
import { sql } from 'drizzle-orm';
import type { Member } from '../auth/caller';
import { withCompanyLock } from '../db/company-lock';
import { DATABASE, type Database } from '../db/database';
import { insertRows } from '../db/json-rows';
import { readRecords } from '../db/record-tables';
import { points } from '../db/schema';
import { letRequestsIn } from '../db/take-turns';
import { ApiError } from '../http/api-error';
import { readEntry } from '../reports/entry-filter';
import { fittingPoints, readPoints } from './stored-points';

@Injectable()
export class PointsService {
  constructor(@Inject(DATABASE) private readonly db: Database) {}

  /** Under the company's lock, so that no point slips in behind a check-out or a change of policy. */
  add({ user, company: { id: companyId } }: Member, sent: LocationPoint[]): Promise<PointsReply> {
    return withCompanyLock(this.db, { companyId }, async (tx, { trackingPolicy }) => {
      const shifts = await readRecords(tx, 'shift', companyId, new Set(sent.map(({ shiftId }) => shiftId)));
      const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
      const context = { senderId: user.id, trackingPolicy, now: Date.now() };
      const { kept, refusal } = decidePoints(sent, shiftsById, context);
      if (refusal) throw new ApiError(refusal.status, refusal.error);
      const rows = (await fittingPoints(tx, companyId, kept)).map((point) => ({ ...point, companyId }));
      await tx.execute(sql`${insertRows(points, rows)} on conflict do nothing`);
      return { accepted: rows.length, dropped: sent.length - rows.length };
    });
  }

  async routeOf(member: Member, shiftId: string): Promise<ShiftRoute> {
    const { userId, startAt, endAt } = await readEntry(this.db, 'shift', member, shiftId);
    const stored = await readPoints(this.db, member.company.id, shiftId);
    await letRequestsIn();
    return {
      points: stored.map((point) => ({ ...point, userId })),
      distanceM: routeDistanceM(stored),
      minutesOnSite: Math.max(0, minutesBetween(startAt, endAt ?? toInstant(Date.now()))),
    };
  }
}
