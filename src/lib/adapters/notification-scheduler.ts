export type NotificationScheduler = object;

export const expoNotificationScheduler: NotificationScheduler = {};
