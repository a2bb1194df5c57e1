import type { GroupDraft } from '@/domain/group-draft';

import type { StoreDefinition } from './persisted-store';

export interface DraftsState {
  /** Keys come from buildDraftKey. */
  draftsByKey: Record<string, GroupDraft>;
}

export const draftsDefinition: StoreDefinition<DraftsState> = {
  name: 'drafts',
  version: 1,
  initialState: { draftsByKey: {} },
};
