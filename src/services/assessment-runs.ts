import type { Assessment, AssessmentGroup, GroupTimer, ItemGroup } from '@/api';
import { buildGroupAnswer, type GroupDraft } from '@/domain/group-draft';
import {
  calculateRemainingSeconds,
  createLocalRun,
  type LocalRun,
  reconcileRun,
  sumInterruptionSeconds,
} from '@/domain/local-run';
import { updateRun } from '@/store/assessment-answers.store';

import type { UserScope } from './scopes';

/** The phone's record of the unfinished assessment's timers and answers. It sends no request. */
export class AssessmentRuns {
  /**
   * By id of a group on screen: since when its audio should have been advancing, or null. It is not
   * persisted, so neither leaving a group nor restarting the app extends a deadline.
   */
  private readonly audioPendingTimes = new Map<string, number | null>();

  constructor(
    private readonly scope: UserScope,
    private readonly onUnsentChange: () => void,
  ) {}

  private get store() {
    return this.scope.stores.assessmentAnswers;
  }

  getRun(groupId: string): LocalRun | undefined {
    return this.store.getState().runs[groupId];
  }

  getServerTimeMs(): number {
    return Date.now() + this.store.getState().clockOffsetMs;
  }

  getRemainingSeconds(groupId: string): number {
    const run = this.getRun(groupId);
    if (!run) return 0;
    const interruptionSeconds = this.measureInterruptions(run, run.audioPositionSeconds);
    return calculateRemainingSeconds({ ...run, interruptionSeconds }, this.getServerTimeMs());
  }

  /** Reconciles the runs with an unfinished assessment that has just been fetched. */
  async mergeAssessment(assessment: Assessment): Promise<void> {
    if (this.store.getState().assessmentId !== assessment.id) await this.clearRuns();
    const entries = assessment.sections.flatMap((section) => section.groups);
    const timer = entries.find((entry) => entry.run)?.run;
    if (timer) this.synchronizeClock(timer);
    const runs = entries.flatMap((entry) => reconcileRun(entry, this.getRun(entry.group.id)) ?? []);
    await this.store.saveState({ assessmentId: assessment.id, runs: indexRuns(runs) });
  }

  addRun(group: ItemGroup, timer: GroupTimer): Promise<void> {
    this.synchronizeClock(timer);
    return this.store.saveState(({ runs }) => ({
      runs: { [group.id]: createLocalRun(group, timer), ...runs },
    }));
  }

  removeRuns(entries: AssessmentGroup[]): Promise<void> {
    const isKept = ({ groupId }: LocalRun) => entries.every(({ group }) => group.id !== groupId);
    return this.store.saveState(({ runs }) => ({
      runs: indexRuns(Object.values(runs).filter(isKept)),
    }));
  }

  async clearRuns(): Promise<void> {
    const recordings = Object.values(this.store.getState().runs).flatMap(
      ({ draft }) => draft.recording ?? [],
    );
    await this.store.saveState({ assessmentId: null, runs: {} });
    await Promise.all(recordings.map(({ fileName }) => this.scope.files.deleteFile(fileName)));
  }

  saveDraft(group: ItemGroup, draft: GroupDraft): Promise<void> {
    this.onUnsentChange();
    const unsentAnswer = buildGroupAnswer(group, draft);
    return updateRun(this.store, group.id, () => ({ draft, unsentAnswer, rejectionCode: null }));
  }

  /** Lets audio interruptions extend the group's deadline, until the returned function is called. */
  trackInterruptions(groupId: string): () => void {
    const audioStartMs = this.getRun(groupId)?.audioStartMs ?? 0;
    const isAudioScheduled = audioStartMs > this.getServerTimeMs();
    this.audioPendingTimes.set(groupId, isAudioScheduled ? audioStartMs : null);
    return () => {
      const run = this.getRun(groupId);
      if (run?.status === 'in_progress') {
        this.saveAudioProgress(groupId, run.audioPositionSeconds, run.audioStartMs !== null);
      }
      this.audioPendingTimes.delete(groupId);
    };
  }

  /** Saves the audio's position, and extends the deadline by any interruption since the last. */
  saveAudioProgress(groupId: string, positionSeconds: number, isPending: boolean): void {
    this.updateTimer(groupId, (run) => ({
      interruptionSeconds: Math.round(this.measureInterruptions(run, positionSeconds)),
      audioPositionSeconds: positionSeconds,
      audioStartMs: isPending ? run.audioStartMs : null,
    }));
    if (this.audioPendingTimes.has(groupId)) {
      this.audioPendingTimes.set(groupId, isPending ? this.getServerTimeMs() : null);
    }
  }

  endRun(groupId: string, status: 'finished' | 'expired'): void {
    this.updateTimer(groupId, () => ({ status }));
  }

  endExpiredRuns(): void {
    for (const { groupId, status } of Object.values(this.store.getState().runs)) {
      if (status === 'in_progress' && this.getRemainingSeconds(groupId) <= 0)
        this.endRun(groupId, 'expired');
    }
  }

  private measureInterruptions(run: LocalRun, positionSeconds: number): number {
    const nowMs = this.getServerTimeMs();
    const elapsedMs = nowMs - (this.audioPendingTimes.get(run.groupId) ?? nowMs);
    return sumInterruptionSeconds(run, positionSeconds, elapsedMs);
  }

  private updateTimer(groupId: string, getChange: (run: LocalRun) => Partial<LocalRun>): void {
    this.onUnsentChange();
    // After a failed write the change is still in memory, and still reaches the server.
    updateRun(this.store, groupId, getChange).catch(console.warn);
  }

  private synchronizeClock({ serverTime }: GroupTimer): void {
    this.store.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });
  }
}

function indexRuns(runs: LocalRun[]): Record<string, LocalRun> {
  return Object.fromEntries(runs.map((run) => [run.groupId, run]));
}
