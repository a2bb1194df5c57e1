import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/domain/reminders';

/** "denied" means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface LocalNotification extends Pick<Reminder, 'trigger' | 'path'> {
  title: string;
  body: string;
}

/** Local notifications. channelName is what Android's settings call them. */
export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(channelName: string): Promise<void>;
  /** Replaces every scheduled notification. */
  scheduleNotifications(notifications: LocalNotification[], channelName: string): Promise<void>;
  /** Removes the scheduled notifications and the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that is due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // A sound would play over a Listening recording or into the microphone.
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const expoNotificationScheduler: NotificationScheduler = {
  // Android 13 reports the status "denied" before the first request, so canAskAgain decides.
  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission(channelName) {
    await saveChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  async scheduleNotifications(notifications, channelName) {
    await saveChannel(channelName);
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, path, trigger } of notifications) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { path } },
        trigger: convertTrigger(trigger),
      });
    }
  },

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    const handleResponse = (response: Notifications.NotificationResponse) => {
      // The native module keeps the last response, which the next subscriber would get again.
      Notifications.clearLastNotificationResponse();
      const path = response.notification.request.content.data?.path;
      if (typeof path === 'string') listener(path);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Creates the Android channel or renames it. It does nothing on iOS. */
async function saveChannel(name: string): Promise<void> {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

function convertTrigger(trigger: Reminder['trigger']): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return trigger instanceof Date
    ? { type: DATE, channelId: CHANNEL_ID, date: trigger }
    : { type: DAILY, channelId: CHANNEL_ID, ...trigger };
}
