import { test as baseTest, expect, type Page } from '@playwright/test';

import { SCENARIO_URL } from './addresses';
import { AppDriver } from './app-driver';

/** Calls a function in server/dev/e2e/scenarios. name is "<module>/<function>". */
export async function runScenario(name: string, keywordArguments = {}) {
  const response = await fetch(`${SCENARIO_URL}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(keywordArguments),
  });
  expect(response.status, `Scenario ${name}`).toBe(200);
  return response.json();
}

/** Runs a test with a driver for page, and fails it if the app threw an uncaught error. */
async function provideDriver(page: Page, locale: string, runTest) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  await runTest(new AppDriver(page, new Intl.Locale(locale).language));
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver }>({
  app: async ({ page, locale }, runTest) => provideDriver(page, locale, runTest),

  secondApp: async ({ browser, locale }, runTest) => {
    const context = await browser.newContext();
    await provideDriver(await context.newPage(), locale, runTest);
    await context.close();
  },
});

export { expect };
