import { expect, runScenario, test } from '../support/fixtures';
import { recordAnswer } from '../support/player';
import { createStudentWithMission, submitKeyedDrill } from '../support/practice';

test('a mission leads through its drills and their results to completion', async ({ app }) => {
  const { student, mission } = await createStudentWithMission('R', 2);
  await app.signIn(student);
  await app.getTab('Drills').click();
  await app.getButton('Mission: Reading').click();

  await app.getButton('Start drill').click();
  await submitKeyedDrill(app);
  await expect(app.getText('All questions')).toBeVisible();
  await app.getButton('Next drill').click();
  await expect(app.getText(mission.drills.at(-1).title).first()).toBeVisible();
  await submitKeyedDrill(app);
  await app.getButton('Finish mission').click();

  await expect(app.getText('Mission complete')).toBeVisible();
});

test('a recording made offline uploads and opens its feedback', async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('feedback/grant_consent', { user_id: student.id });
  await app.signIn(student, '/drills/speaking-keep-going-for-two-minutes');
  await expect(app.getButton('Start recording')).toBeVisible();
  await app.setOnline(false);
  await recordAnswer(app);
  await app.getButton('Submit').click();
  await expect(app.getText('Saved on this phone')).toBeVisible();

  await app.setOnline(true);

  await expect(app.getText('Feedback')).toBeVisible();
  const [attempt] = await runScenario('learning/list_attempts', { user_id: student.id });
  expect(attempt.recording.durationSeconds).toBeGreaterThan(1);
});
