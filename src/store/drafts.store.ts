import type { StoreDefinition } from './persisted-store';

export type DraftsState = object;

export const draftsDefinition: StoreDefinition<DraftsState> = {
  name: 'drafts',
  version: 1,
  initialState: {},
};
