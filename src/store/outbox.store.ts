import type { StoreDefinition } from './persisted-store';

export type OutboxState = object;

export const outboxDefinition: StoreDefinition<OutboxState> = {
  name: 'outbox',
  version: 1,
  initialState: {},
};
