import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getLessonOptions } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { playSuccessHaptic } from '@/lib/haptics';

export function useLesson(lessonId: string) {
  return useQuery(getLessonOptions({ path: { lesson_id: lessonId } }));
}

/** Keeps lessonIds in the query cache, so that they open without a connection. */
export function usePrefetchLessons(lessonIds: string[]): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const lessonId of lessonIds) {
      const options = getLessonOptions({ path: { lesson_id: lessonId } });
      // A cached lesson is refreshed only when it is opened.
      void queryClient.prefetchQuery({ ...options, staleTime: 'static' });
    }
  }, [queryClient, lessonIds]);
}

/** Returns, by lesson id, the time of each completion that the server does not have yet. */
export function useUnsentCompletionTimes(): Map<string, string> {
  const { stores } = useUserServices();
  const completions = useStore(stores.lessonCompletions, (state) => state.unsentCompletions);
  return useMemo(
    () => new Map(completions.map(({ lessonId, completedAt }) => [lessonId, completedAt])),
    [completions],
  );
}

export function useFinishLesson(lessonId: string) {
  const { lessons } = useUserServices();
  return useMutation({
    mutationFn: () => lessons.finishLesson(lessonId),
    onSuccess: playSuccessHaptic,
  });
}
