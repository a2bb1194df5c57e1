import { getConsentSwitch, WORKER_TIMEOUT } from '../support/feedback';
import { expect, runScenario, test } from '../support/fixtures';
import { writeEssay } from '../support/player';
import { captureScreen } from '../support/screenshots';

test('consent', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('feedback/grant_consent', { user_id: student.id, kind: 'writing_ai' });
  await app.signIn(student, '/menu/ai-data-sharing');
  await expect(getConsentSwitch(app, 'writing_ai')).toBeChecked();
  await captureScreen(page, 'consents');

  await app.setOnline(false);
  await getConsentSwitch(app, 'writing_ai').click();
  await expect(app.getText(app.t('consents.unsentWithdrawal'))).toBeVisible();
  await captureScreen(page, 'consents-offline');

  await app.setOnline(true);
  await page.goto('/drills/speaking-keep-going-for-two-minutes');
  await expect(app.getButton(app.t('consents.offer.decline'))).toBeVisible();
  await captureScreen(page, 'consents-offer');
});

test('feedback', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  const samples = await runScenario('feedback/create_feedback_samples', { user_id: student.id });
  const openFeedback = async (attemptId: string) => {
    await page.goto(`/feedback/${attemptId}`);
    await expect(app.getText(app.t('feedback.selfCheck'))).toBeVisible();
  };
  await app.signIn(student);

  await openFeedback(samples.waitingEssayId);
  await captureScreen(page, 'feedback-waiting');
  await openFeedback(samples.aiRatedEssayId);
  await captureScreen(page, 'feedback-ai-rated');
  await openFeedback(samples.reviewedRecordingId);
  await captureScreen(page, 'feedback-recording', { isFullLength: true });
  await openFeedback(samples.reviewedEssayId);
  await page.getByRole('link', { name: 'good thing' }).click();
  await captureScreen(page, 'feedback-essay', { isFullLength: true });

  const [{ text }] = await runScenario('learning/list_attempts', { user_id: student.id });
  await app.getButton(app.t('feedback.actions.rewrite')).click();
  await writeEssay(
    app,
    text.replace(
      'good thing, becuase every adult have',
      'very sensible policy, because every adult has',
    ),
  );
  await app.getButton(app.t('drills.submit')).click();
  await expect(app.getText(app.t('feedback.comparison.differentSources'))).toBeVisible(
    WORKER_TIMEOUT,
  );
  await captureScreen(page, 'feedback-comparison', { isFullLength: true });
});
