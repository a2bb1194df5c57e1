import { API_URL } from '../support/addresses';
import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const TAB_NAMES_BY_ROLE = {
  student: ['Home', 'Drills', 'Learning', 'Chat'],
  mentor: ['Mentees', 'Reviews', 'Tasks'],
} as const;
const STACK_PATHS = {
  progress: '/progress',
  report: `/reports/${crypto.randomUUID()}`,
  feedback: `/feedback/${crypto.randomUUID()}`,
};

function isScreenDataUrl(url: URL) {
  return url.origin === API_URL && !/^\/(auth\/|me$|socket\.io)/.test(url.pathname);
}

for (const [role, tabNames] of Object.entries(TAB_NAMES_BY_ROLE)) {
  test(`a ${role}'s tabs while loading, after a server error and offline`, async ({
    app,
    page,
  }) => {
    const captureTabs = async (state: string, locator) => {
      for (const tabName of tabNames) {
        await app.getTab(app.t(`common.tabs.${tabName}`)).click();
        await expect(locator.first()).toBeVisible();
        await captureScreen(page, `${state}-${tabName.toLowerCase()}`);
      }
    };
    const accounts = await runScenario('accounts/create_pair');
    let releaseResponses;
    const responsesReleased = new Promise((resolve) => (releaseResponses = resolve));
    await page.route(isScreenDataUrl, async (route) => {
      await responsesReleased;
      await route.fulfill({ status: 500 });
    });
    await app.signIn(accounts[role]);
    await captureTabs('loading', page.getByRole('progressbar', { name: app.t('common.loading') }));

    releaseResponses();
    await captureTabs('error', app.getButton(app.t('common.retry')));

    await app.setOnline(false);
    await captureTabs('offline', app.getText(app.t('common.offline.title')));
  });
}

test('stack screens while loading', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  // A request stays pending when its handler neither fulfils nor continues it.
  await page.route(isScreenDataUrl, () => {});
  await app.signIn(student);
  for (const [name, path] of Object.entries(STACK_PATHS)) {
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: app.t('common.loading') })).toBeVisible();
    await captureScreen(page, `loading-${name}`);
  }
});

test('the recovery screen after a render error', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await page.route(`${API_URL}/home*`, (route) => route.fulfill({ json: {} }));
  await app.launchApp();
  await app.getButton(app.t('common.continue')).click();
  await app.submitCredentials(student);
  await expect(app.getText(app.t('account.recovery.title'))).toBeVisible();
  await captureScreen(page, 'recovery');

  await page.unrouteAll();
  await app.getButton(app.t('account.recovery.action')).click();
  await expect(app.getText(app.t('tasks.empty'))).toBeVisible();
});
