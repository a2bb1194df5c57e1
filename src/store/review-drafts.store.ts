import type { StoreDefinition } from './persisted-store';

export type ReviewDraftsState = object;

export const reviewDraftsDefinition: StoreDefinition<ReviewDraftsState> = {
  name: 'review-drafts',
  version: 1,
  initialState: {},
};
