import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type Attempt,
  type AttemptFeedback,
  type FeedbackStage,
  getAttempt,
  getAttemptFeedback,
  requestReviewMutation,
} from '@/api';

export interface FeedbackDetail {
  attempt: Attempt;
  feedback: AttemptFeedback;
}

// The first two stages can time out without a socket event, and any event can be lost.
const POLL_INTERVALS_MS: Record<FeedbackStage, number | false> = {
  analyzing: 3_000,
  waiting_for_ai: 3_000,
  waiting_for_mentor: 30_000,
  no_mentor: 30_000,
  complete: false,
};

function buildFeedbackKey(attemptId: string) {
  return ['feedbackDetail', attemptId];
}

async function fetchFeedbackDetail(
  attemptId: string,
  signal: AbortSignal,
): Promise<FeedbackDetail> {
  const request = { path: { attempt_id: attemptId }, signal };
  // In this order, the attempt has its rating whenever the stage ends the polling.
  const { data: feedback } = await getAttemptFeedback(request);
  const { data: attempt } = await getAttempt(request);
  if (attempt.rating === null || feedback.stage === 'complete') return { attempt, feedback };
  // The rating may have been saved between the two requests.
  return { attempt, feedback: (await getAttemptFeedback(request)).data };
}

/** Returns an attempt with its feedback. They are one query, so that they change together. */
export function useFeedback(attemptId: string) {
  return useQuery({
    queryKey: buildFeedbackKey(attemptId),
    queryFn: ({ signal }) => fetchFeedbackDetail(attemptId, signal),
    refetchInterval: ({ state }) => state.data && POLL_INTERVALS_MS[state.data.feedback.stage],
  });
}

export function useRequestReview() {
  const queryClient = useQueryClient();
  return useMutation({
    ...requestReviewMutation(),
    onSuccess: ({ attemptId }) =>
      queryClient.invalidateQueries({ queryKey: buildFeedbackKey(attemptId) }),
  });
}
