import { expect, runScenario, test } from '../support/fixtures';

test("signing in on a fresh install leads to Home's first step", async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');

  await app.signIn(student);

  await expect(app.getText('Start your diagnostic.')).toBeVisible();
});
