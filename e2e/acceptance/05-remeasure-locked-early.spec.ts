import { expect, runScenario, test } from '../support/fixtures';

test('the remeasure is locked on day 3 and open on day 8', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/advance_to_cycle', { user_id: student.id, day: 3 });
  const startButton = app.getButton(app.t('assessment.introduction.start.remeasure'));
  await app.signIn(student);

  await app.getButton('Remeasure in 4 days').click();
  await expect(app.getText('Locked')).toBeVisible();
  await expect(startButton).toBeHidden();

  await runScenario('learning/advance_days', { user_id: student.id, day_count: 5 });
  await page.goto('/');
  await app.getButton('Remeasure open').click();
  await startButton.click();

  const getCycleState = () => runScenario('learning/get_cycle_state', { user_id: student.id });
  await expect.poll(getCycleState).toBe('remeasuring');
});
