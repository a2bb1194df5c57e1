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
    return run ? calculateRemainingSeconds(run, this.getServerTimeMs()) : 0;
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

  /** Saves the audio's position, and extends the deadline by any interruption since the last. */
  saveAudioProgress(groupId: string, positionSeconds: number, isPending: boolean): void {
    const nowMs = this.getServerTimeMs();
    this.updateTimer(groupId, (run) => ({
      interruptionSeconds: Math.round(sumInterruptionSeconds(run, positionSeconds, nowMs)),
      audioPositionSeconds: positionSeconds,
      audioPendingSinceMs: isPending ? nowMs : null,
    }));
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
