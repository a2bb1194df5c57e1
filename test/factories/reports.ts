import type {
  BandSummary,
  Criterion,
  Cycle,
  Home,
  NextAction,
  Progress,
  Report,
  ReportSection,
  ReportSummary,
  Skill,
  WeakPoint,
} from '@/api';
import { SKILLS } from '@/constants/skills';
import { CRITERIA, listSkillCriteria } from '@/domain/criteria';

/** Day 3 of the first cycle's practice. */
export function buildCycle(overrides: Partial<Cycle> = {}): Cycle {
  return {
    id: 'cycle-1',
    userId: 'student-1',
    number: 1,
    state: 'practising',
    isMarkedDue: false,
    day: 3,
    daysUntilRemeasure: 4,
    startedAt: '2027-01-06T12:00:00Z',
    remeasureOpensAt: '2027-01-13T12:00:00Z',
    remeasureDueAt: '2027-01-20T12:00:00Z',
    remeasureSkills: ['W', 'S'],
    diagnosticId: 'assessment-1',
    remeasureId: null,
    ...overrides,
  };
}

export function buildDiagnosingCycle(overrides: Partial<Cycle> = {}): Cycle {
  return buildCycle({
    state: 'diagnosing',
    day: null,
    daysUntilRemeasure: null,
    remeasureOpensAt: null,
    remeasureDueAt: null,
    remeasureSkills: [],
    diagnosticId: null,
    ...overrides,
  });
}

export function buildBandSummary(band = 6): BandSummary {
  return {
    overallBand: band,
    skills: SKILLS.map((skill) => ({ skill, band, isLowerBound: false, source: 'answer_key' })),
  };
}

export function buildNextAction(overrides: Partial<NextAction>): NextAction {
  return {
    kind: 'diagnostic',
    assessmentId: null,
    drill: null,
    mission: null,
    task: null,
    ...overrides,
  };
}

export function buildHome(overrides: Partial<Home> = {}): Home {
  return {
    nextAction: buildNextAction({ kind: 'scheduled_items' }),
    cycle: buildCycle(),
    bands: buildBandSummary(),
    targetBand: 7,
    testDate: null,
    dueItemCount: 2,
    tasks: [],
    ...overrides,
  };
}

export function buildNewStudentHome(overrides: Partial<Home> = {}): Home {
  return buildHome({
    nextAction: buildNextAction({ kind: 'diagnostic' }),
    cycle: buildDiagnosingCycle(),
    bands: null,
    dueItemCount: 0,
    ...overrides,
  });
}

export function buildReportSummary(overrides: Partial<ReportSummary> = {}): ReportSummary {
  return {
    assessmentId: 'assessment-1',
    kind: 'diagnostic',
    submittedAt: '2027-01-06T12:00:00Z',
    overallBand: 6,
    targetBand: 7,
    ...overrides,
  };
}

function buildExplanation(criterion: Criterion) {
  return {
    description: `Description of ${criterion}.`,
    result: `Result in ${criterion}.`,
    level: `Level in ${criterion}.`,
    advice: `Advice on ${criterion}.`,
  };
}

export function buildReportSection(
  skill: Skill,
  overrides: Partial<ReportSection> = {},
): ReportSection {
  const result = {
    band: 6,
    isLowerBound: false,
    source: skill === 'L' || skill === 'R' ? 'answer_key' : 'provisional',
    change: null,
    carriedFrom: null,
  } as const;
  return {
    ...result,
    skill,
    likelyRange: null,
    capReason: null,
    attemptId: null,
    missingAnswerAssessmentId: null,
    criteria: listSkillCriteria(skill).map((criterion) => ({
      ...result,
      criterion,
      name: CRITERIA[criterion].name,
      explanation: buildExplanation(criterion),
    })),
    ...overrides,
  };
}

export function buildWeakPoint(
  criterion: Criterion,
  overrides: Partial<WeakPoint> = {},
): WeakPoint {
  return {
    ...CRITERIA[criterion],
    id: criterion,
    assessmentId: 'assessment-1',
    criterion,
    must: true,
    priority: 1,
    band: 5.5,
    gap: 1.5,
    explanation: buildExplanation(criterion),
    recommendedDrillId: 'recommended-drill',
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    ...buildReportSummary(),
    student: { id: 'student-1', displayName: 'Linh Tran' },
    language: 'en',
    isFormRepeated: false,
    targetGap: 1,
    change: null,
    sections: SKILLS.map((skill) => buildReportSection(skill)),
    weakPoints: [buildWeakPoint('writing_lexical_resource')],
    ...overrides,
  };
}

export function buildProgress(overrides: Partial<Progress> = {}): Progress {
  const { assessmentId, submittedAt } = buildReportSummary();
  return {
    targetBand: 7,
    testDate: null,
    bands: buildBandSummary(),
    history: [{ assessmentId, submittedAt, bands: buildBandSummary() }],
    bandSteps: [{ skill: 'W', fromBand: 6, toBand: 6.5 }],
    weakPoints: [buildWeakPoint('writing_lexical_resource')],
    errorTypeCounts: [],
    ...overrides,
  };
}
