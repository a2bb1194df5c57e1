import { randomUUID } from 'expo-crypto';

import { completeLesson } from '@/api';
import { getErrorCode } from '@/lib/request-error';
import type { LessonCompletion } from '@/store/lesson-completions.store';

import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

/** Saves finished lessons on the phone, and sends them when the server is reachable. */
export class LessonService {
  private readonly retryLoop: RetryLoop;

  constructor(private readonly scope: UserScope) {
    this.retryLoop = new RetryLoop(() => this.sendCompletions(), scope.signal);
  }

  /** Resolves when the completion is on disk. */
  async finishLesson(lessonId: string): Promise<void> {
    const completion = { id: randomUUID(), lessonId, completedAt: new Date().toISOString() };
    await this.scope.stores.lessonCompletions.saveState(({ unsentCompletions }) => ({
      unsentCompletions: [...unsentCompletions, completion],
    }));
    this.retryLoop.requestRun();
  }

  private async sendCompletions(): Promise<void> {
    const { stores, queryClient, signal } = this.scope;
    const completions = stores.lessonCompletions.getState().unsentCompletions;
    if (completions.length === 0) return;

    for (const completion of completions) await this.sendCompletion(completion);
    // Screens show an unsent completion as done, so it stays until their queries have it too.
    await queryClient.invalidateQueries();
    if (signal.aborted) return;
    await stores.lessonCompletions.saveState(({ unsentCompletions }) => ({
      unsentCompletions: unsentCompletions.filter((entry) => !completions.includes(entry)),
    }));
  }

  private async sendCompletion({ id, lessonId }: LessonCompletion): Promise<void> {
    try {
      const path = { lesson_id: lessonId, completion_id: id };
      await completeLesson({ path, signal: this.scope.signal });
    } catch (error) {
      // not_found means that the school deleted the lesson, so there is nothing left to record.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
  }
}
