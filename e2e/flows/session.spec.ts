import { expect, runScenario, test } from '../support/fixtures';

const SESSION_ENDINGS = [
  { scenario: 'accounts/disable_user', message: 'Your account is disabled. Contact your school.' },
  { scenario: 'accounts/revoke_sessions', message: 'Your session has expired. Sign in again.' },
];

for (const { scenario, message } of SESSION_ENDINGS) {
  test(`${scenario} returns the app to Sign-in with a message`, async ({ app, page }) => {
    const { student } = await runScenario('accounts/create_pair');
    await app.signIn(student);
    await page.goto('about:blank');

    await runScenario(scenario, { user_id: student.id });
    await page.goto('/');

    await expect(app.getText(message)).toBeVisible();
  });
}

test('the next user after a sign-out starts on their first tab', async ({ app, page }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/menu');
  await app.getButton('Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await app.submitCredentials(mentor);

  await expect(app.getTab('Mentees')).toHaveAttribute('aria-selected', 'true');
});
