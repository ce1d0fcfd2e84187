import { dayOf, MINUTE_MS } from '@earthworks/shared';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useMember } from '@/store/session';

interface Clock {
  /** Moves on each whole minute. */
  now: number;
  /** When the app was started or last came to the foreground. */
  openedAt: number;
}

export const useClock = create<Clock>(() => ({ now: Date.now(), openedAt: Date.now() }));

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    useClock.setState({ now: Date.now() });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function open(): void {
    useClock.setState({ openedAt: Date.now() });
    tick();
  }
  open();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && open());
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The company's date. Its user re-renders at midnight, not every minute. */
export function useToday(): string {
  const { timeZone } = useMember().company;
  return useClock(({ now }) => dayOf(now, timeZone));
}
