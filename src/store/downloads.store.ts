import type { StoreDefinition } from './persisted-store';

export type DownloadsState = object;

export const downloadsDefinition: StoreDefinition<DownloadsState> = {
  name: 'downloads',
  version: 1,
  initialState: {},
};
