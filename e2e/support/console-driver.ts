import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import type { Account } from './app-driver';
import { test as appTest } from './fixtures';

type Credentials = Omit<Account, 'id'>;

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

/** An administrator's browser window. */
export class ConsoleDriver {
  constructor(readonly page: Page) {}

  async signIn({ schoolCode, username, password }: Credentials) {
    await this.page.goto('/admin');
    await this.getField('School code').fill(schoolCode);
    await this.getField('Username').fill(username);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  async openArea(name: string) {
    const navigation = this.page.getByRole('navigation', { name: 'Console' });
    await navigation.getByRole('link', { name }).click();
    await this.waitForHeading(name);
  }

  async uploadRoster(csvText: string) {
    await this.openArea('Roster import');
    const file = { name: 'spring-intake.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) };
    await this.getField('Roster file').setInputFiles(file);
    await this.getButton('Preview the import').click();
  }

  /** Also waits for the page's script, which opens dialogs. */
  async waitForHeading(name: string) {
    await expect(this.page.getByRole('heading', { name, exact: true })).toBeVisible();
    await this.page.waitForLoadState();
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true });
  }

  getLink(name: string) {
    return this.page.getByRole('link', { name, exact: true });
  }
}

/** Adds the `admin` fixture, which fails a test on a script error or a blocked resource. */
export const test = appTest.extend<{ admin: ConsoleDriver }>({
  admin: async ({ browser }, runTest) => {
    const context = await browser.newContext({ baseURL: API_URL, viewport: DESKTOP_VIEWPORT });
    const page = await context.newPage();
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errorMessages.push(message.text());
    });
    await runTest(new ConsoleDriver(page));
    await context.close();
    expect(errorMessages).toEqual([]);
  },
});
