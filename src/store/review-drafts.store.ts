import type { ReviewContent } from '@/api';

import type { StoreDefinition } from './persisted-store';

export interface ReviewDraftsState {
  /** The drafts that the server does not have yet, by attempt id. */
  unsentDrafts: Record<string, ReviewContent>;
}

export const reviewDraftsDefinition: StoreDefinition<ReviewDraftsState> = {
  name: 'review-drafts',
  version: 1,
  initialState: { unsentDrafts: {} },
};
