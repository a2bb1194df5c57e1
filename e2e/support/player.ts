import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** Answers every question of the open item group, with its first options or a fixed word. */
export async function answerKeyedItems(app: AppDriver) {
  const { page, t } = app;
  const name = new RegExp(`^${t('player.question', { number: '\\d+' })}`);
  await expect(app.getText(name).first()).toBeVisible();

  for (const field of await page.getByRole('textbox', { name }).all()) await field.fill('water');
  for (const field of await page.getByRole('radiogroup', { name }).all()) {
    await field.getByRole('radio').first().click();
  }
  for (const field of await page.getByRole('group', { name }).all()) {
    await field.getByRole('checkbox').nth(0).click();
    await field.getByRole('checkbox').nth(1).click();
  }
  const emptySelects = app.getButton(t('player.chooseAnswer'));
  for (let count = await emptySelects.count(); count > 0; count -= 1) {
    await emptySelects.first().click();
    await page.getByRole('dialog').getByRole('radio').first().click();
  }
}

export async function writeEssay(app: AppDriver, text: string) {
  const name = app.t('player.tabs.answer');
  await app.getTab(name).click();
  await app.page.getByRole('textbox', { name }).fill(text);
}

/** Starts a take and waits until it is at least two seconds long. */
export async function startRecording(app: AppDriver) {
  await app.getButton(app.t('player.recorder.start')).click();
  await expect(app.getText(/^0:(0[2-9]|[1-5]\d) \//)).toBeVisible();
}

export async function stopRecording(app: AppDriver) {
  await app.getButton(app.t('player.recorder.stop')).click();
  await expect(app.getButton(app.t('player.recorder.recordAgain'))).toBeVisible();
}

export async function recordAnswer(app: AppDriver) {
  await startRecording(app);
  await stopRecording(app);
}
