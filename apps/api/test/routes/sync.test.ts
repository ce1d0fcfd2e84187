import { DAY_MS, HOUR_MS } from '@earthworks/shared';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { writeLog } from '../../src/db/schema';
import { atWork, outcomes } from '../support/at-work';
import { ago, createCompany, edited, newRecord, times, write } from '../support/client';
import { serveHere } from '../support/harness';

// The rules are tested in packages/shared. These show that the server feeds them the right records and keeps what they decide.

const server = await serveHere();

it('returns each record just as it answered the write', async () => {
  const { admin, shift, load } = await createCompany(server);
  const site = newRecord({
    name: `Ylä-"Kylä" \\ 🚜'; --`,
    address: 'Tie 1\nOulu',
    lat: 65.0120888,
    lon: -0.1,
  });
  const closed = shift(admin, {
    startAt: '2026-03-16T07:00:00+02:00',
    endAt: '2026-03-16T13:40:00.5Z',
    breakMinutes: 30,
  });
  const hauled = load(closed, { quantity: 0.001, otherSiteId: site.id, note: '{"a":null}\\u0000' });
  const results = await admin.sync([write('site', site), write('shift', closed), write('load', hauled)]);

  expect(results).toMatchObject([
    { record: site },
    { record: { startAt: '2026-03-16T05:00:00.000Z' } },
    { record: { quantity: 0.001 } },
  ]);
  expect(results.map((result) => 'record' in result && result.record)).toEqual([
    (await admin.get('/registers')).sites.at(-1),
    { ...(await admin.get(`/shifts/${closed.id}`)).shift, trail: null },
    { ...(await admin.get(`/loads/${hauled.id}`)).load, trail: null },
  ]);
});

it('refuses a bad write alone, and takes it once its cause is gone', async () => {
  const { worker, open, load, shift } = await atWork(server);
  const earlier = shift(worker, { startAt: ago(5 * HOUR_MS), endAt: ago(4 * HOUR_MS) });
  const waiting = write('load', load(earlier));
  const results = await worker.sync([
    write('load', load(open, { quantity: 0 })),
    waiting,
    write('load', load(open, { materialId: open.id })),
    { id: 'not an id', entity: 'load' },
    write('site', newRecord({ name: 'Pit' })),
    write('load', load(open)),
  ]);
  expect(outcomes(results)).toEqual([
    'invalid',
    'unknown_shift',
    'unknown_reference',
    'invalid',
    'forbidden',
    'applied',
  ]);
  expect(outcomes(await worker.sync([write('shift', earlier), waiting]))).toEqual(['applied', 'applied']);
  expect((await worker.get('/loads')).totals).toEqual([{ unit: 't', quantity: 55.5, count: 3 }]);
});

describe('a resend', () => {
  it('is stored once, even when it races the original', async () => {
    const { worker, open, load } = await atWork(server);
    const writes = times(20, () => write('load', load(open)));
    await Promise.all(times(6, () => worker.save(writes)));
    expect((await worker.get('/loads')).totals[0].count).toBe(21);
  });

  it('from a fast clock does not undo the office’s later correction', async () => {
    const { admin, worker, open, load } = await atWork(server);
    const fromTheFuture = write('load', load(open, { updatedAt: ago(-3 * DAY_MS) }));
    await worker.save([fromTheFuture]);
    const stored = (await admin.get(`/loads/${fromTheFuture.payload.id}`)).load;
    await admin.save([write('load', edited(stored, { quantity: 20 }))]);
    expect(await worker.sync([fromTheFuture])).toMatchObject([
      { outcome: 'applied', record: { quantity: 20 } },
    ]);
  });

  it('that arrives after the write that replaced it changes nothing', async () => {
    const { worker, first } = await atWork(server);
    const delayed = write('load', { ...first, quantity: 185, updatedAt: ago(-DAY_MS) });
    await worker.save([{ ...write('load', edited(first, { quantity: 19 })), replaces: [delayed.id] }]);
    expect(await worker.sync([delayed])).toMatchObject([{ outcome: 'superseded', record: { quantity: 19 } }]);
  });
});

it('logs who sent what, applied or superseded, and shows the last editor', async () => {
  const { hire, worker, first } = await atWork(server);
  const foreman = await hire('foreman', 'Foreman 1');
  await foreman.save([write('load', edited(first, { quantity: 20 }))]);
  const [lost] = await worker.sync([write('load', { ...first, quantity: 17, updatedAt: ago(HOUR_MS) })]);
  expect(lost).toMatchObject({
    outcome: 'superseded',
    record: { editedBy: { userId: foreman.id, displayName: 'Foreman 1' } },
  });

  const log = await server.db
    .select()
    .from(writeLog)
    .where(eq(writeLog.recordId, first.id))
    .orderBy(writeLog.receivedAt);
  expect(log).toMatchObject([
    { userId: worker.id, outcome: 'applied', payload: { quantity: 18.5 } },
    { userId: foreman.id, outcome: 'applied', payload: { quantity: 20 } },
    { userId: worker.id, outcome: 'superseded', payload: { quantity: 17 } },
  ]);
});

