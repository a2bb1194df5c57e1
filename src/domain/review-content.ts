import type {
  Annotation,
  Criterion,
  CriterionBand,
  ReviewContent,
  ReviewDetail,
  ReviewQueuePosition,
} from '@/api';

import type { TextRange } from './text-ranges';

export const CRITERIA_PER_SKILL = 4;

/** The server's limits, which the inputs enforce so that a draft is never refused. */
export const REVIEW_LIMITS = {
  commentLength: 4_000,
  annotationCount: 100,
  annotationLength: 1_000,
  reusableCommentLength: 500,
  batchSize: 50,
};

/** Returns the server's draft, else the sent review, else an empty review with the AI's bands. */
export function buildInitialContent({ draft, review, feedback }: ReviewDetail): ReviewContent {
  const saved = draft ?? review;
  return {
    criterionBands: (saved ?? feedback.aiRating)?.criterionBands ?? [],
    comment: saved?.comment ?? '',
    annotations: saved?.annotations ?? [],
  };
}

/** Previews the server's result: the mean of all four bands, rounded down to a half. */
export function calculateReviewBand(criterionBands: CriterionBand[]): number | null {
  if (criterionBands.length < CRITERIA_PER_SKILL) return null;
  const sum = criterionBands.reduce((total, { band }) => total + band, 0);
  return Math.floor((sum / CRITERIA_PER_SKILL) * 2) / 2;
}

/** A review needs all four bands. If requiresBands is false, a comment with no band will do. */
export function isReviewComplete(
  { criterionBands, comment }: ReviewContent,
  requiresBands: boolean,
): boolean {
  if (criterionBands.length === CRITERIA_PER_SKILL) return true;
  return !requiresBands && criterionBands.length === 0 && comment.trim() !== '';
}

export function setCriterionBand(
  criterionBands: CriterionBand[],
  criterion: Criterion,
  band: number,
): CriterionBand[] {
  return [...criterionBands.filter((entry) => entry.criterion !== criterion), { criterion, band }];
}

/** Returns comment unchanged if the result would pass the limit. */
export function appendComment(comment: string, addition: string): string {
  const separator = /\S$/.test(comment) ? ' ' : '';
  const result = comment + separator + addition;
  return result.length <= REVIEW_LIMITS.commentLength ? result : comment;
}

export function isAnnotationBlank({ comment, suggestion }: Annotation): boolean {
  return !comment.trim() && !suggestion?.trim();
}

/** Returns a blank annotation on a text range or at a timestamp. */
export function createAnnotation(
  criterion: Criterion,
  position: TextRange | { audioSeconds: number },
): Annotation {
  const emptyPosition = { start: null, end: null, audioSeconds: null };
  return { criterion, comment: '', suggestion: null, ...emptyPosition, ...position };
}

/** Returns null for the queue's only answer, and for a correction, which is not in the queue. */
export function getNextAttemptId({ number, nextAttemptId }: ReviewQueuePosition): string | null {
  return number === null ? null : nextAttemptId;
}
