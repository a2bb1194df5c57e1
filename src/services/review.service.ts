import {
  getReviewQueryKey,
  type ReviewContent,
  type ReviewDetail,
  type ReviewQueuePosition,
  saveReviewDraft,
  sendReview,
} from '@/api';
import { getErrorCode, isRetryableError } from '@/lib/request-error';

import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

const UPLOAD_DEBOUNCE_MS = 1_000;

/** Saves a mentor's drafts on the phone, then on the server, and sends finished reviews. */
export class ReviewService {
  private readonly retryLoop: RetryLoop;
  private readonly sendingAttemptIds = new Set<string>();
  private lastUpload: Promise<void> = Promise.resolve();
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly scope: UserScope) {
    this.retryLoop = new RetryLoop(() => this.uploadDrafts(), scope.signal);
    scope.signal.addEventListener('abort', () => clearTimeout(this.debounceTimer));
  }

  private get store() {
    return this.scope.stores.reviewDrafts;
  }

  /** Resolves when content is on disk. It is uploaded once the mentor stops editing. */
  saveDraft(attemptId: string, content: ReviewContent): Promise<void> {
    this.scheduleUpload();
    return this.store.saveState(({ unsentDrafts }) => ({
      unsentDrafts: { ...unsentDrafts, [attemptId]: content },
    }));
  }

  /** studentId limits the queue that the returned position refers to. */
  async sendReview(
    attemptId: string,
    content: ReviewContent,
    studentId?: string,
  ): Promise<ReviewQueuePosition> {
    this.sendingAttemptIds.add(attemptId);
    try {
      // The review deletes the server's draft, and an upload that arrived later would recreate it.
      await Promise.allSettled([this.lastUpload]);
      const { data } = await sendReview({
        path: { attempt_id: attemptId },
        query: { studentId },
        body: content,
        signal: this.scope.signal,
      });
      await this.markUploaded(attemptId, content);
      return data;
    } finally {
      this.sendingAttemptIds.delete(attemptId);
      this.scheduleUpload();
    }
  }

  private scheduleUpload(): void {
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => this.retryLoop.requestRun(), UPLOAD_DEBOUNCE_MS);
  }

  private async uploadDrafts(): Promise<void> {
    for (const attemptId of Object.keys(this.store.getState().unsentDrafts)) {
      this.lastUpload = this.uploadDraft(attemptId);
      await this.lastUpload;
    }
  }

  /** A refused draft stays on the phone, unless the mentor has lost access to its attempt. */
  private async uploadDraft(attemptId: string): Promise<void> {
    const content = this.store.getState().unsentDrafts[attemptId];
    if (!content || this.sendingAttemptIds.has(attemptId)) return;
    try {
      const path = { attempt_id: attemptId };
      await saveReviewDraft({ path, body: content, signal: this.scope.signal });
      await this.markUploaded(attemptId, content);
    } catch (error) {
      if (isRetryableError(error)) throw error;
      if (getErrorCode(error) === 'not_found') await this.deleteUnsentDraft(attemptId);
    }
  }

  /** Moves content from the store to the query cache. A newer edit stays in the store. */
  private async markUploaded(attemptId: string, content: ReviewContent): Promise<void> {
    const { queryClient } = this.scope;
    const filter = { queryKey: getReviewQueryKey({ path: { attempt_id: attemptId } }) };
    // A fetch that began before the upload would return the previous draft, so it is restarted.
    const wasFetching = queryClient.isFetching(filter) > 0;
    await queryClient.cancelQueries(filter);
    queryClient.setQueriesData<ReviewDetail>(
      filter,
      (detail) => detail && { ...detail, draft: content },
    );
    if (wasFetching) void queryClient.refetchQueries(filter);

    if (this.store.getState().unsentDrafts[attemptId] === content) {
      await this.deleteUnsentDraft(attemptId);
    }
  }

  private deleteUnsentDraft(attemptId: string): Promise<void> {
    return this.store.saveState(({ unsentDrafts: { [attemptId]: _deleted, ...otherDrafts } }) => ({
      unsentDrafts: otherDrafts,
    }));
  }
}
