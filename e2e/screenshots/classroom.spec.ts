import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('learning, course and lesson', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/learning');
  await expect(app.getText(app.t('learning.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'classroom-learning-empty');

  await runScenario('classroom/fill_learning', { user_id: student.id });
  await page.reload();
  await expect(app.getText(app.t('learning.courses'))).toBeVisible();
  await captureScreen(page, 'classroom-learning', { isFullLength: true });

  await app.getButton('Academic Writing').click();
  await expect(app.getButton(app.t('learning.course.startLesson'))).toBeVisible();
  await captureScreen(page, 'classroom-course');

  await app.getButton('Choosing precise words').click();
  await expect(app.getButton(app.t('learning.lesson.finish'))).toBeVisible();
  await captureScreen(page, 'classroom-lesson');

  await app.setOnline(false);
  await app.getButton(app.t('learning.lesson.finish')).click();
  await expect(app.getText(app.t('learning.lesson.finishedOffline'))).toBeVisible();
  await app.getButton(app.t('tasks.kinds.drill')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'classroom-lesson-finished');
});

test('mentees', async ({ app, page }) => {
  const { mentor } = await runScenario('classroom/create_mentor_class');
  await app.signIn(mentor);
  await expect(app.getButton(app.t('reviews.hero.start'))).toBeVisible();
  await captureScreen(page, 'classroom-mentees', { isFullLength: true });

  await app.getField(app.t('mentees.search')).fill('zzz');
  await expect(app.getText(app.t('mentees.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'classroom-mentees-no-match');

  await app.getButton(app.t('common.clearSearch')).click();
  await app.getButton('Mateo García').click();
  await expect(app.getText(app.t('mentees.detail.noBands'))).toBeVisible();
  await captureScreen(page, 'classroom-mentee-new');

  await app.getButton(app.t('common.back')).click();
  await app.getButton('Linh Tran').click();
  await expect(app.getText(app.t('mentees.detail.reports'))).toBeVisible();
  await captureScreen(page, 'classroom-mentee', { isFullLength: true });

  const sheets = [
    ['target-band', 'common.targetBand'],
    ['test-date', 'common.testDate'],
  ] as const;
  for (const [name, titleKey] of sheets) {
    await app.getButton(app.t(titleKey)).click();
    await expect(app.getButton(app.t('common.save'))).toBeInViewport();
    await captureScreen(page, `classroom-mentee-${name}`);
    await app.getButton(app.t('common.close')).click();
  }
});

test('tasks', async ({ app, page }) => {
  const { mentor } = await runScenario('classroom/create_mentor_class');
  await app.signIn(mentor, '/tasks');
  await expect(app.getText(app.t('tasks.shared.title'))).toBeVisible();
  await captureScreen(page, 'classroom-tasks', { isFullLength: true });

  await app.getButton(/^The walking bus/).click();
  await expect(app.getText(app.t('tasks.detail.notDone'))).toBeVisible();
  await captureScreen(page, 'classroom-task', { isFullLength: true });

  await app.getButton(app.t('tasks.withdraw.action')).click();
  await expect(app.getButton(app.t('common.cancel'))).toBeInViewport();
  await captureScreen(page, 'classroom-task-withdraw');
  await app.getButton(app.t('common.cancel')).click();

  await app.getButton(app.t('tasks.form.editTitle')).click();
  await expect(app.getButton(app.t('common.save'))).toBeVisible();
  await captureScreen(page, 'classroom-form', { isFullLength: true });

  await app.getButton(app.t('mentees.count', { count: 3 })).click();
  await expect(page.getByRole('checkbox', { name: 'Yui Sato' })).toBeInViewport();
  await captureScreen(page, 'classroom-form-mentees');
  await app.getButton(app.t('common.close')).click();

  await app.getButton('23:59').click();
  await expect(app.getButton(app.t('common.nextMonth'))).toBeInViewport();
  await captureScreen(page, 'classroom-form-calendar');
});

test('first task', async ({ app, page }) => {
  const { mentor } = await runScenario('accounts/create_pair');
  await app.signIn(mentor, '/tasks');
  await expect(app.getText(app.t('tasks.empty'))).toBeVisible();
  await captureScreen(page, 'classroom-tasks-empty');

  await app.getButton(app.t('tasks.assign')).click();
  await expect(app.getButton(app.t('tasks.form.chooseMaterial'))).toBeVisible();
  await app.getButton(app.t('tasks.form.submit')).click();
  await expect(app.getText(app.t('tasks.form.materialRequired'))).toBeVisible();
  await captureScreen(page, 'classroom-form-incomplete');

  await app.getButton(app.t('tasks.form.chooseMaterial')).click();
  await expect(app.getField(app.t('tasks.picker.search'))).toBeVisible();
  await captureScreen(page, 'classroom-picker-drills');

  await app.getTab(app.t('tasks.picker.lessons')).click();
  await captureScreen(page, 'classroom-picker-lessons');
});

test('mentor without mentees', async ({ app, page }) => {
  const { mentor } = await runScenario('accounts/create_pair', { has_mentor: false });
  await app.signIn(mentor);
  await expect(app.getText(app.t('mentees.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'classroom-mentees-empty');
});
