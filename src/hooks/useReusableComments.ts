import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addReusableCommentMutation,
  deleteReusableCommentMutation,
  listReusableCommentsOptions,
  listReusableCommentsQueryKey,
} from '@/api';

export function useReusableComments() {
  return useQuery(listReusableCommentsOptions());
}

export function useAddReusableComment() {
  return useMutation({ ...addReusableCommentMutation(), onSuccess: useInvalidateComments() });
}

export function useDeleteReusableComment() {
  return useMutation({ ...deleteReusableCommentMutation(), onSuccess: useInvalidateComments() });
}

function useInvalidateComments() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: listReusableCommentsQueryKey() });
}
