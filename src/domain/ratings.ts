import type { Criterion, CriterionBand, Rating } from '@/api';

export function findCriterionBand(
  criterionBands: CriterionBand[],
  criterion: Criterion,
): number | null {
  return criterionBands.find((entry) => entry.criterion === criterion)?.band ?? null;
}

/** Returns rating if a mentor gave it. */
export function selectReview(rating: Rating | null): Rating | null {
  return rating?.source === 'mentor' ? rating : null;
}

/** Returns the rating whose bands are shown. A mentor's comment alone leaves the AI's bands. */
export function selectBandRating(rating: Rating | null, aiRating: Rating | null): Rating | null {
  return rating && rating.criterionBands.length > 0 ? rating : aiRating;
}
