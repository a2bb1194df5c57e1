import { expect, runScenario, test } from '../support/fixtures';

test('a task that is due today is the recommended action on Home', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/advance_to_cycle', { user_id: student.id, cycle_number: 1, day: 3 });
  await runScenario('classroom/assign_task', {
    user_id: student.id,
    drill_id: 'reading-the-walking-bus',
    due_in_days: 0,
  });

  await app.signIn(student);

  await expect(page.getByRole('heading', { name: 'The walking bus' })).toBeVisible();
  await app.getButton('Start task').click();
  await expect(page).toHaveURL(/drills\/reading-the-walking-bus/);
});
