import type { StoreDefinition } from './persisted-store';

export type ConsentsState = object;

export const consentsDefinition: StoreDefinition<ConsentsState> = {
  name: 'consents',
  version: 1,
  initialState: {},
};
