import type { Drill, Mission } from '@/api';

import type { StoreDefinition } from './persisted-store';

export interface DownloadsState {
  /** A drill is listed only once its audio is on the phone. */
  drills: Drill[];
  /** The current missions that contain a downloaded drill. */
  missions: Mission[];
  /** Audio that was fetched recently, most recent first. */
  cachedFileNames: string[];
}

export const downloadsDefinition: StoreDefinition<DownloadsState> = {
  name: 'downloads',
  version: 1,
  initialState: { drills: [], missions: [], cachedFileNames: [] },
};
