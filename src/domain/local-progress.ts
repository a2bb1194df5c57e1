// Applies submitted attempts to server responses that do not include them yet.
import type { Mission, ScheduledBatch } from '@/api';

import type { AttemptTarget } from './attempt-target';

export function markDrillsDone(mission: Mission, submittedTargets: AttemptTarget[]): Mission {
  const drills = mission.drills.map((drill) =>
    hasTarget(submittedTargets, 'drill', drill.id)
      ? { ...drill, isDone: true, lastResult: null }
      : drill,
  );
  const remainingDrills = drills.filter((drill) => !drill.isDone);
  return {
    ...mission,
    drills,
    completedCount: drills.length - remainingDrills.length,
    remainingMinutes: remainingDrills.reduce((sum, drill) => sum + drill.estMinutes, 0),
    nextDrillId: remainingDrills[0]?.id ?? null,
  };
}

export function removeAnsweredGroups(
  batch: ScheduledBatch,
  submittedTargets: AttemptTarget[],
): ScheduledBatch {
  const answeredGroups = batch.groups.filter(({ drillId }) =>
    hasTarget(submittedTargets, 'scheduled_items', drillId),
  );
  return {
    groups: batch.groups.filter((group) => !answeredGroups.includes(group)),
    dueItemCount: batch.dueItemCount - answeredGroups.flatMap(({ group }) => group.items).length,
  };
}

export function hasTarget(
  targets: AttemptTarget[],
  kind: AttemptTarget['kind'],
  drillId: string,
): boolean {
  return targets.some((target) => target.kind === kind && target.drillId === drillId);
}
