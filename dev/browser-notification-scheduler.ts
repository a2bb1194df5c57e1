import type { NotificationScheduler } from '@/lib/adapters/notification-scheduler';

export const browserNotificationScheduler: NotificationScheduler = {};
