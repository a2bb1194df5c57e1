import { createStore, type StoreApi } from 'zustand';

import type { GroupDraft } from '@/domain/group-draft';
import { countWords } from '@/domain/words';

export type DraftListener = (draft: GroupDraft) => void | Promise<void>;

export interface PlayerState {
  /** The open tab of an essay. */
  essayPane: 'task' | 'answer';
  draft: GroupDraft;
  wordCount: number;
  /** The outcome of the latest write, or null while there is nothing to save. */
  saveStatus: 'saved' | 'failed' | null;
  /** Set while a take is in progress. It resolves when the take is in the draft. */
  stopRecording: (() => Promise<void>) | null;
  onChange: DraftListener;
  /** Applies change, and resolves with whether onChange has persisted it. */
  updateDraft(change: Partial<GroupDraft>): Promise<boolean>;
}

export type PlayerStore = StoreApi<PlayerState>;

/** Returns the in-memory state of one open item group. Each field subscribes to its own part. */
export function createPlayerStore(initialDraft: GroupDraft, onChange: DraftListener): PlayerStore {
  return createStore<PlayerState>((setState, getState) => ({
    essayPane: initialDraft.text ? 'answer' : 'task',
    draft: initialDraft,
    wordCount: countWords(initialDraft.text),
    saveStatus: initialDraft.text ? 'saved' : null,
    stopRecording: null,
    onChange,
    async updateDraft(change) {
      const draft = { ...getState().draft, ...change };
      setState({ draft, wordCount: countWords(draft.text) });
      try {
        await getState().onChange(draft);
        setState({ saveStatus: 'saved' });
        return true;
      } catch {
        setState({ saveStatus: 'failed' });
        return false;
      }
    },
  }));
}
