import type { GroupAnswer, Item, ItemGroup } from '@/api';

import { hasWords } from './words';

export interface LocalRecording {
  /** The id under which the server stores it. */
  id: string;
  fileName: string;
  durationSeconds: number;
}

/** A student's answer so far to one item group. */
export interface GroupDraft {
  /** The selected letters, or the one typed answer, by item id. */
  answers: Record<string, string[]>;
  text: string;
  recording: LocalRecording | null;
}

export const EMPTY_DRAFT: GroupDraft = { answers: {}, text: '', recording: null };

/** Returns the essay or recording item, which is always alone in its group. */
export function findProductiveItem(group: ItemGroup): Item | undefined {
  return group.items.find(
    ({ interaction }) => interaction === 'essay' || interaction === 'recording',
  );
}

export function isItemAnswered(item: Item, draft: GroupDraft): boolean {
  if (item.interaction === 'essay') return hasWords(draft.text);
  if (item.interaction === 'recording') return draft.recording !== null;
  return getAnswerValues(item, draft).length > 0;
}

export function countAnsweredItems(group: ItemGroup, draft: GroupDraft): number {
  return group.items.filter((item) => isItemAnswered(item, draft)).length;
}

/** Returns the request body for draft, with only the parts that group takes. */
export function buildGroupAnswer(group: ItemGroup, draft: GroupDraft): GroupAnswer {
  const interaction = findProductiveItem(group)?.interaction;
  if (interaction === 'essay') return { text: draft.text };
  if (interaction === 'recording') return { recordingId: draft.recording?.id ?? null };
  return {
    answers: Object.fromEntries(group.items.map((item) => [item.id, getAnswerValues(item, draft)])),
  };
}

export function getAnswerValues(item: Item, draft: GroupDraft): string[] {
  return (draft.answers[item.id] ?? []).filter((value) => value.trim() !== '');
}
