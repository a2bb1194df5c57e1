import type { StoreDefinition } from './persisted-store';

export type AssessmentAnswersState = object;

export const assessmentAnswersDefinition: StoreDefinition<AssessmentAnswersState> = {
  name: 'assessment-answers',
  version: 1,
  initialState: {},
};
