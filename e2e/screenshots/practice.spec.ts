import type { AppDriver } from '../support/app-driver';
import { expect, runScenario, test } from '../support/fixtures';
import { createStudentWithMission, submitKeyedDrill } from '../support/practice';
import { captureScreen } from '../support/screenshots';

async function captureWhenShown(app: AppDriver, textKey, name: string, options?) {
  await expect(app.getText(app.t(textKey)).first()).toBeVisible();
  await captureScreen(app.page, `practice-${name}`, options);
}

function selectChip(app: AppDriver, textKey) {
  return app.page.getByRole('radio', { name: app.t(textKey) }).click();
}

function pressButton(app: AppDriver, textKey) {
  return app.page.getByRole('button', { name: app.t(textKey), exact: true }).click();
}

test('drills and missions', async ({ app, page }) => {
  const { student, mission } = await createStudentWithMission('W', 3);
  await runScenario('learning/complete_drill', { user_id: student.id, correct_count: 5 });
  await runScenario('learning/advance_days', { user_id: student.id, day_count: 2 });
  await app.signIn(student, '/drills');
  await captureWhenShown(app, 'drills.filters.all', 'drills');
  await selectChip(app, 'drills.filters.weak');
  await captureScreen(page, 'practice-drills-weak-points');

  await app.getButton(app.t('drills.scheduledItems.title')).click();
  await captureWhenShown(app, 'drills.scheduledItems.hint', 'mistakes');
  await pressButton(app, 'common.close');
  await pressButton(app, 'drills.history.title');
  await expect(app.getButton(mission.drills[0].title)).toBeVisible();
  await captureScreen(page, 'practice-history');
  await pressButton(app, 'common.back');
  await pressButton(app, 'missions.listTitle');
  await captureWhenShown(app, 'missions.introduction', 'missions');
  await app.getButton(app.t('common.skills.W')).click();
  await captureWhenShown(app, 'missions.bandStep', 'mission', { isFullLength: true });

  await runScenario('practice/advance_mission', {
    user_id: student.id,
    skill: 'W',
    remaining_count: 0,
  });
  await page.reload();
  await pressButton(app, 'missions.complete.open');
  await captureWhenShown(app, 'missions.complete.drills', 'mission-complete');
});

test('results', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  const openResult = async (drillId: string, correctCount: number | null) => {
    const { attemptId } = await runScenario('learning/complete_drill', {
      user_id: student.id,
      drill_id: drillId,
      correct_count: correctCount,
    });
    await page.goto(`/results/${attemptId}`);
    await expect(app.getButton(app.t('chat.askMentor')).first()).toBeVisible();
  };
  await app.signIn(student);

  await openResult('reading-the-walking-bus', 6);
  await captureScreen(page, 'practice-results-reading', { isFullLength: true });
  await openResult('writing-use-precise-collocations', null);
  await captureScreen(page, 'practice-results-full-marks');
  await openResult('listening-lost-property', 6);
  await captureScreen(page, 'practice-results-listening', { isFullLength: true });
  await selectChip(app, 'drills.results.tabs.transcript');
  await captureScreen(page, 'practice-results-transcript');
});

test('downloads and the upload queue', async ({ app, page }) => {
  const { student, mission } = await createStudentWithMission('L', 3);
  await app.signIn(student, `/missions/${mission.id}`);
  await app.getButton(app.t('offline.download.statuses.missing')).click();
  await expect(app.getText(app.t('offline.download.statuses.downloaded'))).toBeVisible();
  await page.goto('/menu/downloads');
  await captureWhenShown(app, 'offline.remove.all', 'downloads');

  await page.goto('/drills');
  await app.getButton(new RegExp(`${app.t('common.skills.L')}.*\\d\\.\\d`)).click();
  await pressButton(app, 'drills.start');
  await page.route('**/attempts', (route) => {
    const body = { ...route.request().postDataJSON(), answers: { 'unknown.item': ['A'] } };
    return route.continue({ postData: body });
  });
  await submitKeyedDrill(app);
  await captureWhenShown(app, 'offline.rejected.message', 'attempt-rejected');

  await app.setOnline(false);
  await pressButton(app, 'common.back');
  await pressButton(app, 'drills.start');
  await submitKeyedDrill(app);
  await captureWhenShown(app, 'offline.saved.title', 'attempt-queued');
  await pressButton(app, 'common.back');
  await pressButton(app, 'common.back');
  await selectChip(app, 'drills.filters.downloaded');
  await captureScreen(page, 'practice-drills-offline');
  await app.getButton(app.t('offline.queue.count', { count: 2 })).click();
  await captureWhenShown(app, 'offline.queue.explanation', 'upload-queue');
  await pressButton(app, 'offline.rejected.edit');
  await captureWhenShown(app, 'drills.submit', 'attempt-editor');
});

test('empty states', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student);

  const emptyStates = [
    ['/history', 'drills.history.emptyTitle', 'history'],
    ['/mistakes', 'drills.scheduledItems.emptyTitle', 'mistakes'],
    ['/missions', 'missions.empty.title', 'missions'],
    ['/menu/downloads', 'offline.downloads.emptyTitle', 'downloads'],
    ['/menu/uploads', 'offline.queue.emptyTitle', 'upload-queue'],
  ];
  for (const [path, textKey, name] of emptyStates) {
    await page.goto(path);
    await captureWhenShown(app, textKey, `${name}-empty`);
  }
});
