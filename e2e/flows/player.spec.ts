import { beginDiagnostic, openSection, startGroup } from '../support/assessment';
import { expect, runScenario, test } from '../support/fixtures';

test('the passage and the questions each keep their scroll position', async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/drills/reading-an-island-without-rats');
  const lastQuestion = app.getText(/^Question \d/).last();
  const lastParagraph = app.getText(/^Paragraph [A-Z]$/).last();
  await lastQuestion.scrollIntoViewIfNeeded();
  await app.getTab('Passage').click();
  await lastParagraph.scrollIntoViewIfNeeded();

  await app.getTab('Questions').click();
  await expect(lastQuestion).toBeInViewport();
  await app.getTab('Passage').click();
  await expect(lastParagraph).toBeInViewport();
});

test('tapping the middle of the seek bar moves to the middle of the audio', async ({
  app,
  page,
}) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/drills/listening-lost-property');
  const seekBar = page.getByRole('slider');
  const readValue = async (name: string) => Number(await seekBar.getAttribute(`aria-value${name}`));
  await app.getButton('Play').click();
  await expect(seekBar).not.toHaveAttribute('aria-valuenow', '0');
  await app.getButton('Pause').click();

  await seekBar.click();

  await expect
    .poll(async () => (await readValue('now')) / (await readValue('max')))
    .toBeCloseTo(0.5, 1);
});

test("the diagnostic's audio resumes after a restart", async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/assessment');
  await beginDiagnostic(app);
  await openSection(app, 'L');
  await startGroup(app);
  await app.getButton('Play').click();
  await expect(app.getText(/^0:(0[3-9]|[1-5]\d) \//)).toBeVisible();

  await page.reload();

  await expect(app.getText('Plays once')).toBeVisible();
  expect(await app.getText(/^\d:\d\d \//).textContent()).not.toMatch(/^0:0[01]/);
});
