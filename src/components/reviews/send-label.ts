import type { ReviewContent, ReviewDetail } from '@/api';
import { formatBand } from '@/domain/bands';
import {
  calculateReviewBand,
  CRITERIA_PER_SKILL,
  getNextAttemptId,
  isReviewComplete,
} from '@/domain/review-content';
import type { Translate } from '@/lib/i18n';

/** Returns what the send button will do, or what content still lacks. */
export function formatSendLabel(
  t: Translate,
  content: ReviewContent,
  { requiresBands, position }: ReviewDetail,
): string {
  if (!isReviewComplete(content, requiresBands)) {
    const count = CRITERIA_PER_SKILL - content.criterionBands.length;
    if (count < CRITERIA_PER_SKILL) return t('reviews.send.missingBands', { count });
    return t(requiresBands ? 'reviews.send.allBands' : 'reviews.send.bandsOrComment');
  }
  const suffix = getNextAttemptId(position) === null ? '' : 'AndNext';
  const band = calculateReviewBand(content.criterionBands);
  return band === null
    ? t(`reviews.send.comment${suffix}`)
    : t(`reviews.send.band${suffix}`, { band: formatBand(band) });
}
