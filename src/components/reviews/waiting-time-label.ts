import { calculateWaitingTime } from '@/domain/waiting-time';
import type { Translate } from '@/lib/i18n';

/** Returns "3 hours". */
export function formatWaitingTime(t: Translate, queuedAt: string): string {
  const { unit, count } = calculateWaitingTime(queuedAt, new Date());
  return t(`reviews.durations.${unit}`, { count });
}
