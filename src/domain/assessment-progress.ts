import type { AssessmentSection, Cycle, ItemGroup, RunStatus, Skill } from '@/api';

import { countAnsweredItems, EMPTY_DRAFT } from './group-draft';
import type { LocalRun } from './local-run';

type Runs = Record<string, LocalRun>;

export interface SectionProgress {
  skill: Skill;
  status: RunStatus;
  itemCount: number;
  answeredCount: number;
  /** The sum of the time limits of the groups that have not ended. */
  remainingMinutes: number;
  isTimerRunning: boolean;
}

export function findOpenAssessmentId({ state, diagnosticId, remeasureId }: Cycle): string | null {
  return state === 'diagnosing' ? diagnosticId : remeasureId;
}

export function listRemainingGroups(section: AssessmentSection, runs: Runs): ItemGroup[] {
  return section.groups
    .map(({ group }) => group)
    .filter(({ id }) => !runs[id] || runs[id].status === 'in_progress');
}

/** Derives a section's progress from the phone's runs, which are ahead of the server's counts. */
export function summarizeSection(section: AssessmentSection, runs: Runs): SectionProgress {
  const groups = section.groups.map(({ group }) => group);
  const remainingGroups = listRemainingGroups(section, runs);
  const unfinishedStatus = groups.some(({ id }) => runs[id]) ? 'in_progress' : 'not_started';
  return {
    skill: section.skill,
    status: remainingGroups.length === 0 ? 'finished' : unfinishedStatus,
    itemCount: section.itemCount,
    answeredCount: groups.reduce(
      (sum, group) => sum + countAnsweredItems(group, runs[group.id]?.draft ?? EMPTY_DRAFT),
      0,
    ),
    remainingMinutes: Math.ceil(
      remainingGroups.reduce((sum, group) => sum + (group.timeLimitSeconds ?? 0), 0) / 60,
    ),
    isTimerRunning: remainingGroups.some(({ id }) => runs[id]),
  };
}

export function findNextSection(sections: SectionProgress[]): SectionProgress | undefined {
  return (
    sections.find(({ isTimerRunning }) => isTimerRunning) ??
    sections.find(({ status }) => status === 'in_progress') ??
    sections.find(({ status }) => status === 'not_started')
  );
}
