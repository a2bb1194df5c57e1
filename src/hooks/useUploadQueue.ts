import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useUserServices } from '@/contexts/ServicesContext';
import type { AttemptTarget } from '@/domain/attempt-target';
import type { QueuedAttempt } from '@/store/upload-queue.store';

import { useIsOnline } from './useIsOnline';

export function useQueuedAttempts(): QueuedAttempt[] {
  return useStore(useUserServices().stores.uploadQueue, (state) => state.attempts);
}

/** Returns what the queued attempts answer, without the rejected ones. */
export function useQueuedTargets(): AttemptTarget[] {
  return useQueuedAttempts()
    .filter((attempt) => !attempt.rejectionCode)
    .map((attempt) => attempt.target);
}

/** Returns the state of the attempts that are still to be uploaded. */
export function useUploadStatus(): 'offline' | 'retrying' | 'uploading' {
  const isRetrying = useStore(useUserServices().uploadQueue.status, (state) => state.isRetrying);
  if (!useIsOnline()) return 'offline';
  return isRetrying ? 'retrying' : 'uploading';
}

export function useRetryUploads() {
  const { uploadQueue } = useUserServices();
  return useMutation({ mutationFn: () => uploadQueue.retryUploads() });
}
