import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '@/lib/adapters/notification-scheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** What the user chooses in the system's permission prompt. */
  promptResult: NotificationPermission = 'granted';
  notifications: LocalNotification[] = [];
  private tapListener = null;
  private launchPath = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
  }

  async scheduleNotifications(notifications) {
    this.notifications = notifications;
  }

  async clearNotifications() {
    this.notifications = [];
  }

  subscribeToTaps(listener) {
    if (this.launchPath) listener(this.launchPath);
    this.launchPath = null;
    this.tapListener = listener;
    return () => void (this.tapListener = null);
  }

  /** With the app closed, the tap is delivered when the app opens. */
  tapNotification({ path }: Pick<LocalNotification, 'path'>) {
    if (this.tapListener) this.tapListener(path);
    else this.launchPath = path;
  }
}
