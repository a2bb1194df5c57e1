import { expect } from '@playwright/test';

import type { Skill } from '@/api';

import type { AppDriver } from './app-driver';

export async function beginDiagnostic(app: AppDriver) {
  await app.getButton(app.t('assessment.introduction.start.diagnostic')).click();
}

export async function openSection(app: AppDriver, skill: Skill) {
  const namePattern = new RegExp(`^${app.t(`common.skills.${skill}`)}`);
  // In Korean, the label of the footer's button also starts with the skill name.
  await app.getButton(namePattern).first().click();
}

export async function startGroup(app: AppDriver) {
  await app.getButton(app.t('assessment.group.start')).click();
  await expect(app.page.getByRole('timer')).toBeVisible();
}

export async function finishGroup(app: AppDriver) {
  await app.getButton(app.t('assessment.group.finish')).click();
}

/** Starts the next group and finishes it with no answer. */
export async function skipGroup(app: AppDriver) {
  await startGroup(app);
  await finishGroup(app);
  await app.getButton(app.t('player.incomplete.confirm')).click();
}
