import type { Drill, DrillCatalogue, DrillSection, DrillSummary, Mission } from '@/api';

import { buildEssayGroup, buildGroup, buildListeningGroup, buildSpeakingGroup } from './content';

export function buildDrillSummary(overrides: Partial<DrillSummary> = {}): DrillSummary {
  return {
    id: 'reading-bees',
    versionId: 'version-1',
    title: 'Urban beekeeping',
    skill: 'R',
    weakPointTag: 'reading_evaluating_statements',
    band: 6,
    estMinutes: 8,
    isProductive: false,
    questionType: 'true_false_not_given',
    downloadByteSize: 4_000,
    lastResult: null,
    ...overrides,
  };
}

/** The drill takes its id, title and skill from its group. */
export function buildDrill({ group = buildGroup(), ...overrides }: Partial<Drill> = {}): Drill {
  const { id, title, skill } = group;
  return {
    ...buildDrillSummary({ id, title, skill }),
    summary: 'Practise one question type.',
    group,
    ...overrides,
  };
}

export function buildListeningDrill(overrides: Partial<Drill> = {}): Drill {
  return buildDrill({
    group: buildListeningGroup(),
    weakPointTag: 'listening_detail_and_spelling',
    downloadByteSize: 484_000,
    ...overrides,
  });
}

export function buildEssayDrill(): Drill {
  return buildDrill({
    group: buildEssayGroup(),
    weakPointTag: 'writing_task_achievement',
    isProductive: true,
  });
}

export function buildSpeakingDrill(): Drill {
  return buildDrill({
    group: buildSpeakingGroup(),
    weakPointTag: 'speaking_fluency_and_coherence',
    isProductive: true,
  });
}

export function buildSection(
  drill: DrillSummary = buildDrillSummary(),
  overrides: Partial<DrillSection> = {},
): DrillSection {
  return {
    criterion: drill.weakPointTag,
    skill: drill.skill,
    isWeak: false,
    must: false,
    drills: [drill],
    ...overrides,
  };
}

export function buildCatalogue(overrides: Partial<DrillCatalogue> = {}): DrillCatalogue {
  return { sections: [buildSection()], dueItemCount: 0, ...overrides };
}

/** Derives the mission's progress from the isDone of its drills. */
export function buildMission(overrides: Partial<Mission> = {}): Mission {
  const drills = overrides.drills ?? [
    { ...buildDrillSummary(), isDone: false },
    { ...buildDrillSummary({ id: 'reading-fog', title: 'Water from fog' }), isDone: false },
  ];
  const remainingDrills = drills.filter((drill) => !drill.isDone);
  return {
    id: 'mission-1',
    userId: 'student-1',
    title: 'Reading 5.5 → 6.0',
    skill: 'R',
    currentBand: 5.5,
    targetBandStep: 6,
    drillIds: drills.map((drill) => drill.id),
    completedCount: drills.length - remainingDrills.length,
    remainingMinutes: remainingDrills.length * 8,
    nextDrillId: remainingDrills[0]?.id ?? null,
    drills,
    ...overrides,
  };
}
