import type { AppDriver } from '../support/app-driver';
import {
  drainWorkerQueue,
  listAttemptStatuses,
  toggleConsent,
  WORKER_TIMEOUT,
} from '../support/feedback';
import { expect, runScenario, test } from '../support/fixtures';
import { recordAnswer } from '../support/player';

async function submitRecording(app: AppDriver) {
  await recordAnswer(app);
  await app.getButton('Submit').click();
}

test('with consent off, a recording is feedback_pending and makes no AI request', async ({
  app,
  page,
}) => {
  const drillPath = '/drills/speaking-keep-going-for-two-minutes';
  const { student } = await runScenario('accounts/create_pair');
  const listAiCalls = () => runScenario('feedback/list_recording_calls', { user_id: student.id });
  await app.signIn(student, drillPath);

  await test.step('with consent, the AI is called', async () => {
    await app.getButton('Turn on').click();
    await submitRecording(app);
    await expect(app.getText('AI rated')).toBeVisible(WORKER_TIMEOUT);
    expect(await listAiCalls()).toHaveLength(1);
  });

  await toggleConsent(app, 'speaking_ai');
  await page.goto(drillPath);
  await submitRecording(app);

  await expect(app.getText('Waiting for your mentor')).toBeVisible();
  await drainWorkerQueue();
  expect(await listAttemptStatuses(student)).toEqual(['done', 'feedback_pending']);
  expect(await listAiCalls()).toHaveLength(1);
});
