const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Returns the delay after failureCount consecutive failures: 1 s, 2 s, 4 s, up to a minute. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
