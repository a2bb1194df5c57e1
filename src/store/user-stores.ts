import { assessmentAnswersDefinition } from './assessment-answers.store';
import { consentsDefinition } from './consents.store';
import { downloadsDefinition } from './downloads.store';
import { draftsDefinition } from './drafts.store';
import { lessonCompletionsDefinition } from './lesson-completions.store';
import { missionsDefinition } from './missions.store';
import { outboxDefinition } from './outbox.store';
import { createPersistedStore } from './persisted-store';
import { remindersDefinition } from './reminders.store';
import { reviewDraftsDefinition } from './review-drafts.store';
import { uploadQueueDefinition } from './upload-queue.store';

/** Loads one user's stores. They outlive sign-out, so unsent work waits for the same user. */
export async function loadUserStores(userId: string) {
  const stores = {
    assessmentAnswers: createPersistedStore(userId, assessmentAnswersDefinition),
    consents: createPersistedStore(userId, consentsDefinition),
    downloads: createPersistedStore(userId, downloadsDefinition),
    drafts: createPersistedStore(userId, draftsDefinition),
    lessonCompletions: createPersistedStore(userId, lessonCompletionsDefinition),
    missions: createPersistedStore(userId, missionsDefinition),
    outbox: createPersistedStore(userId, outboxDefinition),
    reminders: createPersistedStore(userId, remindersDefinition),
    reviewDrafts: createPersistedStore(userId, reviewDraftsDefinition),
    uploadQueue: createPersistedStore(userId, uploadQueueDefinition),
  };
  await Promise.all(Object.values(stores).map((store) => store.loadState()));
  return stores;
}

export type UserStores = Awaited<ReturnType<typeof loadUserStores>>;
