import type { StoreDefinition } from './persisted-store';

export type RemindersState = object;

export const remindersDefinition: StoreDefinition<RemindersState> = {
  name: 'reminders',
  version: 1,
  initialState: {},
};
