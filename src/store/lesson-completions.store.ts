import type { StoreDefinition } from './persisted-store';

export interface LessonCompletion {
  /** Made on the phone, so that the server records a repeated request once. */
  id: string;
  lessonId: string;
  completedAt: string;
}

export interface LessonCompletionsState {
  unsentCompletions: LessonCompletion[];
}

export const lessonCompletionsDefinition: StoreDefinition<LessonCompletionsState> = {
  name: 'lesson-completions',
  version: 1,
  initialState: { unsentCompletions: [] },
};
