import { AttemptHistoryScreen } from '@/screens/drills/AttemptHistoryScreen';
import { DrillResultScreen } from '@/screens/drills/DrillResultScreen';
import { DrillScreen } from '@/screens/drills/DrillScreen';
import { ScheduledItemsScreen } from '@/screens/drills/ScheduledItemsScreen';
import { MissionCompleteScreen } from '@/screens/missions/MissionCompleteScreen';
import { MissionScreen } from '@/screens/missions/MissionScreen';
import { MissionsScreen } from '@/screens/missions/MissionsScreen';
import { DownloadsScreen } from '@/screens/offline/DownloadsScreen';
import { RejectedAttemptScreen } from '@/screens/offline/RejectedAttemptScreen';
import { UploadQueueScreen } from '@/screens/offline/UploadQueueScreen';

import type { RouteTable } from '../types';

export type PracticeParams = {
  Drill: { drillId: string; rewriteOfId?: string };
  DrillResult: { attemptId: string };
  AttemptHistory: undefined;
  ScheduledItems: undefined;
  Missions: undefined;
  Mission: { missionId: string };
  MissionComplete: { missionId: string };
  Downloads: undefined;
  UploadQueue: undefined;
  RejectedAttempt: { attemptId: string };
};

export const practiceRoutes: RouteTable<keyof PracticeParams> = {
  Drill: { component: DrillScreen, path: 'drills/:drillId', role: 'student' },
  DrillResult: { component: DrillResultScreen, path: 'results/:attemptId' },
  AttemptHistory: { component: AttemptHistoryScreen, path: 'history', role: 'student' },
  ScheduledItems: { component: ScheduledItemsScreen, path: 'mistakes', role: 'student' },
  Missions: { component: MissionsScreen, path: 'missions', role: 'student' },
  Mission: { component: MissionScreen, path: 'missions/:missionId', role: 'student' },
  MissionComplete: {
    component: MissionCompleteScreen,
    path: 'missions/:missionId/complete',
    role: 'student',
  },
  Downloads: { component: DownloadsScreen, path: 'menu/downloads', role: 'student' },
  UploadQueue: { component: UploadQueueScreen, path: 'menu/uploads', role: 'student' },
  RejectedAttempt: {
    component: RejectedAttemptScreen,
    path: 'menu/uploads/:attemptId',
    role: 'student',
  },
};
