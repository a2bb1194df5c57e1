import type { Criterion, Skill } from '@/api';
import { SKILL_STYLES } from '@/constants/skills';
import { CRITERIA } from '@/domain/criteria';

const GENERAL_STYLE = { tone: 'primary', icon: 'school' } as const;

/** A school's own course can have no skill. */
export function getSkillStyle(skill: Skill | null) {
  return skill ? SKILL_STYLES[skill] : GENERAL_STYLE;
}

/** A school's own lesson can have no criterion. */
export function getCriterionStyle(criterion: Criterion | null) {
  return getSkillStyle(criterion && CRITERIA[criterion].skill);
}
