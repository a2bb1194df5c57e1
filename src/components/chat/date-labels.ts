import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

import type { I18n } from '@/contexts/I18nContext';
import { DAYS_PER_WEEK } from '@/domain/calendar-dates';

/** Returns a day separator's text: "Today", "Yesterday", "Monday" or "6 January". */
export function formatDayLabel(date: string, { t, formatDate }: I18n): string {
  if (isToday(date)) return t('chat.days.today');
  if (isYesterday(date)) return t('chat.days.yesterday');
  if (differenceInCalendarDays(new Date(), date) < DAYS_PER_WEEK)
    return formatDate(date, 'weekday');
  return formatDate(date, isThisYear(date) ? 'long' : 'full');
}

/** Returns a conversation's last activity: "18:42", "Yesterday" or "6 Jan". */
export function formatActivityTime(date: string, { t, formatDate }: I18n): string {
  if (isYesterday(date)) return t('chat.days.yesterday');
  return formatDate(date, isToday(date) ? 'time' : 'short');
}
