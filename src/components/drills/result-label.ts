import type { DrillResult } from '@/api';
import { formatBand } from '@/domain/bands';
import type { Translate } from '@/lib/i18n';

/** Returns "6 of 8 correct", "Rated 6.5", or "Submitted" for an answer that has no band. */
export function formatResult(
  t: Translate,
  { score, maxScore, band }: Pick<DrillResult, 'score' | 'maxScore' | 'band'>,
): string {
  if (score !== null && maxScore !== null) {
    return t('common.correctOfTotal', { correct: score, total: maxScore });
  }
  return band === null ? t('drills.submitted') : t('drills.rated', { band: formatBand(band) });
}
