import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { NetworkError } from '@/backend/errors';
import { createScheduler } from '@/features/sync/scheduler';
import { StorageError } from '@/storage/errors';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function setUp(pass = async () => {}) {
  const app = { pass, isInFront: true, startedAt: [], errors: [] };
  const scheduler = createScheduler({
    runPass: () => (app.startedAt.push(Date.now() / 1000), app.pass()),
    onPassEnd: (error) => app.errors.push(error?.name),
    isForeground: () => app.isInFront,
  });
  return { app, scheduler };
}

const offline = () => Promise.reject(new NetworkError());
const wait = (seconds: number) => vi.advanceTimersByTimeAsync(seconds * 1000);

it('retries from 5 s to 5 min, and at once when asked', async () => {
  const { app, scheduler } = setUp(offline);
  await scheduler.syncNow();
  await wait(1000);
  expect(app.startedAt.slice(1).map((at, index) => at - app.startedAt[index])).toEqual([
    5, 10, 20, 40, 80, 160, 300, 300,
  ]);
  expect(new Set(app.errors)).toEqual(new Set(['NetworkError']));

  await scheduler.syncNow();
  await wait(5);
  expect(app.startedAt.slice(-2)).toEqual([1000, 1005]);
});

it('polls once a minute, in the foreground only', async () => {
  const { app, scheduler } = setUp();
  await scheduler.syncNow();
  await wait(150);
  app.isInFront = false;
  await wait(600);
  expect(app.startedAt).toEqual([0, 60, 120]);
});

it('runs one pass at a time, and answers callers only with a pass that began after their call', async () => {
  const { app, scheduler } = setUp(() => new Promise((resolve) => setTimeout(resolve, 2000)));
  const answeredAt = [];
  const ask = () => scheduler.syncNow().then(() => answeredAt.push(Date.now() / 1000));
  void ask();
  await wait(1);
  void ask();
  void ask();
  await wait(10);
  expect([app.startedAt, answeredAt]).toEqual([
    [0, 2],
    [2, 4, 4],
  ]);
});

it('sends a burst of saves in one pass, after the screen has had its turn', async () => {
  const { app, scheduler } = setUp();
  scheduler.syncSoon();
  await wait(0.1);
  scheduler.syncSoon();
  await wait(5);
  expect(app.startedAt).toEqual([0.3]);
});

it('says why a pass failed', async () => {
  const { app, scheduler } = setUp(() => Promise.reject(new StorageError()));
  await scheduler.syncNow();
  expect(app.errors).toEqual(['StorageError']);
});

it('does nothing once stopped', async () => {
  const { app, scheduler } = setUp(offline);
  await scheduler.syncNow();
  scheduler.stop();
  scheduler.syncSoon();
  await scheduler.syncNow();
  await wait(600);
  expect(app.startedAt).toEqual([0]);
});
