import { ProgressScreen } from '@/screens/report/ProgressScreen';
import { ReportScreen } from '@/screens/report/ReportScreen';

import type { RouteTable } from '../types';

export type ReportParams = {
  Report: { assessmentId: string };
  Progress: { studentId?: string } | undefined;
};

export const reportRoutes: RouteTable<keyof ReportParams> = {
  Report: { component: ReportScreen, path: 'reports/:assessmentId' },
  Progress: { component: ProgressScreen, path: 'progress' },
};
