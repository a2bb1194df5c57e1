import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('Home before the diagnostic', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student);
  await expect(app.getText(app.t('tasks.empty'))).toBeVisible();
  await captureScreen(page, 'home-new-student', { isFullLength: true });

  await runScenario('classroom/assign_task', { user_id: student.id, due_in_days: 0 });
  await page.reload();
  await expect(app.getButton(app.t('tasks.start'))).toBeVisible();
  await captureScreen(page, 'home-task-first', { isFullLength: true });
});

test('Home through a cycle', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('reports/create_second_cycle', { user_id: student.id });
  await runScenario('classroom/assign_task', { user_id: student.id, due_in_days: 4 });
  await page.context().grantPermissions(['notifications']);
  await app.signIn(student);
  await expect(app.getButton(app.t('drills.start'))).toBeVisible();
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-full', { isFullLength: true });

  await runScenario('learning/advance_days', { user_id: student.id, day_count: 5 });
  await page.reload();
  await expect(app.getButton(app.t('home.cycle.stages.remeasureOpen'))).toBeVisible();
  await captureScreen(page, 'home-remeasure-open');

  await runScenario('learning/advance_days', { user_id: student.id, day_count: 7 });
  await page.reload();
  await expect(app.getButton(app.t('home.cycle.stages.remeasureDue'))).toBeVisible();
  await captureScreen(page, 'home-remeasure-due');
});
