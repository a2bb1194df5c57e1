import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  closePracticeAttemptsMutation,
  getReviewOptions,
  getReviewQueueInfiniteOptions,
  getReviewQueueOptions,
  listSentReviewsInfiniteOptions,
  type ReviewContent,
} from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { CURSOR_PAGINATION } from '@/lib/query-client';

/** studentId limits the queue to one mentee. */
export function useReviewQueue(studentId?: string) {
  return useInfiniteQuery({
    ...getReviewQueueInfiniteOptions({ query: { studentId } }),
    ...CURSOR_PAGINATION,
  });
}

/** Returns the queue's totals and its first item. */
export function useReviewQueueSummary() {
  return useQuery(getReviewQueueOptions({ query: { limit: 1 } }));
}

export function useSentReviews() {
  return useInfiniteQuery({ ...listSentReviewsInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useReview(attemptId: string, studentId?: string) {
  return useQuery({
    ...getReviewOptions({ path: { attempt_id: attemptId }, query: { studentId } }),
    staleTime: 0,
  });
}

export function useSendReview(attemptId: string, studentId?: string) {
  const { reviews, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (content: ReviewContent) => reviews.sendReview(attemptId, content, studentId),
    // A refusal means that the queue has changed too.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useClosePracticeAttempts() {
  const queryClient = useQueryClient();
  return useMutation({
    ...closePracticeAttemptsMutation(),
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
