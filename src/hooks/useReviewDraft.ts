import { useState } from 'react';
import { useStore } from 'zustand';

import type { ReviewContent, ReviewDetail } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { buildInitialContent } from '@/domain/review-content';

export type DraftStatus = 'suggestedByAi' | 'savedOnPhone' | 'savedOnServer' | 'failed';

/** Holds the review being written. Until the first edit it follows detail, which may be refetched. */
export function useReviewDraft(detail: ReviewDetail) {
  const { reviews, stores } = useUserServices();
  const attemptId = detail.attempt.id;
  const isUnsent = useStore(stores.reviewDrafts, ({ unsentDrafts }) => attemptId in unsentDrafts);
  const [editedContent, setEditedContent] = useState(
    stores.reviewDrafts.getState().unsentDrafts[attemptId],
  );
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const content = editedContent ?? buildInitialContent(detail);

  function updateContent(changes: Partial<ReviewContent>): void {
    const newContent = { ...content, ...changes };
    setEditedContent(newContent);
    reviews.saveDraft(attemptId, newContent).then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  }

  function getStatus(): DraftStatus | null {
    if (isUnsent) return hasWriteFailed ? 'failed' : 'savedOnPhone';
    if (detail.draft) return 'savedOnServer';
    return detail.feedback.aiRating && !detail.review ? 'suggestedByAi' : null;
  }

  return { content, updateContent, status: getStatus() };
}
