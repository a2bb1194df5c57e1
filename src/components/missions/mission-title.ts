import type { MissionSummary } from '@/api';
import { formatBand } from '@/domain/bands';
import type { Translate } from '@/lib/i18n';

/** Returns "Mission: Writing to 6.0". */
export function formatMissionTitle(t: Translate, mission: MissionSummary): string {
  return t('missions.name', {
    skill: t(`common.skills.${mission.skill}`),
    band: formatBand(mission.targetBandStep),
  });
}

/** Returns "2 of 5 drills done". */
export function formatMissionProgress(t: Translate, mission: MissionSummary): string {
  return t('missions.progress', { done: mission.completedCount, total: mission.drillIds.length });
}
