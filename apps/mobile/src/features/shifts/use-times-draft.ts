import { endAtClockTime, movedByDays, parseBreak, type Span } from '@earthworks/shared';
import { useState } from 'react';
import { useMember } from '@/store/session';

interface Entered {
  startAt?: string;
  /** An end typed as `HH:mm` means the same whether it was typed before the start or after. */
  endTime?: string;
  endAt?: string;
  breakText?: string;
}

/** A form's start, end and break: what the user entered, over what was there. */
export interface TimesDraft extends Span {
  breakText: string;
  /** Only what the user entered. An unreadable break is left out. */
  edits: { startAt?: string; endAt?: string; breakMinutes?: number };
  isBreakUnreadable: boolean;
  hasChanges: boolean;
  enter: (entered: Entered) => void;
  moveByDays: (days: number) => void;
}

export function useTimesDraft(base: Span & { breakMinutes: number }): TimesDraft {
  const { timeZone } = useMember().company;
  const [entered, setEntered] = useState<Entered>({});
  const { startAt = base.startAt, endTime, breakText } = entered;
  const enteredEnd = endTime ? endAtClockTime(startAt, endTime, timeZone) : entered.endAt;
  const endAt = enteredEnd ?? base.endAt;
  const breakMinutes = breakText === undefined ? undefined : parseBreak(breakText);
  const enter = (next: Entered): void =>
    setEntered((before) => ({ ...before, ...(next.endAt && { endTime: undefined }), ...next }));

  return {
    startAt,
    endAt,
    breakText: breakText ?? String(base.breakMinutes),
    edits: {
      ...(entered.startAt && { startAt }),
      ...(enteredEnd && { endAt: enteredEnd }),
      ...(typeof breakMinutes === 'number' && { breakMinutes }),
    },
    isBreakUnreadable: breakMinutes === null,
    hasChanges: Object.keys(entered).length > 0,
    enter,
    moveByDays: (days) =>
      enter({
        startAt: movedByDays(startAt, days, timeZone),
        ...(endAt && !endTime && { endAt: movedByDays(endAt, days, timeZone) }),
      }),
  };
}
