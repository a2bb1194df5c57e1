import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('first run and sign-in', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.launchApp();
  await expect(app.getText(app.t('account.language.prompt'))).toBeVisible();
  await captureScreen(page, 'account-language-picker');

  await app.getButton(app.t('common.continue')).click();
  await captureScreen(page, 'account-sign-in');

  await app.submitCredentials({ ...student, password: 'wrong' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-error');
});

test('menu', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/menu');
  await expect(app.getText(app.t('account.menu.title'))).toBeVisible();
  await captureScreen(page, 'account-menu');

  const destinations = [
    ['language', 'account.language.title', 'common.close'],
    ['appearance', 'account.appearance.title', 'common.close'],
    ['sign-out', 'account.signOut.action', 'common.cancel'],
    ['profile', 'account.profile.title', 'common.back'],
    ['about', 'account.about.title', 'common.back'],
  ] as const;
  for (const [name, openKey, closeKey] of destinations) {
    await app.getButton(app.t(openKey)).click();
    const closeButton = page.getByRole('button', { name: app.t(closeKey), exact: true });
    await expect(closeButton).toBeInViewport();
    await captureScreen(page, `account-${name}`);
    await closeButton.click();
  }
});
