import type { AssessmentGroup, GroupAnswer, GroupRun, GroupTimer, ItemGroup } from '@/api';

import { getRecordingFile } from './audio-files';
import { countAnsweredItems, EMPTY_DRAFT, type GroupDraft } from './group-draft';

/** The time to read the questions before a group's audio starts. */
export const AUDIO_DELAY_SECONDS = 20;
// A shorter gap between two progress reports is ordinary latency.
const MIN_INTERRUPTION_SECONDS = 2;
// The server grants no more than this for one group.
const MAX_INTERRUPTION_SECONDS = 1_800;

/** The phone's record of a started assessment group. Every time is on the server's clock. */
export interface LocalRun {
  groupId: string;
  status: 'in_progress' | 'finished' | 'expired';
  draft: GroupDraft;
  /** The deadline before any extension. */
  baseDeadlineMs: number;
  interruptionSeconds: number;
  audioPositionSeconds: number;
  /** When the audio is due to play from its position. null if there is none, or it has ended. */
  audioStartMs: number | null;
  unsentAnswer: GroupAnswer | null;
  uploadedRecordingId: string | null;
  sentInterruptionSeconds: number;
  isFinishSent: boolean;
  /** The error code with which the server refused the draft. */
  rejectionCode: string | null;
}

export function createLocalRun(group: ItemGroup, timer: GroupTimer): LocalRun {
  const audioStartMs =
    Date.parse(timer.startedAt) + (AUDIO_DELAY_SECONDS + timer.interruptionSeconds) * 1000;
  return {
    groupId: group.id,
    status: timer.finishedAt ? 'finished' : 'in_progress',
    draft: EMPTY_DRAFT,
    baseDeadlineMs: Date.parse(timer.deadlineAt) - timer.interruptionSeconds * 1000,
    interruptionSeconds: timer.interruptionSeconds,
    audioPositionSeconds: 0,
    audioStartMs: group.audio ? audioStartMs : null,
    unsentAnswer: null,
    uploadedRecordingId: null,
    sentInterruptionSeconds: timer.interruptionSeconds,
    isFinishSent: timer.finishedAt !== null,
    rejectionCode: null,
  };
}

/** Returns the run to keep, given the server's state of its group. An unsent answer always wins. */
export function reconcileRun(
  { group, run, status }: AssessmentGroup,
  localRun: LocalRun | undefined,
): LocalRun | null {
  const serverRun = run && restoreLocalRun(group, run, status === 'finished');
  if (!localRun) return serverRun;
  if (localRun.unsentAnswer) return localRun;

  // A response can be older than localRun, so it replaces localRun in these two cases only.
  const wasReopened =
    !run && localRun.isFinishSent && countAnsweredItems(group, localRun.draft) === 0;
  const wasFinishedElsewhere = Boolean(run?.finishedAt) && localRun.status === 'in_progress';
  return wasReopened || wasFinishedElsewhere ? serverRun : localRun;
}

function restoreLocalRun(group: ItemGroup, run: GroupRun, isFinished: boolean): LocalRun {
  const recording = run.recording && {
    id: run.recording.id,
    fileName: getRecordingFile(run.recording).fileName,
    durationSeconds: run.recording.durationSeconds,
  };
  return {
    ...createLocalRun(group, run),
    status: isFinished ? 'finished' : 'in_progress',
    draft: { answers: run.answers, text: run.text ?? '', recording },
    uploadedRecordingId: recording?.id ?? null,
    isFinishSent: isFinished,
  };
}

export function calculateRemainingSeconds(run: LocalRun, nowMs: number): number {
  return (run.baseDeadlineMs + Math.round(run.interruptionSeconds * 1000) - nowMs) / 1000;
}

/** Returns the run's total, plus the part of elapsedMs that did not advance the audio. */
export function sumInterruptionSeconds(
  run: LocalRun,
  positionSeconds: number,
  elapsedMs: number,
): number {
  const playedSeconds = Math.max(positionSeconds - run.audioPositionSeconds, 0);
  const lagSeconds = elapsedMs / 1000 - playedSeconds;
  if (lagSeconds < MIN_INTERRUPTION_SECONDS) return run.interruptionSeconds;
  return Math.min(run.interruptionSeconds + lagSeconds, MAX_INTERRUPTION_SECONDS);
}
