import type { Role } from '@/api';

import type { FeatureParams, RouteTable } from '../types';
import { accountRoutes } from './account.routes';
import { assessmentRoutes } from './assessment.routes';
import { chatRoutes } from './chat.routes';
import { classroomRoutes } from './classroom.routes';
import { feedbackRoutes } from './feedback.routes';
import { practiceRoutes } from './practice.routes';
import { reportRoutes } from './report.routes';

const STACK_ROUTES: RouteTable<keyof FeatureParams> = {
  ...accountRoutes,
  ...assessmentRoutes,
  ...chatRoutes,
  ...classroomRoutes,
  ...feedbackRoutes,
  ...practiceRoutes,
  ...reportRoutes,
};

/** Returns the screens that open over the tabs for a user with role. */
export function listStackRoutes(role: Role) {
  return Object.entries(STACK_ROUTES)
    .map(([name, route]) => ({ ...route, name: name as keyof FeatureParams }))
    .filter((route) => route.role === undefined || route.role === role);
}
