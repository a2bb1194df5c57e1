import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

interface WaitingTime {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the time from queuedAt to now in its largest whole unit, and at least one minute. */
export function calculateWaitingTime(queuedAt: string, now: Date): WaitingTime {
  const minutes = differenceInMinutes(now, parseISO(queuedAt));
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) return { unit: 'days', count: Math.floor(hours / 24) };
  if (hours >= 1) return { unit: 'hours', count: hours };
  return { unit: 'minutes', count: Math.max(minutes, 1) };
}
