import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import {
  type Attempt,
  getAttemptOptions,
  listMissionsOptions,
  listScheduledItemsOptions,
  submitAttempt,
  submitScheduledItems,
} from '@/api';
import { type AttemptTarget, buildDraftKey } from '@/domain/attempt-target';
import { buildGroupAnswer, type GroupDraft } from '@/domain/group-draft';
import { markDrillsDone, removeAnsweredGroups } from '@/domain/local-progress';
import { getErrorCode, isRetryableError } from '@/lib/request-error';
import type { QueuedAttempt } from '@/store/upload-queue.store';

import type { ConsentService } from './consent.service';
import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

/** Saves each submitted attempt on the phone, then uploads the attempts one at a time, in order. */
export class UploadQueueService {
  /** isRetrying is true from a retryable failure until the queue is empty. */
  readonly status = createStore(() => ({ isRetrying: false }));
  private readonly retryLoop: RetryLoop;

  constructor(
    private readonly scope: UserScope,
    private readonly consents: ConsentService,
  ) {
    this.clearWithdrawnConsent();
    const unsubscribe = scope.stores.consents.subscribe(() => this.clearWithdrawnConsent());
    scope.signal.addEventListener('abort', unsubscribe);
    this.retryLoop = new RetryLoop(() => this.uploadAttempts(), scope.signal);
  }

  /** Resolves with the attempt's id once it is on disk. Only then is target's draft deleted. */
  async enqueueAttempt(target: AttemptTarget, draft: GroupDraft): Promise<string> {
    const attemptId = await this.appendAttempt(target, draft);
    await this.deleteDraft(target).catch(console.warn);
    this.retryLoop.requestRun();
    return attemptId;
  }

  /** Replaces rejectedAttempt with a new attempt at the end of the queue, and returns its id. */
  async resubmitAttempt(rejectedAttempt: QueuedAttempt, draft: GroupDraft): Promise<string> {
    const { target, rejectionCode } = rejectedAttempt;
    // No edit can correct rewriteOfId, so the answer is sent as a separate attempt.
    const rewriteOfId = rejectionCode === 'rewrite_mismatch' ? undefined : target.rewriteOfId;
    const attemptId = await this.appendAttempt({ ...target, rewriteOfId }, draft);
    await this.deleteAttempt(rejectedAttempt).catch(console.warn);
    this.retryLoop.requestRun();
    return attemptId;
  }

  saveRejectedDraft(attemptId: string, draft: GroupDraft): Promise<void> {
    return this.updateAttempt(attemptId, { draft });
  }

  /** Removes an attempt, and its recording unless another attempt or a draft has it too. */
  async deleteAttempt({ id, draft: { recording } }: QueuedAttempt): Promise<void> {
    const { files, stores } = this.scope;
    const otherDrafts = [
      ...this.listAttempts().flatMap((attempt) => (attempt.id === id ? [] : attempt.draft)),
      ...Object.values(stores.drafts.getState().draftsByKey),
    ];
    // The file goes first: the feedback screen opens when the attempt leaves the queue, and it
    // would start playing a file that is about to be deleted.
    if (recording && otherDrafts.every((draft) => draft.recording?.id !== recording.id)) {
      await files.deleteFile(recording.fileName).catch(console.warn);
    }
    await this.removeAttempt(id);
  }

  /** Uploads without waiting for the backoff, and rejects if the upload fails again. */
  retryUploads(): Promise<void> {
    return this.retryLoop.runNow();
  }

  private async uploadAttempts(): Promise<void> {
    const findNextAttempt = () => this.listAttempts().find((attempt) => !attempt.rejectionCode);
    try {
      for (let attempt = findNextAttempt(); attempt; attempt = findNextAttempt()) {
        await this.consents.sendPendingWithdrawals();
        await this.uploadAttempt(attempt);
      }
      this.status.setState({ isRetrying: false });
    } catch (error) {
      this.status.setState({ isRetrying: true });
      throw error;
    }
  }

