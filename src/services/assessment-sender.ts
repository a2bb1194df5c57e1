import { extendAssessmentGroup, finishAssessmentGroup, saveAssessmentAnswer } from '@/api';
import type { LocalRun } from '@/domain/local-run';
import { getErrorCode, isRetryableError } from '@/lib/request-error';
import { updateRun } from '@/store/assessment-answers.store';

import type { UserScope } from './scopes';

type GroupPath = { assessment_id: string; group_id: string };

/** Sends every answer, extension and finish that the server lacks. Rejects if a retry is needed. */
export async function sendPendingRuns(scope: UserScope): Promise<void> {
  const { assessmentId, runs } = scope.stores.assessmentAnswers.getState();
  if (!assessmentId) return;
  for (const run of Object.values(runs)) {
    const path = { assessment_id: assessmentId, group_id: run.groupId };
    if (run.rejectionCode === null) await sendRun(scope, path, run);
  }
}

/** A run that the server refuses keeps its answer, and is skipped until that answer changes. */
async function sendRun(scope: UserScope, path: GroupPath, run: LocalRun): Promise<void> {
  try {
    await sendRecording(scope, run);
    await sendAnswer(scope, path, run);
    await sendTimer(scope, path, run);
  } catch (error) {
    if (scope.signal.aborted || isRetryableError(error)) throw error;
    await updateRun(scope.stores.assessmentAnswers, run.groupId, ({ draft }) =>
      draft === run.draft ? { rejectionCode: getErrorCode(error) } : {},
    );
  }
}

async function sendRecording({ files, stores }: UserScope, run: LocalRun): Promise<void> {
  const { recording } = run.draft;
  if (!recording || recording.id === run.uploadedRecordingId) return;
  await files.uploadRecording(recording);
  await updateRun(stores.assessmentAnswers, run.groupId, () => ({
    uploadedRecordingId: recording.id,
  }));
}

async function sendAnswer(
  { stores, signal }: UserScope,
  path: GroupPath,
  run: LocalRun,
): Promise<void> {
  if (!run.unsentAnswer) return;
  await saveAssessmentAnswer({ path, body: run.unsentAnswer, signal });
  await updateRun(stores.assessmentAnswers, run.groupId, ({ draft }) =>
    draft === run.draft ? { unsentAnswer: null } : {},
  );
}

async function sendTimer(
  { stores, signal }: UserScope,
  path: GroupPath,
  run: LocalRun,
): Promise<void> {
  const { groupId, interruptionSeconds } = run;
  if (interruptionSeconds > run.sentInterruptionSeconds) {
    await extendAssessmentGroup({ path, body: { interruptionSeconds }, signal });
    await updateRun(stores.assessmentAnswers, groupId, () => ({
      sentInterruptionSeconds: interruptionSeconds,
    }));
  }
  if (run.status !== 'in_progress' && !run.isFinishSent) {
    await finishAssessmentGroup({ path, signal });
    await updateRun(stores.assessmentAnswers, groupId, () => ({ isFinishSent: true }));
  }
}
