import { expect, test, vi } from 'vitest';
import { startClock, useClock } from '@/features/time/clock';

const app = vi.hoisted(() => ({ become: undefined }));
vi.mock('react-native', () => ({
  AppState: {
    currentState: 'active',
    addEventListener(_, listener) {
      app.become = listener;
      return { remove() {} };
    },
  },
}));
vi.mock('@/store/session', () => ({}));

test.each([
  [['inactive', 'active'], false],
  [['inactive', 'background', 'active'], true],
  [['background', 'inactive', 'active'], true],
])('going through %j begins a new visit: %s', (states, isNewVisit) => {
  const stop = startClock();
  useClock.setState({ openedAt: 0 });
  for (const state of states) app.become(state);
  stop();
  expect(useClock.getState().openedAt > 0).toBe(isNewVisit);
});
