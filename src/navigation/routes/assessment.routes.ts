import { AssessmentScreen } from '@/screens/assessment/AssessmentScreen';

import type { RouteTable } from '../types';

export type AssessmentParams = {
  Assessment: undefined;
};

export const assessmentRoutes: RouteTable<keyof AssessmentParams> = {
  Assessment: { component: AssessmentScreen, path: 'assessment', role: 'student' },
};
