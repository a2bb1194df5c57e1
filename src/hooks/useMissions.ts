import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { listMissionsOptions } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { markDrillsDone } from '@/domain/local-progress';

import { useQueuedTargets } from './useUploadQueue';

/** Counts queued attempts as done. Downloaded missions stand in until the server's have loaded. */
export function useMissions() {
  const query = useQuery(listMissionsOptions());
  const queuedTargets = useQueuedTargets();
  const savedMissions = useStore(useUserServices().stores.downloads, (state) => state.missions);
  const missions = query.data ?? (savedMissions.length > 0 ? savedMissions : undefined);
  return { ...query, data: missions?.map((mission) => markDrillsDone(mission, queuedTargets)) };
}

/** data is null when the current cycle has no such mission. */
export function useMission(missionId: string) {
  const query = useMissions();
  const mission = query.data?.find(({ id }) => id === missionId);
  const isListCurrent = query.isSuccess && query.fetchStatus === 'idle';
  return { ...query, data: mission ?? (isListCurrent ? null : undefined) };
}
