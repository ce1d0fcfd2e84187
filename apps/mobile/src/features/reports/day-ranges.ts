import { addDays, monthRangeOf, weekRangeOf, type DayRange } from '@earthworks/shared';

export const QUICK_RANGES = ['today', 'thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
export type QuickRange = (typeof QUICK_RANGES)[number];

/** A quick choice moves on with the calendar. Typed dates stay. */
export type RangeChoice = QuickRange | DayRange;

export function rangeOf(choice: RangeChoice, today: string): DayRange {
  switch (choice) {
    case 'today':
      return { from: today, to: today };
    case 'thisWeek':
      return weekRangeOf(today);
    case 'lastWeek':
      return weekRangeOf(addDays(today, -7));
    case 'thisMonth':
      return monthRangeOf(today);
    case 'lastMonth':
      return monthRangeOf(addDays(monthRangeOf(today).from, -1));
    default:
      return choice;
  }
}
