import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getMenteeOptions,
  getMenteeQueryKey,
  listClassesOptions,
  listMenteesOptions,
  listSharedWeakPointsOptions,
  type MenteeUpdate,
  updateMentee,
} from '@/api';

export function useMentees() {
  return useQuery(listMenteesOptions());
}

export function useMentee(studentId: string) {
  return useQuery(getMenteeOptions({ path: { student_id: studentId } }));
}

export function useMentorClasses() {
  return useQuery(listClassesOptions());
}

export function useSharedWeakPoints() {
  return useQuery(listSharedWeakPointsOptions());
}

export function useUpdateMentee(studentId: string) {
  const queryClient = useQueryClient();
  const path = { student_id: studentId };
  return useMutation({
    mutationFn: (body: MenteeUpdate) => updateMentee({ path, body }),
    onSuccess: ({ data }) => {
      queryClient.setQueryData(getMenteeQueryKey({ path }), data);
      void queryClient.invalidateQueries();
    },
  });
}
