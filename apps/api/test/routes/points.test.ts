import { randomUUID } from 'node:crypto';
import { addMinutes, MAX_POINTS_PER_SHIFT, shouldSample, toInstant, type Fix } from '@earthworks/shared';
import { publicData } from '@earthworks/shared/testing';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { points } from '../../src/db/schema';
import { createCompany, edited, write } from '../support/client';
import { serveHere } from '../support/harness';

const server = await serveHere();
const START = '2020-12-18T06:00:00.000Z';

async function onShift({ trackingPolicy = 'optional', ...fields }: Record<string, unknown> = {}) {
  const { admin, shift } = await createCompany(server);
  await admin.patch('/company', { trackingPolicy });
  const open = shift(admin, { startAt: START, tracking: true, ...fields });
  await admin.save([write('shift', open)]);
  const point = (minute: number, more = {}) => ({
    id: randomUUID(),
    shiftId: open.id,
    lat: 60 + minute / 1000,
    lon: 25,
    accuracyM: 5,
    at: addMinutes(START, minute),
    ...more,
  });
  return {
    admin,
    open,
    point,
    send: (...sent: object[]) => admin.post('/points', { points: sent }),
    route: () => admin.get(`/shifts/${open.id}/points`),
    stored: () => server.db.$count(points, eq(points.shiftId, open.id)),
  };
}

it('stores a resent point once, and gives the route in time order', async () => {
  const { admin, point, send, route } = await onShift({ endAt: addMinutes(START, 90), breakMinutes: 30 });
  const [first, second] = [point(0), point(9)];
  expect(await send(second, first, first)).toEqual({ accepted: 3, dropped: 0 });
  await send(second);
  expect(await route()).toEqual({
    points: [first, second].map((each) => ({ ...each, userId: admin.id })),
    distanceM: 1001,
    minutesOnSite: 90,
  });
});

it('fills a shift up to its bound, still takes a resend, and gives the whole route in order', async () => {
  const { open, point, send, route, stored } = await onShift({ endAt: addMinutes(START, 16 * 60) });
  const first = point(0);
  await send(first);
  await server.db.execute(sql`insert into points (id, company_id, shift_id, lat, lon, accuracy_m, at)
    select gen_random_uuid(), company_id, shift_id, lat, lon, accuracy_m, at + n * interval '0.9 s'
    from points, generate_series(1, ${MAX_POINTS_PER_SHIFT - 3}::int) n where shift_id = ${open.id}`);

  expect(await send(point(1), first, point(2), point(3))).toEqual({ accepted: 3, dropped: 1 });
  expect(await send(first, point(4))).toEqual({ accepted: 1, dropped: 1 });
  expect(await stored()).toBe(MAX_POINTS_PER_SHIFT);
  const found: { id: string; at: string }[] = (await route()).points;
  expect(new Set(found.map(({ id }) => id)).size).toBe(MAX_POINTS_PER_SHIFT);
  expect(found.every(({ at }, index) => at >= (found[index - 1]?.at ?? at))).toBe(true);
});

it('drops points that are vague, at 0,0, outside the shift or of no known shift', async () => {
  const { point, send, stored } = await onShift({ endAt: addMinutes(START, 60) });
  const unfit = [{ accuracyM: 101 }, { accuracyM: null }, { lat: 0, lon: 0 }, { shiftId: randomUUID() }].map(
    (each) => point(1, each),
  );
  expect(await send(...unfit, point(-1), point(61), point(60, { accuracyM: 100 }))).toEqual({
    accepted: 1,
    dropped: 6,
  });
  expect(await stored()).toBe(1);
});

it.each([{ trackingPolicy: 'off' }, { tracking: false }, { deleted: true }])(
  'takes none with %o',
  async (fields) => {
    const { point, send, stored } = await onShift(fields);
    expect(await send(point(1))).toEqual({ accepted: 0, dropped: 1 });
    expect(await stored()).toBe(0);
  },
);

it('erases the points that a check-out, a correction or a deletion leaves outside', async () => {
  const { admin, open, point, send, stored } = await onShift();
  await send(point(1), point(20), point(30), point(50));
  let shift = open;
  const storedAfter = async (changes: Record<string, unknown>) => {
    await admin.save([write('shift', (shift = edited(shift, changes)))]);
    return stored();
  };
  expect(await storedAfter({ state: 'closed', endAt: addMinutes(START, 30) })).toBe(3);
  expect(await storedAfter({ startAt: addMinutes(START, 20) })).toBe(2);
  expect(await storedAfter({ deleted: true })).toBe(0);
});