it('lets a delete win whatever its stamp, and keeps a deleted shift’s loads', async () => {
  const { worker, open, first, load } = await atWork(server);
  const gone = load(open);
  const results = await worker.sync([
    write('load', gone),
    write('load', { ...gone, deleted: true, updatedAt: ago(DAY_MS) }),
    write('shift', { ...open, deleted: true }),
    write('load', edited(gone, { quantity: 1 })),
  ]);
  expect(outcomes(results)).toEqual(['applied', 'applied', 'applied', 'superseded']);
  expect((await worker.get('/loads')).loads).toMatchObject([{ id: first.id }]);
  expect(await worker.refusal('GET', `/loads/${gone.id}`)).toBe('404 not_found');
});

it('stores a discarded shift whose times and site make no sense', async () => {
  const { worker, shift, load } = await atWork(server);
  const discarded = shift(worker, {
    startAt: '2199-01-01T00:00:00Z',
    endAt: '1970-01-01T00:00:00Z',
    siteId: worker.id,
    deleted: true,
  });
  const { siteId } = (await worker.get('/shifts')).shifts[0];
  const results = await worker.sync([
    write('shift', discarded),
    write('load', load(discarded, { siteId, at: ago(0) })),
  ]);
  expect(outcomes(results)).toEqual(['applied', 'applied']);
});

it('keeps one open shift when several devices check in at once', async () => {
  const { admin, shift } = await createCompany(server);
  const results = await Promise.all(times(5, () => admin.sync([write('shift', shift(admin))])));
  expect(outcomes(results.flat()).sort()).toEqual(['applied', ...times(4, () => 'shift_already_open')]);
});

it('never loses a check-out to a newer edit, or reopens the shift', async () => {
  const { admin, worker, open, vehicle } = await atWork(server);
  await admin.save([write('shift', edited(open, { vehicleId: vehicle.id }))]);
  await worker.save([write('shift', { ...open, state: 'closed', endAt: ago(0), updatedAt: ago(DAY_MS) })]);
  await admin.sync([write('shift', { ...open, updatedAt: ago(-HOUR_MS) })]);
  expect((await admin.get('/shifts')).shifts).toMatchObject([
    { state: 'closed', vehicleId: vehicle.id, hours: 1 },
  ]);
});

it('holds a worker to the company’s edit window', async () => {
  const { admin, worker, open, load } = await atWork(server);
  const old = load(open, { at: ago(8 * DAY_MS) });
  await worker.save([write('load', old)]);
  const correction = write('load', edited(old, { quantity: 1 }));
  expect(await worker.sync([correction])).toMatchObject([
    { status: 403, error: { code: 'edit_window_closed' } },
  ]);
  await admin.patch('/company', { editWindowDays: 9 });
  expect(outcomes(await worker.sync([correction]))).toEqual(['applied']);
});

it('keeps a colleague out of a worker’s records, and shows them none', async () => {
  const { hire, open, first } = await atWork(server);
  const colleague = await hire('worker');
  const results = await colleague.sync([
    write('load', edited(first, { userId: colleague.id })),
    write('shift', edited(open, { deleted: true })),
  ]);
  expect(outcomes(results)).toEqual(['forbidden', 'forbidden']);
  expect(results.filter((result) => 'record' in result)).toEqual([]);
  expect(await colleague.refusal('GET', `/loads/${first.id}`)).toBe('404 not_found');
  expect((await colleague.get(`/loads?userId=${first.userId}`)).loads).toEqual([]);
  expect((await colleague.get('/shifts')).shifts).toEqual([]);
});

it('treats another company’s ids as unknown', async () => {
  const [ours, theirs] = [await atWork(server), await atWork(server)];
  const results = await theirs.admin.sync([
    write('load', theirs.load(theirs.open, { siteId: ours.site.id })),
    write('load', theirs.load(theirs.open, { shiftId: ours.open.id })),
    write('shift', theirs.shift(ours.worker)),
    write('load', theirs.load(theirs.open, { id: ours.first.id, deleted: true })),
  ]);
  expect(outcomes(results)).toEqual(['unknown_reference', 'unknown_shift', 'unknown_reference', 'applied']);
  expect((await ours.worker.get(`/loads/${ours.first.id}`)).load).toMatchObject({
    ...ours.first,
    deleted: false,
  });
});
