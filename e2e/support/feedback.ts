import type { ConsentKind, Skill } from '@/api';
import { CRITERIA, listSkillCriteria } from '@/domain/criteria';

import type { Account, AppDriver } from './app-driver';
import { expect, runScenario } from './fixtures';

/** A worker process loads its word lists during its first analysis. */
export const WORKER_TIMEOUT = { timeout: 90_000 };

export async function listAttemptStatuses(student: Account): Promise<string[]> {
  const attempts = await runScenario('learning/list_attempts', { user_id: student.id });
  return attempts.map(({ status }) => status);
}

/** Waits until the worker has rated a new essay, and so has taken every job enqueued before it. */
export async function drainWorkerQueue() {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('feedback/submit_consented_essay', { user_id: student.id });
  await expect.poll(() => listAttemptStatuses(student), WORKER_TIMEOUT).toEqual(['done']);
}

export function getConsentSwitch(app: AppDriver, kind: ConsentKind) {
  return app.page.getByRole('switch', { name: app.t(`consents.kinds.${kind}.title`) });
}

/** Flips a switch under Menu → AI data sharing, and returns the consent that the server stored. */
export async function toggleConsent(app: AppDriver, kind: ConsentKind) {
  await app.page.goto('/');
  await app.getButton(app.t('account.menu.title')).click();
  await app.getButton(app.t('account.menu.aiDataSharing')).click();
  const response = app.page.waitForResponse(`**/consents/${kind}`);
  await getConsentSwitch(app, kind).click();
  return (await response).json();
}

/** Chooses whole bands, in the order of skill's criteria. */
export async function chooseBands(app: AppDriver, skill: Skill, bands: number[]) {
  for (const [index, criterion] of listSkillCriteria(skill).entries()) {
    const name = `${CRITERIA[criterion].name}, ${app.t('common.band', { band: bands[index] })}`;
    await app.page.getByRole('radio', { name }).click();
  }
}
