import { expect, runScenario, test } from '../support/fixtures';
import { answerKeyedItems } from '../support/player';
import { captureScreen } from '../support/screenshots';

// Together these drills have every question type, every figure kind and every drill's drawing.
const KEYED_DRILL_IDS = {
  Listening: [
    'listening-bicycle-repair',
    'listening-campsite-welcome',
    'listening-choosing-modules',
    'listening-library-tour',
    'listening-lost-property',
    'listening-rainwater-system',
    'listening-wetland-reserve',
  ],
  Reading: [
    'reading-a-dam-full-of-sand',
    'reading-a-language-comes-back',
    'reading-an-island-without-rats',
    'reading-cooling-without-machines',
    'reading-the-price-of-free-parking',
    'reading-the-wreck-at-skarra-point',
  ],
};

const PRODUCTIVE_DRILL_IDS = [
  'speaking-beyond-good-and-nice',
  'speaking-build-an-argument-aloud',
  'speaking-describe-a-person',
  'writing-build-a-paragraph',
  'writing-compare-figures-in-a-table',
  'writing-connect-a-two-part-answer',
  'writing-describe-proportions',
  'writing-line-graph-vocabulary',
  'writing-sequence-a-process',
];

const PANES = [
  ['listening-weekend-workshops', 'figure'],
  ['reading-from-bark-to-bottle', 'figure'],
  ['reading-three-bridges', 'passage'],
  ['writing-report-data-accurately', 'figure'],
] as const;

test.beforeEach(async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('feedback/grant_consent', { user_id: student.id });
  await app.signIn(student);
});

for (const [skillName, drillIds] of Object.entries(KEYED_DRILL_IDS)) {
  test(`${skillName} question types`, async ({ app, page }) => {
    for (const drillId of drillIds) {
      await page.goto(`/drills/${drillId}`);
      await answerKeyedItems(app);
      await captureScreen(page, `player-${drillId}`, { isFullLength: true });
    }
  });
}

test('Writing and Speaking question types', async ({ app, page }) => {
  const startButton = app
    .getButton(app.t('player.essay.write'))
    .or(app.getButton(app.t('player.recorder.start')));
  for (const drillId of PRODUCTIVE_DRILL_IDS) {
    await page.goto(`/drills/${drillId}`);
    await expect(startButton).toBeVisible();
    await captureScreen(page, `player-${drillId}`, { isFullLength: true });
  }
});

test('passage, figures and the matching sheet', async ({ app, page }) => {
  for (const [drillId, paneName] of PANES) {
    await page.goto(`/drills/${drillId}`);
    await app.getTab(app.t(`player.tabs.${paneName}`)).click();
    await captureScreen(page, `player-${drillId}`, { isFullLength: paneName === 'figure' });
  }

  await page.goto('/drills/reading-the-story-of-vanilla');
  const firstSelect = app.getButton(app.t('player.chooseAnswer')).first();
  await expect(firstSelect).toBeVisible();
  await captureScreen(page, 'player-matching-headings', { isFullLength: true });
  await firstSelect.click();
  await expect(page.getByRole('dialog').getByRole('radio').first()).toBeInViewport();
  await captureScreen(page, 'player-matching-sheet');
});
