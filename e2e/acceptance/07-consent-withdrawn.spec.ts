import type { AppDriver } from '../support/app-driver';
import {
  drainWorkerQueue,
  getConsentSwitch,
  listAttemptStatuses,
  toggleConsent,
  WORKER_TIMEOUT,
} from '../support/feedback';
import { expect, runScenario, test } from '../support/fixtures';
import { writeEssay } from '../support/player';

async function submitEssay(app: AppDriver, text: string) {
  await app.page.goto('/drills/writing-state-a-clear-opinion');
  await writeEssay(app, text);
  await app.getButton('Submit').click();
}

test('a withdrawal is recorded with its date, and the next essay is not sent to the AI', async ({
  app,
}) => {
  const { student } = await runScenario('accounts/create_pair');
  const firstEssay = `Schools should teach pupils how to manage money. ${student.id}`;
  const secondEssay = `Parents should teach children how to save. ${student.id}`;
  await app.signIn(student);

  await test.step('with consent, the AI is called', async () => {
    await toggleConsent(app, 'writing_ai');
    await submitEssay(app, firstEssay);
    await expect(app.getText('AI rated')).toBeVisible(WORKER_TIMEOUT);
    expect(await runScenario('feedback/list_essay_calls', { text: firstEssay })).toHaveLength(1);
  });

  const timeBeforeWithdrawal = Date.now();
  const consent = await toggleConsent(app, 'writing_ai');

  const changedAt = new Date(consent.changedAt);
  const date = changedAt.toLocaleDateString('en-GB', { dateStyle: 'long' });
  expect(consent.granted).toBe(false);
  expect(changedAt.getTime()).toBeGreaterThan(timeBeforeWithdrawal);
  await expect(getConsentSwitch(app, 'writing_ai')).not.toBeChecked();
  await expect(app.getText(`Off since ${date}`)).toBeVisible();

  await submitEssay(app, secondEssay);

  await expect(app.getText('Waiting for your mentor')).toBeVisible();
  await drainWorkerQueue();
  expect(await listAttemptStatuses(student)).toEqual(['done', 'feedback_pending']);
  expect(await runScenario('feedback/list_essay_calls', { text: secondEssay })).toEqual([]);
});
