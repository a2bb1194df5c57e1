import type { StoreDefinition } from './persisted-store';

export interface MissionsState {
  /** Missions whose completion screen has been shown. */
  acknowledgedMissionIds: string[];
}

export const missionsDefinition: StoreDefinition<MissionsState> = {
  name: 'missions',
  version: 1,
  initialState: { acknowledgedMissionIds: [] },
};
