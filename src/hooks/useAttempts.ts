import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { getAttemptOptions, listAttemptsInfiniteOptions, listAttemptsOptions } from '@/api';
import { CURSOR_PAGINATION } from '@/lib/query-client';

export function useAttempt(attemptId: string) {
  return useQuery(getAttemptOptions({ path: { attempt_id: attemptId } }));
}

/** Returns the first page of the student's own attempts, newest first. */
export function useLatestAttempts() {
  return useQuery(listAttemptsOptions());
}

/** Returns a student's attempts, newest first. A mentor passes studentId. */
export function useAttemptHistory(studentId?: string) {
  return useInfiniteQuery({
    ...listAttemptsInfiniteOptions({ query: { studentId } }),
    ...CURSOR_PAGINATION,
  });
}
