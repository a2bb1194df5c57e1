import { expect, runScenario, test } from '../support/fixtures';

test('a wrong password shows an error and no Home screen', async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.launchApp();
  await app.getButton('Continue').click();

  await app.submitCredentials({ ...student, password: 'wrong' });

  await expect(app.getText('Check the credentials from your school.')).toBeVisible();
  await expect(app.getTab('Home')).toBeHidden();
});
