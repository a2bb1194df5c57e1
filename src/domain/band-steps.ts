import type { BandStep, Skill } from '@/api';

export interface SkillSteps extends BandStep {
  stepCount: number;
}

/** Merges each skill's half-band steps into one range, in the order of the skills' first steps. */
export function groupStepsBySkill(steps: BandStep[]): SkillSteps[] {
  const groups = new Map<Skill, SkillSteps>();
  for (const step of steps) {
    const group = groups.get(step.skill) ?? { ...step, stepCount: 0 };
    groups.set(step.skill, { ...group, toBand: step.toBand, stepCount: group.stepCount + 1 });
  }
  return [...groups.values()];
}
