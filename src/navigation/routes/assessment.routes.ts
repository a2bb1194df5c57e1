import type { Skill } from '@/api';
import { AnswerCorrectionScreen } from '@/screens/assessment/AnswerCorrectionScreen';
import { AssessmentScreen } from '@/screens/assessment/AssessmentScreen';
import { AssessmentSectionScreen } from '@/screens/assessment/AssessmentSectionScreen';
import { MissingAnswerScreen } from '@/screens/assessment/MissingAnswerScreen';

import type { RouteTable } from '../types';

export type AssessmentParams = {
  Assessment: undefined;
  AssessmentSection: { assessmentId: string; skill: Skill };
  AnswerCorrection: { assessmentId: string; groupId: string };
  MissingAnswer: { assessmentId: string; skill: Skill };
};

export const assessmentRoutes: RouteTable<keyof AssessmentParams> = {
  Assessment: { component: AssessmentScreen, path: 'assessment', role: 'student' },
  AssessmentSection: {
    component: AssessmentSectionScreen,
    path: 'assessments/:assessmentId/sections/:skill',
    role: 'student',
  },
  AnswerCorrection: {
    component: AnswerCorrectionScreen,
    path: 'assessments/:assessmentId/corrections/:groupId',
    role: 'student',
  },
  MissingAnswer: {
    component: MissingAnswerScreen,
    path: 'assessments/:assessmentId/missing-answers/:skill',
    role: 'student',
  },
};
