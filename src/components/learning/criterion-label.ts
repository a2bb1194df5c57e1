import type { Criterion } from '@/api';
import { joinCaption } from '@/domain/captions';
import { CRITERIA } from '@/domain/criteria';
import type { Translate } from '@/lib/i18n';

/** Returns "Writing · Lexical Resource". */
export function formatCriterion(t: Translate, criterion: Criterion): string {
  const { skill, name } = CRITERIA[criterion];
  return joinCaption(t(`common.skills.${skill}`), name);
}
