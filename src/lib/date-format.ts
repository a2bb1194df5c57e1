import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/api';
import { LANGUAGES } from '@/constants/languages';

const DATE_STYLES = {
  /** 6 January 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 January */
  long: { day: 'numeric', month: 'long' },
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wednesday */
  weekday: { weekday: 'long' },
  /** W */
  weekdayInitial: { weekday: 'narrow' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** 18:42 */
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Formats a Date or an ISO 8601 string, in the phone's time zone unless timeZone is given. */
export type FormatDate = (date: Date | string, style: DateStyle, timeZone?: string) => string;

export function createDateFormatter(language: Language): FormatDate {
  // Constructing an Intl.DateTimeFormat is slow on Hermes.
  const formats = new Map<string, Intl.DateTimeFormat>();

  return (date, style, timeZone) => {
    const cacheKey = `${style} ${timeZone}`;
    const format =
      formats.get(cacheKey) ??
      new Intl.DateTimeFormat(LANGUAGES[language].locale, { ...DATE_STYLES[style], timeZone });
    formats.set(cacheKey, format);
    return format.format(typeof date === 'string' ? parseISO(date) : date);
  };
}
