import type { Assessment, GroupRun, ItemGroup } from '@/api';

/** An unstarted diagnostic with a section for each skill in groups. Each group has five minutes. */
export function buildAssessment(
  groups: ItemGroup[],
  overrides: Partial<Assessment> = {},
): Assessment {
  const sections = [...new Set(groups.map((group) => group.skill))].map((skill) => {
    const skillGroups = groups.filter((group) => group.skill === skill);
    return {
      skill,
      status: 'not_started',
      itemCount: skillGroups.flatMap((group) => group.items).length,
      answeredCount: 0,
      timeLimitSeconds: 300 * skillGroups.length,
      groups: skillGroups.map((group) => ({
        group: { ...group, timeLimitSeconds: 300 },
        status: 'not_started',
        run: null,
      })),
    };
  });
  return {
    id: 'assessment-1',
    userId: 'student-1',
    kind: 'diagnostic',
    status: 'in_progress',
    isFormRepeated: false,
    submittedAt: null,
    overallBand: null,
    skillBands: {},
    criterionBands: {},
    sections,
    ...overrides,
  };
}

/** A five-minute run that starts at serverTimeMs. */
export function buildGroupRun(serverTimeMs: number, overrides: Partial<GroupRun> = {}): GroupRun {
  return {
    startedAt: new Date(serverTimeMs).toISOString(),
    deadlineAt: new Date(serverTimeMs + 300_000).toISOString(),
    finishedAt: null,
    interruptionSeconds: 0,
    serverTime: new Date(serverTimeMs).toISOString(),
    answers: {},
    text: null,
    recording: null,
    ...overrides,
  };
}
