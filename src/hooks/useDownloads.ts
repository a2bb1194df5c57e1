import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type Drill, type DrillSummary, listDrillsOptions } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { getStoredStatus, summarizeDownload } from '@/domain/downloads';

export function useDownloadedDrills(): Drill[] {
  return useStore(useUserServices().stores.downloads, (state) => state.drills);
}

export function useDownloadState(drills: DrillSummary[]) {
  const downloadedDrills = useDownloadedDrills();
  return useStore(
    useUserServices().downloads.transfers,
    useShallow((transfers) => summarizeDownload(drills, downloadedDrills, transfers)),
  );
}

/** Returns the drills of the cached catalogue that are newer than their downloads. */
export function useOutdatedDrills(): DrillSummary[] {
  const downloadedDrills = useDownloadedDrills();
  const sections = useQuery({ ...listDrillsOptions(), enabled: false }).data?.sections ?? [];
  return sections
    .flatMap((section) => section.drills)
    .filter((drill) => getStoredStatus(drill, downloadedDrills) === 'outdated');
}
