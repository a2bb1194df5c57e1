import { addDays } from 'date-fns/addDays';

import { setTimeOfDay } from '@/domain/reminders';
import type {
  LocalNotification,
  NotificationScheduler,
} from '@/lib/adapters/notification-scheduler';

// setTimeout fires at once for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

const timers: ReturnType<typeof setTimeout>[] = [];
const tapListeners = new Set<(path: string) => void>();

/** Uses the browser's notifications, which fire only while the preview's tab is open. */
export const browserNotificationScheduler: NotificationScheduler = {
  getPermission: async () =>
    Notification.permission === 'default' ? 'undetermined' : Notification.permission,

  async requestPermission() {
    await Notification.requestPermission();
  },

  async scheduleNotifications(notifications) {
    cancelTimers();
    notifications.forEach(startTimer);
  },

  clearNotifications: async () => cancelTimers(),

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

function cancelTimers(): void {
  timers.splice(0).forEach((timer) => clearTimeout(timer));
}

function startTimer(notification: LocalNotification): void {
  const delayMs = getNextDate(notification.trigger).getTime() - Date.now();
  if (delayMs <= MAX_DELAY_MS)
    timers.push(setTimeout(() => showNotification(notification), delayMs));
}

function showNotification(notification: LocalNotification): void {
  const { title, body, path, trigger } = notification;
  new Notification(title, { body }).addEventListener('click', () => {
    tapListeners.forEach((listener) => listener(path));
  });
  if (!(trigger instanceof Date)) startTimer(notification);
}

function getNextDate(trigger: LocalNotification['trigger']): Date {
  if (trigger instanceof Date) return trigger;
  const date = setTimeOfDay(new Date(), trigger);
  return date > new Date() ? date : addDays(date, 1);
}
