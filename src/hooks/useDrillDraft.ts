import { useStore } from 'zustand';

import { useUserServices } from '@/contexts/ServicesContext';
import type { GroupDraft } from '@/domain/group-draft';

export function useHasDraft(draftKey: string): boolean {
  return useStore(useUserServices().stores.drafts, (state) => draftKey in state.draftsByKey);
}

/** Does not subscribe to the store, so that typing does not re-render the caller. */
export function useDrillDraft(draftKey: string) {
  const { drafts } = useUserServices().stores;
  return {
    savedDraft: drafts.getState().draftsByKey[draftKey],
    saveDraft: (draft: GroupDraft) =>
      drafts.saveState(({ draftsByKey }) => ({
        draftsByKey: { ...draftsByKey, [draftKey]: draft },
      })),
  };
}
