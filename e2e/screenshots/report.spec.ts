import type { AppDriver } from '../support/app-driver';
import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

async function captureSection(app: AppDriver, title: string, name: string) {
  await app.getText(title).evaluate((element) => element.scrollIntoView());
  await captureScreen(app.page, name);
}

test('progress and a remeasure report', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('reports/create_second_cycle', { user_id: student.id });
  await app.signIn(student);
  await app.getButton(app.t('report.progress.title')).click();
  await expect(app.getButton(app.t('report.titles.remeasure'))).toBeVisible();
  await captureScreen(page, 'progress');
  await captureSection(
    app,
    app.t('report.progress.steps.title', { band: '7.0' }),
    'progress-steps',
  );
  await captureSection(app, app.t('report.progress.frequentErrors'), 'progress-errors');

  await app.getButton(app.t('report.titles.remeasure')).click();
  await expect(app.getText(app.t('report.chart.title'))).toBeVisible();
  await captureScreen(page, 'report');
  await captureSection(app, app.t('report.weakPoints.title'), 'report-weak-points');
  await captureSection(app, app.t('report.answers.title'), 'report-criteria');
  await captureSection(app, app.t('report.disclaimer'), 'report-next-step');
});

test('a diagnostic with no essay or recording', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/progress');
  await expect(app.getText(app.t('report.progress.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'progress-empty');

  await runScenario('learning/complete_assessment', {
    user_id: student.id,
    has_productive_answers: false,
  });
  await page.reload();
  await expect(app.getText(app.t('report.progress.firstPoint'))).toBeVisible();
  await captureScreen(page, 'progress-one-point');

  await app.getButton(app.t('report.progress.latestReport')).click();
  await expect(app.getButton(app.t('report.answers.W.supply'))).toBeVisible();
  await captureScreen(page, 'report-missing-answers');

  await app.getButton(/^(English|Español|한국어)$/).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(app.getText('技能別バンド')).toBeVisible();
  await captureScreen(page, 'report-other-language');
});

test("a mentee's twelve reports", async ({ app, page }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await runScenario('reports/create_long_history', { user_id: student.id });
  await app.signIn(mentor, `/progress?studentId=${student.id}`);
  await page.getByRole('radio', { name: app.t('common.skills.R') }).click();
  await expect(app.getText(app.t('report.mentorNote'))).toBeVisible();
  await captureScreen(page, 'progress-mentor');

  await app.getButton(app.t('report.progress.latestReport')).click();
  await expect(app.getText(app.t('report.chart.title'))).toBeVisible();
  await captureScreen(page, 'report-mentor');
});
