import type { ReviewDetail, ReviewQueueItem, ReviewQueuePage, ReviewReason } from '@/api';

import { buildEssayAttempt } from './attempts';
import { buildFeedback } from './feedback';

const STUDENT = { id: 'student-1', displayName: 'Linh Tran' };
const HOUR_MS = 3_600_000;

/** An essay that has waited 26 hours. */
export function buildQueueItem(attemptId: string, reason: ReviewReason): ReviewQueueItem {
  return {
    answer: {
      attemptId,
      student: STUDENT,
      skill: 'W',
      title: 'City traffic',
      questionType: 'writing_task_2',
    },
    reason,
    queuedAt: new Date(Date.now() - 26 * HOUR_MS).toISOString(),
  };
}

export function buildQueuePage(items: ReviewQueueItem[]): ReviewQueuePage {
  return {
    items,
    nextCursor: null,
    waitingCount: items.length,
    oldestQueuedAt: items[0]?.queuedAt ?? null,
  };
}

/** The first of two waiting answers. Its student asked for the review, so it needs bands. */
export function buildReviewDetail(overrides: Partial<ReviewDetail> = {}): ReviewDetail {
  return {
    attempt: buildEssayAttempt(),
    student: STUDENT,
    targetBand: 7,
    feedback: buildFeedback({ reviewReason: 'requested', canRequestReview: false }),
    draft: null,
    review: null,
    requiresBands: true,
    position: { number: 1, waitingCount: 2, nextAttemptId: 'attempt-2' },
    ...overrides,
  };
}