it('keeps the last 44 s of a drive that is checked out at 11:23:44', async () => {
  const { admin, open, point, send, stored } = await onShift();
  const after = (seconds: number) => point(30 + seconds / 60);
  await send(after(0), after(20), after(60));
  await admin.save([write('shift', edited(open, { state: 'closed', endAt: addMinutes(START, 30) }))]);
  expect(await send(after(44), after(60))).toEqual({ accepted: 1, dropped: 1 });
  expect(await stored()).toBe(3);
});

it('tells when a shift’s points were taken', async () => {
  const { admin, open, point, send } = await onShift();
  await send(point(9), point(2));
  expect(await admin.get(`/shifts/${open.id}/point-times`)).toEqual({ times: [point(2).at, point(9).at] });
});

describe('the mark "No tracking"', () => {
  it.each([
    ['required', true],
    ['optional', false],
  ])(
    'under policy %s is %s on a closed shift for as long as it has no point',
    async (trackingPolicy, mark) => {
      const { admin, open, point, send } = await onShift({ trackingPolicy });
      const isMarked = async () => (await admin.get('/shifts')).shifts[0].noTracking;
      expect(await isMarked()).toBe(false);

      const closed = edited(open, { state: 'closed', endAt: addMinutes(START, 30) });
      const { results } = await admin.post('/sync', { writes: [write('shift', closed)] });
      expect([results[0].record.noTracking, await isMarked()]).toEqual([mark, mark]);

      const { cursor } = await admin.get('/changes');
      await send(point(5));
      expect(await isMarked()).toBe(false);
      const { changes } = await admin.get(`/changes?cursor=${cursor}`);
      expect(changes).toMatchObject(mark ? [{ record: { id: open.id, noTracking: false } }] : []);

      await admin.save([write('shift', edited(closed, { startAt: addMinutes(START, 10) }))]);
      expect(await isMarked()).toBe(mark);
    },
  );

  it('stays as it was when the policy changes later', async () => {
    const { admin } = await onShift({ trackingPolicy: 'required', tracking: false });
    await admin.patch('/company', { trackingPolicy: 'off' });
    expect((await admin.get('/shifts')).shifts).toMatchObject([{ noTracking: true }]);
  });
});

describe('a policy that changes while the phone is offline', () => {
  /** Checks in under one policy, and sends the shift an hour later under the next. */
  async function sentLate(before: string, after: string, tracking: boolean) {
    const { admin, shift } = await createCompany(server);
    await admin.patch('/company', { trackingPolicy: before });
    const startAt = addMinutes(toInstant(Date.now()), 1);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse(addMinutes(startAt, 60)) });
    onTestFinished(() => void vi.useRealTimers());
    await admin.patch('/company', { trackingPolicy: after });
    const sent = shift(admin, { startAt, tracking, updatedAt: startAt });
    await admin.save([write('shift', sent)]);
    return { admin, sent };
  }

  it.each([
    ['optional', 'required', false],
    ['off', 'required', false],
    ['required', 'off', true],
  ])('from %s to %s marks an untracked shift: %s', async (before, after, noTracking) => {
    const { admin } = await sentLate(before, after, false);
    expect((await admin.get('/shifts')).shifts).toMatchObject([{ noTracking }]);
  });

  it('to off keeps the points taken before, and drops those after', async () => {
    const { admin, sent } = await sentLate('required', 'off', true);
    const [early, late] = [59, 61].map((minute) => addMinutes(sent.startAt, minute));
    const fix = { shiftId: sent.id, lat: 60, lon: 25, accuracyM: 5 };
    await admin.post('/points', { points: [early, late].map((at) => ({ ...fix, id: randomUUID(), at })) });
    expect((await admin.get(`/shifts/${sent.id}/points`)).points).toMatchObject([{ at: early }]);
  });
});

const drive = publicData('drive-b.csv');

it.skipIf(!drive)('measures a real drive within 10% of its 2,733 m', async () => {
  const { point, send, route } = await onShift();
  const sampled: Fix[] = [];
  for (const { at, lat, lon } of drive!) {
    const fix = point(0, { at, lat: Number(lat), lon: Number(lon), accuracyM: 10 });
    if (shouldSample(fix, sampled.at(-1))) sampled.push(fix);
  }
  expect(await send(...sampled)).toEqual({ accepted: 28, dropped: 0 });
  expect(Math.abs((await route()).distanceM - 2733)).toBeLessThan(273);
});
