import type { Mission, NextAction } from '@/api';

export type NextStep =
  | { kind: 'drill'; drillId: string }
  | { kind: 'missionComplete'; missionId: string }
  | { kind: 'home' }
  | { kind: 'catalogue' };

export interface PracticeState {
  missions: Mission[];
  acknowledgedMissionIds: string[];
  nextAction: NextAction | undefined;
  canStartDrill: (drillId: string) => boolean;
}

/** Follows the mission that contains finishedDrillId, and otherwise Home's next action. */
export function selectNextStep(finishedDrillId: string | null, state: PracticeState): NextStep {
  const { missions, acknowledgedMissionIds, nextAction, canStartDrill } = state;
  const mission = missions.find(({ drills }) => drills.some(({ id }) => id === finishedDrillId));
  if (mission?.nextDrillId === null && !acknowledgedMissionIds.includes(mission.id)) {
    return { kind: 'missionComplete', missionId: mission.id };
  }

  const remainingDrillIds = mission?.drills.filter(({ isDone }) => !isDone).map(({ id }) => id);
  const recommendedDrillId = nextAction?.drill?.id ?? nextAction?.mission?.nextDrillId;
  const drillId = [...(remainingDrillIds ?? []), recommendedDrillId].find(
    (id) => id && id !== finishedDrillId && canStartDrill(id),
  );
  if (drillId) return { kind: 'drill', drillId };
  return { kind: nextAction && !recommendedDrillId ? 'home' : 'catalogue' };
}
