import { wallClock, type Language, type Unit } from '@earthworks/shared';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { texts } from './texts';

export interface Format {
  language: Language;
  locale: string;
  /** Up to three decimals. */
  number: (value: number) => string;
  /** As `number`, but ungrouped, to go back into an input. */
  typed: (value: number) => string;
  /** Such as "18.5 t". */
  quantity: (value: number, unit: Unit) => string;
  /** Always two decimals, without the unit. */
  hours: (value: number) => string;
  /** From `HH:mm`. */
  clock: (time: string) => string;
  /** From `YYYY-MM-DD`. The year is shown unless it is this one. */
  day: (day: string) => string;
  /** As `day`, with the year and no weekday. */
  date: (day: string) => string;
  time: (instant: string, zone: string) => string;
  dayAndTime: (instant: string, zone: string) => string;
}

function createFormat(language: Language, locale: string, clockSeparator: string): Format {
  const number = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const typed = new Intl.NumberFormat(locale, { maximumFractionDigits: 3, useGrouping: false });
  const hours = new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const month = language === 'fi' ? 'numeric' : 'short';
  const dayParts = { weekday: 'short', day: 'numeric', month, timeZone: 'UTC' } as const;
  const dayThisYear = new Intl.DateTimeFormat(locale, dayParts);
  const dayWithYear = new Intl.DateTimeFormat(locale, { ...dayParts, year: 'numeric' });
  const dateAlone = new Intl.DateTimeFormat(locale, { ...dayParts, weekday: undefined, year: 'numeric' });

  const clock = (time: string): string => time.replace(':', clockSeparator);
  const day = (date: string): string =>
    (date.startsWith(String(new Date().getFullYear())) ? dayThisYear : dayWithYear).format(new Date(date));

  return {
    language,
    locale,
    number: (value) => number.format(value),
    typed: (value) => typed.format(value),
    quantity: (value, unit) => `${number.format(value)}\u00A0${texts[language].units[unit]}`,
    hours: (value) => hours.format(value),
    clock,
    day,
    date: (date) => dateAlone.format(new Date(date)),
    time: (instant, zone) => clock(wallClock(instant, zone).time),
    dayAndTime: (instant, zone) => {
      const reading = wallClock(instant, zone);
      return `${day(reading.day)} ${clock(reading.time)}`;
    },
  };
}

// Formatters are slow to create on Hermes, so each language's are made once, when first used.
const formats: Partial<Record<Language, Format>> = {};

export function formatFor(language: string): Format {
  if (language === 'fi') return (formats.fi ??= createFormat('fi', 'fi-FI', '.'));
  return (formats.en ??= createFormat('en', 'en-GB', ':'));
}

function watchLanguage(onChange: () => void): () => void {
  i18next.on('languageChanged', onChange);
  return () => i18next.off('languageChanged', onChange);
}

// Not through useTranslation, which copies the whole i18next object at each mount: a row would do so six times.
export const useFormat = (): Format => useSyncExternalStore(watchLanguage, () => formatFor(i18next.language));

/** Joins the parts of a line that are there, such as "Clay · out". */
export const dotted = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Such as "3:42", in either language. */
export const duration = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
