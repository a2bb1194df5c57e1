import { readFileSync } from 'node:fs';

import type { AppDriver } from '../support/app-driver';
import { beginDiagnostic, finishGroup, openSection, startGroup } from '../support/assessment';
import { expect, runScenario, test } from '../support/fixtures';
import { answerKeyedItems, recordAnswer, writeEssay } from '../support/player';

const ESSAY = readFileSync('server/dev/samples/essay.txt', 'utf8');

const SECTIONS = [
  { skill: 'L', keyedGroupCount: 4 },
  { skill: 'R', keyedGroupCount: 2 },
  { skill: 'W', keyedGroupCount: 1, giveProductiveAnswer: (app) => writeEssay(app, ESSAY) },
  { skill: 'S', keyedGroupCount: 1, giveProductiveAnswer: recordAnswer },
];

async function completeGroup(app: AppDriver, giveAnswers) {
  await startGroup(app);
  await giveAnswers(app);
  await finishGroup(app);
}

async function completeSection(app: AppDriver, { skill, keyedGroupCount, giveProductiveAnswer }) {
  await openSection(app, skill);
  for (let index = 0; index < keyedGroupCount; index += 1)
    await completeGroup(app, answerKeyedItems);
  if (giveProductiveAnswer) {
    await app.getButton('Not now').click();
    await completeGroup(app, giveProductiveAnswer);
  }
  // The two-second recording is short enough to need confirmation.
  if (skill === 'S') await app.getButton('Finish anyway').click();
  await app.getButton('Continue').click();
}

test('submitting the finished diagnostic gives a report and starts practice', async ({
  app,
  page,
}) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/assessment');
  await beginDiagnostic(app);
  for (const section of SECTIONS) await completeSection(app, section);

  const reportResponse = page.waitForResponse(
    (response) => response.request().method() === 'GET' && response.url().includes('/reports/'),
  );
  await app.getButton('Submit and see report').click();

  const { sections, weakPoints } = await (await reportResponse).json();
  expect(sections).toMatchObject(
    ['L', 'R', 'W', 'S'].map((skill) => ({ skill, band: expect.any(Number) })),
  );
  await expect(app.getText('Band by skill')).toBeVisible();
  await expect(app.getText('What holds you back')).toBeVisible();
  await expect(app.getText(weakPoints[0].name).first()).toBeVisible();
  expect(await runScenario('learning/get_cycle_state', { user_id: student.id })).toBe('practising');
  expect(await runScenario('learning/list_attempts', { user_id: student.id })).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ text: ESSAY }),
      expect.objectContaining({ recording: expect.objectContaining({ fileFormat: 'webm' }) }),
    ]),
  );
});
