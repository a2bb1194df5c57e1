import type { StoreDefinition } from './persisted-store';

export type LessonCompletionsState = object;

export const lessonCompletionsDefinition: StoreDefinition<LessonCompletionsState> = {
  name: 'lesson-completions',
  version: 1,
  initialState: {},
};
