import type { Cycle } from '@/api';
import { getCycleStage } from '@/domain/cycle';
import type { Translate } from '@/lib/i18n';

/** Returns "Practising" or "Remeasure open". */
export function formatCycleStage(
  t: Translate,
  cycle: Pick<Cycle, 'state' | 'isMarkedDue'>,
): string {
  return t(`home.cycle.stages.${getCycleStage(cycle)}`);
}
