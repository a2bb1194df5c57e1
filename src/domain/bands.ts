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
