import type { Cycle } from '@/api';

export type CycleStage =
  'diagnosing' | 'practising' | 'remeasureOpen' | 'remeasureDue' | 'remeasuring' | 'closed';

/** Returns the cycle's state, with remeasure_due split into open and marked due. */
export function getCycleStage(cycle: Pick<Cycle, 'state' | 'isMarkedDue'>): CycleStage {
  if (cycle.state !== 'remeasure_due') return cycle.state;
  return cycle.isMarkedDue ? 'remeasureDue' : 'remeasureOpen';
}

export const CYCLE_STEPS = ['diagnose', 'practise', 'remeasure'] as const;

export type CycleStep = (typeof CYCLE_STEPS)[number];

const CURRENT_STEP_MIN_PROGRESS = 0.1;
const STARTED_ASSESSMENT_PROGRESS = 0.5;

/** Returns how far each step of the stage rail is filled, from 0 to 1. */
export function calculateStepProgress(cycle: Cycle): Record<CycleStep, number> {
  const { day, daysUntilRemeasure } = cycle;
  if (day === null || daysUntilRemeasure === null) {
    return { diagnose: getAssessmentProgress(cycle.diagnosticId), practise: 0, remeasure: 0 };
  }
  if (cycle.state === 'practising') {
    const practise = Math.max(day / (day + daysUntilRemeasure), CURRENT_STEP_MIN_PROGRESS);
    return { diagnose: 1, practise, remeasure: 0 };
  }
  return { diagnose: 1, practise: 1, remeasure: getAssessmentProgress(cycle.remeasureId) };
}

function getAssessmentProgress(assessmentId: string | null): number {
  return assessmentId ? STARTED_ASSESSMENT_PROGRESS : CURRENT_STEP_MIN_PROGRESS;
}
