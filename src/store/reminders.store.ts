import type { ReminderSettings } from '@/domain/reminders';

import type { StoreDefinition } from './persisted-store';

export interface RemindersState extends ReminderSettings {
  /** True once the student has dismissed Home's invitation or changed a reminder. */
  isInvitationClosed: boolean;
}

export const remindersDefinition: StoreDefinition<RemindersState> = {
  name: 'reminders',
  version: 1,
  initialState: {
    enabledKinds: { task: false, remeasure: false, daily: false },
    dailyTime: { hour: 19, minute: 0 },
    isInvitationClosed: false,
  },
};
