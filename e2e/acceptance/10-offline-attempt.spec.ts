import { expect, runScenario, test } from '../support/fixtures';
import { submitKeyedDrill } from '../support/practice';

test('a downloaded drill attempted offline is saved, and uploads once back online', async ({
  app,
}) => {
  const { student } = await runScenario('accounts/create_pair');
  const listAttempts = () => runScenario('learning/list_attempts', { user_id: student.id });
  await app.signIn(student, '/drills?criterion=listening_detail_and_spelling');
  await app.getButton('Download:').first().click();
  await expect(app.getButton('Remove download:')).toBeVisible();

  await app.setOnline(false);
  await app
    .getButton(/Band .* min/)
    .first()
    .click();
  await app.getButton(/^Play$/).click();
  await expect(app.getButton('Pause')).toBeVisible();
  await submitKeyedDrill(app);

  await expect(app.getText('Saved on this phone')).toBeVisible();
  expect(await listAttempts()).toEqual([]);

  await app.setOnline(true);

  await expect(app.getText('All questions')).toBeVisible();
  expect(await listAttempts()).toMatchObject([{ kind: 'drill', skill: 'L', status: 'done' }]);
});
