import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { compareAsc } from 'date-fns/compareAsc';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { subHours } from 'date-fns/subHours';

import type { Cycle, Home, Task } from '@/api';

// iOS keeps at most 64 scheduled notifications for an app.
const MAX_REMINDER_COUNT = 64;
// iOS throws if a date has passed by the time that it is scheduled.
const MIN_LEAD_SECONDS = 10;
const MIN_HOURS_BEFORE_DEADLINE = 3;
const MORNING: TimeOfDay = { hour: 9, minute: 0 };
const EVENING: TimeOfDay = { hour: 18, minute: 0 };
const NIGHT_START_HOUR = 21;

/** In the phone's time zone. */
export interface TimeOfDay {
  hour: number;
  minute: number;
}

export type ReminderKind = 'task' | 'remeasure' | 'daily';

export interface ReminderSettings {
  enabledKinds: Record<ReminderKind, boolean>;
  dailyTime: TimeOfDay;
}

export interface Reminder {
  kind: ReminderKind;
  /** A Date fires once. A TimeOfDay fires every day. */
  trigger: Date | TimeOfDay;
  /** The deep link path that a tap opens. */
  path: string;
  taskTitle?: string;
}

/** Returns the reminders to schedule. Over the limit, it drops the tasks that are due last. */
export function planReminders(
  { enabledKinds, dailyTime }: ReminderSettings,
  home: Pick<Home, 'cycle' | 'tasks'> | undefined,
  now: Date,
): Reminder[] {
  const earliestDate = addSeconds(now, MIN_LEAD_SECONDS);
  const reminders: (Reminder | undefined)[] = [
    { kind: 'daily', trigger: dailyTime, path: '/' },
    home && planRemeasureReminder(home.cycle, earliestDate),
    ...(home?.tasks ?? []).map((task) => planTaskReminder(task, earliestDate)),
  ];
  return reminders
    .filter((reminder) => reminder !== undefined)
    .filter(({ kind }) => enabledKinds[kind])
    .slice(0, MAX_REMINDER_COUNT);
}

export function setTimeOfDay(date: Date, { hour, minute }: TimeOfDay): Date {
  return set(date, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

function planRemeasureReminder(cycle: Cycle, earliestDate: Date): Reminder | undefined {
  if (cycle.state !== 'practising' || !cycle.remeasureOpensAt) return undefined;
  const trigger = postponeToDaytime(parseISO(cycle.remeasureOpensAt));
  return trigger > earliestDate ? { kind: 'remeasure', trigger, path: '/assessment' } : undefined;
}

/** Takes the last morning or evening before the deadline, whichever is next. */
function planTaskReminder(task: Task, earliestDate: Date): Reminder | undefined {
  const latestDate = subHours(parseISO(task.dueAt), MIN_HOURS_BEFORE_DEADLINE);
  const trigger = [MORNING, EVENING]
    .map((time) => findLastOccurrence(time, latestDate))
    .sort(compareAsc)
    .find((date) => date > earliestDate);
  const path = task.lessonId ? `/lessons/${task.lessonId}` : `/drills/${task.drillId}`;
  return trigger && { kind: 'task', trigger, path, taskTitle: task.title };
}

function findLastOccurrence(time: TimeOfDay, latestDate: Date): Date {
  const date = setTimeOfDay(latestDate, time);
  return date > latestDate ? addDays(date, -1) : date;
}

function postponeToDaytime(date: Date): Date {
  if (date.getHours() >= NIGHT_START_HOUR) return setTimeOfDay(addDays(date, 1), MORNING);
  return date.getHours() < MORNING.hour ? setTimeOfDay(date, MORNING) : date;
}
