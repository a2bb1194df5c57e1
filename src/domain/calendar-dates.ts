import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

/** A date with no time or zone, such as "2027-01-09". String order is date order. */
export type CalendarDate = string;

export const DAYS_PER_WEEK = 7;
const WEEKS_PER_MONTH_GRID = 6;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the date in timeZone at instant, whatever the phone's own time zone is. */
export function getDateInTimeZone(instant: Date, timeZone: string): CalendarDate {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone,
    });
  formatsByTimeZone.set(timeZone, format);
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** The result is negative if endDate is before startDate. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns the first day of the month that is monthOffset months after date's. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  return formatCalendarDate(addMonths(startOfMonth(parseISO(date)), monthOffset));
}

export interface CalendarCell {
  date: CalendarDate;
  /** Null for a day of the previous or next month. */
  dayOfMonth: number | null;
}

/** Returns six weeks that cover a month. firstWeekday is 0 for Sunday and 1 for Monday. */
export function buildMonthGrid(monthStart: CalendarDate, firstWeekday: number): CalendarCell[][] {
  const firstDay = parseISO(monthStart);
  const leadingDayCount = (firstDay.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = getDaysInMonth(firstDay);
  return Array.from({ length: WEEKS_PER_MONTH_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const offset = weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount;
      return {
        date: addCalendarDays(monthStart, offset),
        dayOfMonth: offset >= 0 && offset < dayCount ? offset + 1 : null,
      };
    }),
  );
}

function formatCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}
