import type { Criterion, Mission } from '@/api';

interface MissionTotals {
  criteria: Criterion[];
  minutes: number;
  /** Null when no drill has a marked result. */
  correctPercent: number | null;
}

export function summarizeMission({ drills }: Mission): MissionTotals {
  const score = drills.reduce((sum, { lastResult }) => sum + (lastResult?.score ?? 0), 0);
  const maxScore = drills.reduce((sum, { lastResult }) => sum + (lastResult?.maxScore ?? 0), 0);
  return {
    criteria: [...new Set(drills.map((drill) => drill.weakPointTag))],
    minutes: drills.reduce((sum, drill) => sum + drill.estMinutes, 0),
    correctPercent: maxScore > 0 ? Math.round((100 * score) / maxScore) : null,
  };
}

/** Returns the first unfinished mission that has been started, else the first unfinished one. */
export function findActiveMission(missions: Mission[] = []): Mission | undefined {
  const unfinishedMissions = missions.filter((mission) => mission.nextDrillId !== null);
  return unfinishedMissions.find((mission) => mission.completedCount > 0) ?? unfinishedMissions[0];
}
