import type { StoreDefinition } from './persisted-store';

export type UploadQueueState = object;

export const uploadQueueDefinition: StoreDefinition<UploadQueueState> = {
  name: 'upload-queue',
  version: 1,
  initialState: {},
};
