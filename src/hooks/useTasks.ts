import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getTaskOptions,
  getTaskQueryKey,
  listAssignedTasksInfiniteOptions,
  listTasksOptions,
  saveTaskMutation,
  withdrawTask,
} from '@/api';
import { playSuccessHaptic } from '@/lib/haptics';
import { CURSOR_PAGINATION } from '@/lib/query-client';
import { getErrorCode } from '@/lib/request-error';

import { useUnsentCompletionTimes } from './useLessons';

/** Returns the student's tasks. One whose lesson has an unsent completion is done. */
export function useTasks() {
  const unsentTimes = useUnsentCompletionTimes();
  return useQuery({
    ...listTasksOptions(),
    select: (tasks) =>
      tasks.map((task) =>
        task.lessonId && !task.doneAt
          ? { ...task, doneAt: unsentTimes.get(task.lessonId) ?? null }
          : task,
      ),
  });
}

export function useMenteeTasks(studentId: string) {
  return useQuery(listTasksOptions({ query: { studentId } }));
}

export function useAssignedTasks() {
  return useInfiniteQuery({ ...listAssignedTasksInfiniteOptions(), ...CURSOR_PAGINATION });
}

export function useTask(taskId: string) {
  return useQuery(getTaskOptions({ path: { task_id: taskId } }));
}

export function useSaveTask() {
  const queryClient = useQueryClient();
  return useMutation({
    ...saveTaskMutation(),
    onSuccess: (task) => {
      playSuccessHaptic();
      queryClient.setQueryData(getTaskQueryKey({ path: { task_id: task.id } }), task);
    },
    // A refusal can mean that the list of mentees is out of date, so it is refetched then too.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}

export function useWithdrawTask(taskId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      withdrawTask({ path: { task_id: taskId } }).catch((error: unknown) => {
        // not_found is the answer to a repeat of a request whose response was lost.
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
