import { useStore } from 'zustand';

import { useUserServices } from '@/contexts/ServicesContext';
import { hasTarget } from '@/domain/local-progress';
import { type NextStep, selectNextStep } from '@/domain/next-step';

import { useDownloadedDrills } from './useDownloads';
import { useHome } from './useHome';
import { useIsOnline } from './useIsOnline';
import { useMissions } from './useMissions';
import { useQueuedTargets } from './useUploadQueue';

export function useNextStep(finishedDrillId: string | null): NextStep {
  const missions = useMissions().data ?? [];
  const nextAction = useHome().data?.nextAction;
  const { acknowledgedMissionIds } = useStore(useUserServices().stores.missions);
  const isOnline = useIsOnline();
  const downloadedDrills = useDownloadedDrills();
  const queuedTargets = useQueuedTargets();

  return selectNextStep(finishedDrillId, {
    missions,
    acknowledgedMissionIds,
    nextAction,
    canStartDrill: (drillId) =>
      !hasTarget(queuedTargets, 'drill', drillId) &&
      (isOnline || downloadedDrills.some(({ id }) => id === drillId)),
  });
}
