import { dayOf, MINUTE_MS } from '@earthworks/shared';
import { create } from 'zustand';
import { watchForeground } from '@/store/foreground';
import { useMember } from '@/store/session';

interface Clock {
  /** Moves on each whole minute. */
  now: number;
  /** When this visit began: the app was started, or came back from the background. */
  openedAt: number;
  touchedAt: number;
}

const atThisMoment = (): Clock => ({ now: Date.now(), openedAt: Date.now(), touchedAt: Date.now() });

export const useClock = create<Clock>(atThisMoment);

export const beginVisit = (): void => useClock.setState(atThisMoment());

export const noteTouch = (): void => useClock.setState({ touchedAt: Date.now() });

/** Catches up with a device clock that has been set since the last whole minute. */
export const refreshClock = (): void => useClock.setState({ now: Date.now() });

export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    refreshClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function open(): void {
    beginVisit();
    tick();
  }
  open();
  const stopWatching = watchForeground((isInFront) => isInFront && open());
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The company's date. Its user re-renders at midnight, not every minute. */
export function useToday(): string {
  const { timeZone } = useMember().company;
  return useClock(({ now }) => dayOf(now, timeZone));
}

export const useMinutesSince = (instant: string): number =>
  useClock(({ now }) => Math.max(0, Math.floor((now - Date.parse(instant)) / MINUTE_MS)));
