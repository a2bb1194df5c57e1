export const MAX_BAND = 9;

/** Returns "6.0". IELTS writes bands with a decimal point in every language. */
export function formatBand(band: number): string {
  return band.toFixed(1);
}

/** Returns "+0.5", "−1.0" or "±0.0". */
export function formatBandChange(change: number): string {
  if (change === 0) return '±0.0';
  return `${change > 0 ? '+' : '−'}${formatBand(Math.abs(change))}`;
}

/** Returns "6.0", or "7.0+" for a provisional band that reached its ceiling. */
export function formatBandEstimate(estimate: { band: number; isLowerBound: boolean }): string {
  return `${formatBand(estimate.band)}${estimate.isLowerBound ? '+' : ''}`;
}

/** Returns whether change is a rise that exceeds its uncertainty. Only such a change is praised. */
export function isReliableGain(change: { delta: number; isReliable: boolean }): boolean {
  return change.delta > 0 && change.isReliable;
}
