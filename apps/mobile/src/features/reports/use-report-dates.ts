import { daySchema, MAX_RANGE_YEARS, rangeProblem, type DayRange } from '@earthworks/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '@/features/time/clock';
import { useFormat, type Format } from '@/i18n/format';
import { QUICK_RANGES, rangeOf, type QuickRange, type RangeChoice } from './day-ranges';
import { useAddress } from './use-address';

export type DatesChoice = QuickRange | 'all' | 'custom';

export interface ReportDates {
  choices: readonly DatesChoice[];
  choice: DatesChoice;
  /** Undefined goes back to the screen's usual dates. */
  choose: (choice: RangeChoice | 'all' | undefined) => void;
  /** The days last chosen, or this month while every date is wanted. */
  range: DayRange;
  /** What to search: `range`, unless every date is wanted. */
  bounds: Partial<DayRange>;
  /** Such as "Mon 16 Mar – Sun 22 Mar". */
  text: string;
  /** Why the range cannot be searched. */
  error: string | null;
}

const DATE_PARAMS = { dates: z.enum([...QUICK_RANGES, 'all']), from: daySchema, to: daySchema };

export const rangeText = ({ from, to }: DayRange, format: Format): string =>
  [...new Set([from, to])].map(format.day).join(' – ');

export function useReportDates(
  usual: QuickRange | 'all',
  { offersAll }: { offersAll: boolean },
): ReportDates {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, set } = useAddress(DATE_PARAMS);
  const { dates = usual, from, to } = values;
  const quick = dates === 'all' ? 'thisMonth' : dates;
  const range = rangeOf(from && to ? { from, to } : quick, useToday());
  const choice = from && to ? 'custom' : offersAll ? dates : quick;
  const problem = rangeProblem(range.from, range.to);
  return {
    choices: [...QUICK_RANGES, ...(offersAll ? (['all'] as const) : []), 'custom'],
    choice,
    choose: (next) =>
      set(
        typeof next !== 'object'
          ? { dates: next, from: undefined, to: undefined }
          : { dates: undefined, ...next },
      ),
    range,
    bounds: choice === 'all' ? {} : range,
    text: choice === 'all' ? t('reports.ranges.all') : rangeText(range, format),
    error: problem && t(`reports.${problem}`, { years: MAX_RANGE_YEARS }),
  };
}