  /** Deletes attempt or marks it rejected. Rejects after a retryable failure. */
  private async uploadAttempt(attempt: QueuedAttempt): Promise<void> {
    const recording = attempt.isRecordingUploaded ? null : attempt.draft.recording;
    try {
      if (recording) {
        await this.scope.files.uploadRecording(recording);
        await this.updateAttempt(attempt.id, { isRecordingUploaded: true });
      }
      this.cacheResult(attempt.target, await this.postAttempt(attempt));
      await this.deleteAttempt(attempt);
    } catch (error) {
      if (isRetryableError(error)) throw error;
      await this.updateAttempt(attempt.id, { rejectionCode: getErrorCode(error) });
    }
  }

  private async postAttempt({ id, target, draft }: QueuedAttempt): Promise<Attempt> {
    const { signal } = this.scope;
    const { kind, drillId, versionId, group, rewriteOfId } = target;
    const body = { id, drillId, versionId, ...buildGroupAnswer(group, draft) };
    if (kind === 'scheduled_items') return (await submitScheduledItems({ body, signal })).data;

    // The flag is read again because consent can be withdrawn during a recording's upload.
    const hasAiConsent = this.listAttempts().some((entry) => entry.id === id && entry.hasAiConsent);
    return (await submitAttempt({ body: { ...body, rewriteOfId, hasAiConsent }, signal })).data;
  }

  /** Lets screens show result and its effects before the other queries have been refetched. */
  private cacheResult(target: AttemptTarget, result: Attempt): void {
    const { queryClient } = this.scope;
    queryClient.setQueryData(listMissionsOptions().queryKey, (missions) =>
      missions?.map((mission) => markDrillsDone(mission, [target])),
    );
    queryClient.setQueryData(
      listScheduledItemsOptions().queryKey,
      (batch) => batch && removeAnsweredGroups(batch, [target]),
    );
    void queryClient.invalidateQueries();
    const { queryKey } = getAttemptOptions({ path: { attempt_id: result.id } });
    queryClient.setQueryData(queryKey, result);
  }

  /** Never sets the flag, so consent that is granted again does not cover older attempts. */
  private clearWithdrawnConsent(): void {
    for (const { id, target, hasAiConsent } of this.listAttempts()) {
      if (hasAiConsent && !this.consents.hasConsent(target.group.skill)) {
        void this.updateAttempt(id, { hasAiConsent: false }).catch(console.warn);
      }
    }
  }

  private async appendAttempt(target: AttemptTarget, draft: GroupDraft): Promise<string> {
    const attempt: QueuedAttempt = {
      id: randomUUID(),
      target,
      draft,
      hasAiConsent: this.consents.hasConsent(target.group.skill),
      isRecordingUploaded: false,
      queuedAt: new Date().toISOString(),
      rejectionCode: null,
    };
    try {
      await this.saveAttempts([...this.listAttempts(), attempt]);
    } catch (error) {
      // The student will submit again, so the copy in memory must not be uploaded.
      await this.removeAttempt(attempt.id);
      throw error;
    }
    return attempt.id;
  }

  private updateAttempt(attemptId: string, changes: Partial<QueuedAttempt>): Promise<void> {
    return this.saveAttempts(
      this.listAttempts().map((attempt) =>
        attempt.id === attemptId ? { ...attempt, ...changes } : attempt,
      ),
    );
  }

  private removeAttempt(attemptId: string): Promise<void> {
    return this.saveAttempts(this.listAttempts().filter(({ id }) => id !== attemptId));
  }

  private listAttempts(): QueuedAttempt[] {
    return this.scope.stores.uploadQueue.getState().attempts;
  }

  private saveAttempts(attempts: QueuedAttempt[]): Promise<void> {
    return this.scope.stores.uploadQueue.saveState({ attempts });
  }

  private deleteDraft(target: AttemptTarget): Promise<void> {
    const draftsByKey = { ...this.scope.stores.drafts.getState().draftsByKey };
    delete draftsByKey[buildDraftKey(target)];
    return this.scope.stores.drafts.saveState({ draftsByKey });
  }
}
