import { MAX_BUFFERED_POINTS, metresBetween } from '@earthworks/shared';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { trackShift } from '@/features/tracking/tracker';
import { crew } from '../sync/support/crew';
import { checkedOut, nextId, pointAt } from '../sync/support/drafts';
import { FAULTS } from '../sync/support/faults';
import { once } from '../sync/support/test-phone';

const HERE = { lat: 60.17, lon: 24.94, accuracyM: 8 };
const north = (metres: number) => ({
  ...HERE,
  lat: HERE.lat + metres / metresBetween(HERE, { ...HERE, lat: HERE.lat + 1 }),
});

describe('the tracker', () => {
  beforeEach(() => void vi.useFakeTimers({ now: 0 }));
  afterEach(() => void vi.useRealTimers());

  /** A platform that reports a position when a watch begins, and otherwise only when it changes. */
  function start(position) {
    const gps = { position, listener: null };
    const takenAt = [];
    const statuses = [];
    const stop = trackShift({
      shiftId: nextId(),
      now: Date.now,
      newId: nextId,
      onStatus: (status) => status !== statuses.at(-1) && statuses.push(status),
      onPoint: ({ at }) => takenAt.push(Date.parse(at) / 1000),
      watchPosition: (listener) => {
        gps.listener = listener;
        if (gps.position) listener.onPosition(gps.position);
        return () => {};
      },
    });
    const moveAfter = (seconds: number, to) => {
      vi.advanceTimersByTime(seconds * 1000);
      gps.listener.onPosition((gps.position = to));
    };
    return { gps, takenAt, statuses, moveAfter, stop };
  }

  it('takes a point every 60 s from a phone that stands still and is sent no new fix', () => {
    const { takenAt } = start(HERE);
    vi.advanceTimersByTime(200_000);
    expect(takenAt).toEqual([0, 60, 120, 180]);
  });

  it('takes a point every 50 m, and counts the 60 s from it', () => {
    const { takenAt, moveAfter } = start(HERE);
    moveAfter(5, north(49));
    moveAfter(5, north(51));
    moveAfter(5, north(100));
    vi.advanceTimersByTime(60_000);
    expect(takenAt).toEqual([0, 10, 70]);
  });

  it('invents no point while there is no fix', () => {
    const { gps, takenAt, moveAfter } = start(HERE);
    gps.position = null;
    moveAfter(610, HERE);
    expect(takenAt).toEqual([0, 610]);
  });

  it('drops vague and impossible fixes', () => {
    const { takenAt, moveAfter } = start({ ...HERE, accuracyM: 101 });
    moveAfter(1, { ...HERE, accuracyM: null });
    moveAfter(1, { lat: 0, lon: 0, accuracyM: 5 });
    moveAfter(1, { ...HERE, accuracyM: 100 });
    expect(takenAt).toEqual([3]);
  });

  it('says "tracking" only while usable fixes arrive', () => {
    const { gps, statuses, moveAfter } = start(HERE);
    vi.advanceTimersByTime(600_000);
    expect(statuses).toEqual(['locating', 'tracking']);
    gps.position = null;
    moveAfter(80, { ...HERE, accuracyM: 2000 });
    moveAfter(120, HERE);
    expect(statuses.slice(2)).toEqual(['noFix', 'approximate', 'tracking']);
  });

  it('ignores a fix that arrives after it was stopped', () => {
    const { takenAt, moveAfter, stop } = start(HERE);
    stop();
    moveAfter(120, north(500));
    expect(takenAt).toEqual([0]);
  });
});

describe('the point buffer', () => {
  it('thins its older half past 5,000 points, and uploads in calls of 1,000', async () => {
    const { server, phone, office, checkIn, log } = await crew();
    await office.updateCompany({ trackingPolicy: 'required' });
    const shift = await checkIn(phone, { tracking: true });
    const points = Array.from({ length: MAX_BUFFERED_POINTS + 1 }, (_, second) =>
      pointAt(shift.id, server.now() + second * 1000),
    );
    for (const point of points) await phone.replica.points.add(point);

    const kept = await phone.replica.points.list();
    expect(phone.replica.status.getState().waitingPoints).toBe(3751);
    expect(kept.slice(0, 3)).toEqual([points[0], points[2], points[4]]);
    expect(kept.slice(-2500)).toEqual(points.slice(-2500));

    await phone.sync();
    expect(phone.requests.filter(({ url }) => url === '/points')).toHaveLength(4);
    expect([log.points.size, phone.replica.status.getState().waitingPoints]).toEqual([3751, 0]);
  });

  it('writes points in batches: every 30, or after two minutes', async () => {
    const { server, phone, checkIn } = await crew();
    const shift = await checkIn(phone, { tracking: true });
    const writesBefore = phone.disk.writeCount;
    for (const second of [...Array(60).keys(), 120, 180, 240]) {
      await phone.replica.points.add(pointAt(shift.id, server.now() + second * 1000));
    }
    expect(phone.disk.writeCount - writesBefore).toBe(3);
    phone.storage.dieAfter(0);
    await phone.restart();
    expect(phone.replica.status.getState().waitingPoints).toBe(63);
  });

  it('sends the points that a full device could not store', async () => {
    const { server, phone, office, checkIn, log } = await crew();
    await office.updateCompany({ trackingPolicy: 'required' });
    const shift = await checkIn(phone, { tracking: true });
    await phone.sync();
    phone.disk.capacity = phone.disk.size();
    await phone.replica.points.add(pointAt(shift.id, server.now()));
    await phone.sync();
    expect([log.points.size, phone.replica.status.getState().waitingPoints]).toEqual([1, 0]);
  });

  it('holds points until the server has their shift, and until it has answered for them', async () => {
    const { server, phone, office, checkIn, log } = await crew();
    await office.updateCompany({ trackingPolicy: 'required' });
    const shift = await checkIn(phone, { tracking: true });
    await phone.replica.points.add(pointAt(shift.id, server.now()));
    await phone.save('shift', checkedOut(shift, 17 * 60));
    await phone.sync();
    await phone.save('shift', checkedOut(shift));
    await expect(phone.sync(once('/points', FAULTS.logInPage))).rejects.toThrow();
    await phone.restart();
    expect(phone.replica.status.getState().waitingPoints).toBe(1);

    await phone.sync();
    expect(log.points.size).toBe(1);
  });
});
