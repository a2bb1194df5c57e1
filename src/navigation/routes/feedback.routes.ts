import { ConsentsScreen } from '@/screens/feedback/ConsentsScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { ReviewScreen } from '@/screens/reviews/ReviewScreen';

import type { RouteTable } from '../types';

export type FeedbackParams = {
  Consents: undefined;
  Feedback: { attemptId: string };
  /** studentId keeps "open next" within that mentee's answers. */
  Review: { attemptId: string; studentId?: string };
};

export const feedbackRoutes: RouteTable<keyof FeedbackParams> = {
  Consents: { component: ConsentsScreen, path: 'menu/ai-data-sharing', role: 'student' },
  Feedback: { component: FeedbackScreen, path: 'feedback/:attemptId' },
  Review: { component: ReviewScreen, path: 'reviews/:attemptId', role: 'mentor' },
};
