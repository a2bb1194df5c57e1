import type { GroupDraft } from '@/domain/group-draft';
import type { LocalRun } from '@/domain/local-run';

import type { PersistedStore, StoreDefinition } from './persisted-store';

export interface AssessmentAnswersState {
  /** The unfinished assessment that runs belongs to. */
  assessmentId: string | null;
  /** By group id. */
  runs: Record<string, LocalRun>;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Drafts of the answers that scored assessments lack, by "<assessment id>/<group id>". */
  missingAnswerDrafts: Record<string, GroupDraft>;
}

export const assessmentAnswersDefinition: StoreDefinition<AssessmentAnswersState> = {
  name: 'assessment-answers',
  version: 1,
  initialState: { assessmentId: null, runs: {}, clockOffsetMs: 0, missingAnswerDrafts: {} },
};

/** Returns whether the phone holds an assessment answer that the server lacks. */
export function selectHasUnsentAnswers(state: AssessmentAnswersState): boolean {
  return (
    Object.values(state.runs).some((run) => run.unsentAnswer !== null) ||
    Object.values(state.missingAnswerDrafts).some(({ text, recording }) => text || recording)
  );
}

/** Merges the result of getChange into a run. It does nothing if the run has been removed. */
export function updateRun(
  store: PersistedStore<AssessmentAnswersState>,
  groupId: string,
  getChange: (run: LocalRun) => Partial<LocalRun>,
): Promise<void> {
  return store.saveState(({ runs }) => {
    const run = runs[groupId];
    return run ? { runs: { ...runs, [groupId]: { ...run, ...getChange(run) } } } : {};
  });
}
