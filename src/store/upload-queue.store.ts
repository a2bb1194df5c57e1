import type { AttemptTarget } from '@/domain/attempt-target';
import type { GroupDraft } from '@/domain/group-draft';

import type { StoreDefinition } from './persisted-store';

export interface QueuedAttempt {
  /** The attempt's id on the server too, which makes a repeated upload idempotent. */
  id: string;
  target: AttemptTarget;
  draft: GroupDraft;
  hasAiConsent: boolean;
  isRecordingUploaded: boolean;
  queuedAt: string;
  /** The error code of a permanent failure. The queue skips an attempt that has one. */
  rejectionCode: string | null;
}

export interface UploadQueueState {
  /** In upload order. */
  attempts: QueuedAttempt[];
}

export const uploadQueueDefinition: StoreDefinition<UploadQueueState> = {
  name: 'upload-queue',
  version: 1,
  initialState: { attempts: [] },
};
