import { focusManager } from '@tanstack/react-query';
import { parseISO } from 'date-fns/parseISO';
import { useSyncExternalStore } from 'react';

import { useI18n } from '@/contexts/I18nContext';
import { useUser } from '@/contexts/ServicesContext';
import {
  type CalendarDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateInTimeZone,
} from '@/domain/calendar-dates';
import type { DateStyle } from '@/lib/date-format';

const CLOCK_POLL_INTERVAL_MS = 60_000;

/** Returns today's date at the school, which can differ from the phone's. It follows the clock. */
export function useSchoolToday(): CalendarDate {
  const { timeZone } = useUser().school;
  return useSyncExternalStore(subscribeToClock, () => getDateInTimeZone(new Date(), timeZone));
}

/** Returns a function that gives "Due today", "Due Friday" or "Was due 4 Jan". */
export function useDescribeDueDate(): (dueDate: CalendarDate) => string {
  const { t, formatDate } = useI18n();
  const today = useSchoolToday();

  return (dueDate) => {
    const dayCount = countDaysBetween(today, dueDate);
    if (dayCount < -1) return t('tasks.due.earlier', { date: formatDate(dueDate, 'short') });
    if (dayCount === -1) return t('tasks.due.yesterday');
    if (dayCount === 0) return t('tasks.due.today');
    if (dayCount === 1) return t('tasks.due.tomorrow');
    return t('tasks.due.later', { date: formatDate(dueDate, selectDateStyle(dayCount)) });
  };
}

/** Returns a function that gives "Done today" or "Done on Monday" for a timestamp. */
export function useDescribeDoneTime(): (doneAt: string) => string {
  const { t, formatDate } = useI18n();
  const { timeZone } = useUser().school;
  const today = useSchoolToday();

  return (doneAt) => {
    const doneDate = getDateInTimeZone(parseISO(doneAt), timeZone);
    const dayCount = countDaysBetween(doneDate, today);
    if (dayCount <= 0) return t('tasks.done.today');
    if (dayCount === 1) return t('tasks.done.yesterday');
    return t('tasks.done.earlier', { date: formatDate(doneDate, selectDateStyle(dayCount)) });
  };
}

function selectDateStyle(dayCount: number): DateStyle {
  return dayCount < DAYS_PER_WEEK ? 'weekday' : 'short';
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CLOCK_POLL_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}
