import {
  type Assessment,
  type AssessmentSubmitResult,
  type Attempt,
  getAssessment,
  type ItemGroup,
  openAssessment,
  type Skill,
  startAssessmentGroup,
  submitAssessment,
  supplyMissingAnswer,
} from '@/api';
import { buildGroupAnswer, EMPTY_DRAFT, type GroupDraft } from '@/domain/group-draft';

import { AssessmentRuns } from './assessment-runs';
import { sendPendingRuns } from './assessment-sender';
import type { ConsentService } from './consent.service';
import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

// Changes within this time share one request.
const SEND_DELAY_MS = 3_000;
const PRODUCTIVE_SKILLS: Skill[] = ['W', 'S'];

/** Takes a student through an assessment. Answers are saved on the phone first, then sent. */
export class AssessmentService {
  readonly runs: AssessmentRuns;
  private readonly retryLoop: RetryLoop;
  private sendTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly scope: UserScope,
    private readonly consents: ConsentService,
  ) {
    this.runs = new AssessmentRuns(scope, () => this.scheduleSend());
    this.runs.endExpiredRuns();
    this.retryLoop = new RetryLoop(() => sendPendingRuns(scope), scope.signal);
    scope.signal.addEventListener('abort', () => clearTimeout(this.sendTimer));
  }

  private get store() {
    return this.scope.stores.assessmentAnswers;
  }

  async openAssessment(): Promise<Assessment> {
    const { data } = await openAssessment({ signal: this.scope.signal });
    await this.runs.mergeAssessment(data);
    return data;
  }

  async fetchAssessment(assessmentId: string): Promise<Assessment> {
    const path = { assessment_id: assessmentId };
    const { data } = await getAssessment({ path, signal: this.scope.signal });
    if (data.status === 'in_progress') await this.runs.mergeAssessment(data);
    else if (this.store.getState().assessmentId === assessmentId) await this.runs.clearRuns();
    return data;
  }

  async startGroup(assessmentId: string, group: ItemGroup): Promise<void> {
    const path = { assessment_id: assessmentId, group_id: group.id };
    const { data } = await startAssessmentGroup({ path, signal: this.scope.signal });
    await this.runs.addRun(group, data);
  }

  /** Resolves with null, and submits nothing, if the server refuses an answer that was waiting. */
  async submitAssessment(assessment: Assessment): Promise<AssessmentSubmitResult | null> {
    const knownRejectionCount = this.countRejections();
    await this.consents.sendPendingWithdrawals();
    await this.retryLoop.runNow();
    if (this.countRejections() > knownRejectionCount) return null;

    const { data } = await submitAssessment({
      path: { assessment_id: assessment.id },
      body: {
        aiConsentSkills: PRODUCTIVE_SKILLS.filter((skill) => this.consents.hasConsent(skill)),
      },
      signal: this.scope.signal,
    });
    const reopenedGroups = assessment.sections
      .filter(({ skill }) => data.reopenedSkills.includes(skill))
      .flatMap(({ groups }) => groups);
    await (data.status === 'in_progress'
      ? this.runs.removeRuns(reopenedGroups)
      : this.runs.clearRuns());
    return data;
  }

  getMissingAnswerDraft(assessmentId: string, groupId: string): GroupDraft {
    return this.store.getState().missingAnswerDrafts[`${assessmentId}/${groupId}`] ?? EMPTY_DRAFT;
  }

  saveMissingAnswerDraft(assessmentId: string, groupId: string, draft: GroupDraft): Promise<void> {
    return this.store.saveState(({ missingAnswerDrafts }) => ({
      missingAnswerDrafts: { ...missingAnswerDrafts, [`${assessmentId}/${groupId}`]: draft },
    }));
  }

  async supplyMissingAnswer(
    assessmentId: string,
    group: ItemGroup,
    draft: GroupDraft,
  ): Promise<Attempt> {
    const { files, signal } = this.scope;
    const { recording } = draft;
    await this.consents.sendPendingWithdrawals();
    if (recording) await files.uploadRecording(recording);
    const { data } = await supplyMissingAnswer({
      path: { assessment_id: assessmentId, group_id: group.id },
      body: {
        ...buildGroupAnswer(group, draft),
        hasAiConsent: this.consents.hasConsent(group.skill),
      },
      signal,
    });
    await this.saveMissingAnswerDraft(assessmentId, group.id, EMPTY_DRAFT);
    if (recording) await files.deleteFile(recording.fileName);
    return data;
  }

  private countRejections(): number {
    return Object.values(this.store.getState().runs).filter((run) => run.rejectionCode).length;
  }

  private scheduleSend(): void {
    this.sendTimer ??= setTimeout(() => {
      this.sendTimer = undefined;
      this.retryLoop.requestRun();
    }, SEND_DELAY_MS);
  }
}
