import type { UseQueryResult } from '@tanstack/react-query';

type FetchState = Pick<UseQueryResult<unknown, unknown>, 'isPaused' | 'failureCount'>;

/** Returns whether a query is offline or has failed once, so that saved data should stand in. */
export function isQueryStalled({ isPaused, failureCount }: FetchState): boolean {
  return isPaused || failureCount > 0;
}
