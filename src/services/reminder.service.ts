import { focusManager, QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { getHomeOptions } from '@/api';
import { planReminders, type ReminderSettings } from '@/domain/reminders';
import type {
  LocalNotification,
  NotificationPermission,
} from '@/lib/adapters/notification-scheduler';
import { createTranslator, type Translate } from '@/lib/i18n';

import type { UserScope } from './scopes';

/** Keeps the phone's scheduled reminders in step with Home's data, the settings and the language. */
export class ReminderService {
  /** permission is null until it has been read. */
  readonly store = createStore<{ permission: NotificationPermission | null }>(() => ({
    permission: null,
  }));
  private lastOperation: Promise<void> = Promise.resolve();
  private scheduledJson: string | null = null;

  constructor(private readonly scope: UserScope) {
    if (scope.role !== 'student') return;

    const { device, queryClient, signal, stores } = scope;
    const requestSync = () => void this.requestSync();
    const unsubscribers = [
      // This observer only reads the cache. The Home tab stays mounted and keeps it fresh.
      new QueryObserver(queryClient, { ...getHomeOptions(), enabled: false }).subscribe(
        requestSync,
      ),
      stores.reminders.subscribe(requestSync),
      device.preferences.subscribe(requestSync),
      // The permission and the time zone can change while the app is in the background.
      focusManager.subscribe(requestSync),
    ];
    signal.addEventListener('abort', () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      void this.enqueueOperation(() => device.notificationScheduler.clearNotifications());
    });
    requestSync();
  }

  /** Saves changes. Enabling a reminder asks for the permission, if the phone can still ask. */
  async setEnabledKinds(changes: Partial<ReminderSettings['enabledKinds']>): Promise<void> {
    const { device, stores } = this.scope;
    await stores.reminders.saveState(({ enabledKinds }) => ({
      enabledKinds: { ...enabledKinds, ...changes },
      isInvitationClosed: true,
    }));
    if (Object.values(changes).includes(true)) {
      await device.notificationScheduler.requestPermission(
        this.translate('notifications.reminders'),
      );
    }
    await this.requestSync();
  }

  private readonly translate: Translate = (key, values) =>
    createTranslator(this.scope.device.preferences.getState().language)(key, values);

  private requestSync(): Promise<void> {
    return this.enqueueOperation(() => this.syncReminders());
  }

  /** Runs operations one at a time. The next sync repairs the schedule after a failure. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation).catch(console.warn);
    return this.lastOperation;
  }

  private async syncReminders(): Promise<void> {
    const { notificationScheduler: scheduler } = this.scope.device;
    const permission = await scheduler.getPermission();
    if (this.scope.signal.aborted) return;
    this.store.setState({ permission });

    const notifications = permission === 'granted' ? this.buildNotifications() : [];
    const json = JSON.stringify(notifications);
    if (json === this.scheduledJson) return;

    this.scheduledJson = null;
    await scheduler.scheduleNotifications(notifications, this.translate('notifications.reminders'));
    this.scheduledJson = json;
  }

  private buildNotifications(): LocalNotification[] {
    const { queryClient, stores } = this.scope;
    const home = queryClient.getQueryData(getHomeOptions().queryKey);
    const reminders = planReminders(stores.reminders.getState(), home, new Date());
    return reminders.map(({ kind, taskTitle = '', trigger, path }) => ({
      title: this.translate(`notifications.content.${kind}.title`),
      body: this.translate(`notifications.content.${kind}.body`, { title: taskTitle }),
      trigger,
      path,
    }));
  }
}
