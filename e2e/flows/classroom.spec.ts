import { expect, runScenario, test } from '../support/fixtures';

test('a mentor assigns a lesson, and the student finishes it offline', async ({
  app: mentorApp,
  secondApp: studentApp,
}) => {
  const { mentor, student } = await runScenario('accounts/create_pair');
  await mentorApp.signIn(mentor);
  await mentorApp.getField('Search mentees').fill('trần');
  await mentorApp.getButton('Linh Tran').click();
  await mentorApp.getButton('Assign a task').click();
  await mentorApp.getButton('Choose a lesson or drill').click();
  await mentorApp.getTab('Lessons').click();
  await mentorApp.getField('Search by title or criterion').fill('precise');
  await mentorApp.getButton(/^Choosing precise words/).click();
  await mentorApp.page.getByRole('radio', { name: 'Tomorrow' }).click();
  await mentorApp.getButton('Assign task').click();
  await expect(mentorApp.getText('0 of 1 done')).toBeVisible();

  await studentApp.signIn(student, '/learning');
  await studentApp.getButton(/Choosing precise words.*Due tomorrow/).click();
  await expect(studentApp.getText('Learn words in pairs')).toBeVisible();
  await studentApp.setOnline(false);
  await studentApp.getButton('Finish lesson').click();
  await studentApp.getButton(/^Done$/).click();
  await expect(studentApp.getText('Done today')).toBeVisible();
  const completionResponse = studentApp.page.waitForResponse(/completions/);
  await studentApp.setOnline(true);
  await completionResponse;

  await mentorApp.page.reload();
  await expect(mentorApp.getText('1 of 1 done')).toBeVisible();
});

test('a mentor withdraws a task', async ({ app }) => {
  const { mentor, student } = await runScenario('accounts/create_pair');
  await runScenario('classroom/assign_task', { user_id: student.id, due_in_days: 2 });
  await app.signIn(mentor, '/tasks');

  await app.getButton('The walking bus').click();
  await app.getButton('Withdraw task').click();
  await app.getButton(/^Withdraw$/).click();

  await expect(app.getText('No school tasks right now')).toBeVisible();
});

test("a mentor sets a mentee's target band and test date", async ({ app, page }) => {
  const { mentor, student } = await runScenario('accounts/create_pair');
  await app.signIn(mentor, `/mentees/${student.id}`);

  await app.getButton('Target band').click();
  await page.getByRole('radio', { name: 'Band 8' }).click();
  await app.getButton('Save').click();
  await app.getButton('Test date').click();
  await app.getButton('Next month').click();
  await page.getByRole('radio', { name: /, 20 / }).click();
  await app.getButton('Save').click();

  await expect(app.getButton(/Target band 8\.0/)).toBeVisible();
  await expect(app.getButton(/Test date 20 /)).toBeVisible();
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a task is due today from 00:00 to 23:59 in Seoul', async ({ app, page }) => {
    const { student } = await runScenario('accounts/create_pair');
    const dueAt = await runScenario('classroom/assign_task', {
      user_id: student.id,
      due_in_days: 2,
    });
    await app.signIn(student, '/learning');

    const expectedTextsByMinuteOffset = [
      [-1440, 'Due tomorrow'],
      [-1439, 'Due today'],
      [0, 'Due today'],
      [1, 'Overdue'],
    ] as const;
    for (const [minuteOffset, expectedText] of expectedTextsByMinuteOffset) {
      await page.clock.setFixedTime(Date.parse(dueAt) + minuteOffset * 60_000);
      await page.reload();
      await expect(app.getButton('The walking bus')).toContainText(expectedText);
    }
  });
});
