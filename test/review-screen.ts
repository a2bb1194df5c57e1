import { screen } from '@testing-library/react-native';

import type { ReviewDetail } from '@/api';

import { buildEssayAttempt } from './factories/attempts';
import { buildAiRating, buildFeedback } from './factories/feedback';
import { buildReviewDetail } from './factories/reviews';
import { buildMentor } from './factories/users';
import { FakePhone } from './fake-phone';

export const SEND_ROUTE = 'PUT /reviews/attempt-1';
export const DRAFT_ROUTE = 'PUT /reviews/attempt-1/draft';

/** Opens attempt-1 as a mentor. The next answer is Jiho Park's, and has AI bands. */
export async function openReview(overrides: Partial<ReviewDetail> = {}) {
  const phone = new FakePhone(buildMentor());
  const detail = buildReviewDetail(overrides);
  const nextDetail = buildReviewDetail({
    attempt: buildEssayAttempt({ id: 'attempt-2' }),
    student: { id: 'student-2', displayName: 'Jiho Park' },
    feedback: buildFeedback({ aiRating: buildAiRating() }),
    position: { number: 1, waitingCount: 1, nextAttemptId: null },
  });
  phone.api.setResponse('GET /reviews/attempt-1', detail);
  phone.api.setResponse('GET /reviews/attempt-2', nextDetail);
  phone.api.setResponse(SEND_ROUTE, { number: null, waitingCount: 1, nextAttemptId: 'attempt-2' });
  phone.api.setResponse(DRAFT_ROUTE, ({ body }) => void (detail.draft = body));
  phone.api.setResponse('GET /reusable-comments', [{ id: 'comment-1', text: 'Fewer fillers.' }]);
  phone.api.setResponse('GET /recordings/recording-1/audio', 'audio');
  await phone.signIn();
  await phone.openApp('reviews/attempt-1');
  await screen.findByText('Fewer fillers.');
  return phone;
}
