import { MAX_RANGE_YEARS, rangeProblem, type DayRange } from '@earthworks/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/features/time/clock';
import { useFormat } from '@/i18n/format';
import { rangeOf, type RangeChoice } from './day-ranges';

export interface ReportDates {
  choice: RangeChoice;
  choose: (choice: RangeChoice) => void;
  range: DayRange;
  /** Such as "Mon 16 Mar – Sun 22 Mar". */
  text: string;
  /** Why the range cannot be searched. */
  error: string | null;
}

export function useReportDates(initial: RangeChoice): ReportDates {
  const { t } = useTranslation();
  const format = useFormat();
  const [choice, choose] = useState(initial);
  const range = rangeOf(choice, useToday());
  const problem = rangeProblem(range.from, range.to);
  return {
    choice,
    choose,
    range,
    text: [...new Set([range.from, range.to])].map(format.day).join(' – '),
    error: problem && t(`reports.${problem}`, { years: MAX_RANGE_YEARS }),
  };
}
