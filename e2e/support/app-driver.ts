import { expect, type Page } from '@playwright/test';

import type { Language } from '@/api';
import { createTranslator, type Translate } from '@/lib/i18n';

import { API_URL } from './addresses';

export interface Account {
  id: string;
  schoolCode: string;
  username: string;
  password: string;
}

/** One phone: a browser page that runs the preview, and the texts of its language. */
export class AppDriver {
  readonly t: Translate;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.t = createTranslator(language);
  }

  /** Opens a fresh install, which shows the language picker. */
  async launchApp() {
    await this.page.addInitScript(
      (url) => Object.assign(globalThis, { previewApiUrl: url }),
      API_URL,
    );
    await this.page.goto('/');
  }

  async submitCredentials({ schoolCode, username, password }: Account) {
    await this.getField(this.t('account.fields.schoolCode')).fill(schoolCode);
    await this.getField(this.t('account.fields.username')).fill(username);
    await this.getField(this.t('account.fields.password')).fill(password);
    await this.getButton(this.t('account.signIn.title')).click();
  }

  /** Signs in from a fresh install, then opens the deep link at path if one is given. */
  async signIn(account: Account, path?: string) {
    await this.launchApp();
    await this.getButton(this.t('common.continue')).click();
    await this.submitCredentials(account);
    await expect(this.getTab(this.t('common.tabs.Chat'))).toBeVisible();
    if (path) await this.page.goto(path);
  }

  async setOnline(isOnline: boolean) {
    await this.page.context().setOffline(!isOnline);
    // NetInfo listens for this event, which Chromium's offline emulation does not always send.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getTab(name: string) {
    return this.page.getByRole('tab', { name });
  }

  /** Finds whole texts on the current screen. Screens under it stay in the page, hidden. */
  getText(text: string | RegExp) {
    const shownElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(shownElements);
  }
}
