import { useState } from 'react';

import type { ReviewQueueItem } from '@/api';
import { toggleValue } from '@/domain/arrays';
import { REVIEW_LIMITS } from '@/domain/review-content';

export type PracticeSelection = ReturnType<typeof usePracticeSelection>;

/** Selects among the other practice in items. An answer that stops being one is deselected. */
export function usePracticeSelection(items: ReviewQueueItem[]) {
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const selectableIds = items
    .filter(({ reason }) => reason === 'practice')
    .map(({ answer }) => answer.attemptId);
  const selectedIds = selectableIds.filter((id) => checkedIds.includes(id));
  const selectIds = (ids: string[]) => setCheckedIds(ids.slice(0, REVIEW_LIMITS.batchSize));

  return {
    selectableIds,
    selectedIds,
    selectIds,
    toggleId: (id: string) => selectIds(toggleValue(selectedIds, id)),
  };
}
