import type { AppDriver } from '../support/app-driver';
import {
  beginDiagnostic,
  finishGroup,
  openSection,
  skipGroup,
  startGroup,
} from '../support/assessment';
import { expect, runScenario, test } from '../support/fixtures';
import { answerKeyedItems, startRecording, stopRecording, writeEssay } from '../support/player';
import { captureScreen } from '../support/screenshots';

const REMEASURE_NUMBERS_WITH_MAP = [2, 4];
const ESSAY_OPENING =
  'Many students now work while they study. In my view, a few hours a week bring real benefits.\n\nFirstly, a job teaches them to plan their time.';

async function captureWhenShown(app: AppDriver, key, name: string, options?) {
  await expect(app.getText(app.t(key)).first()).toBeVisible();
  await captureScreen(app.page, `assessment-${name}`, options);
}

async function signInWithFinishedSections(app: AppDriver, skills: string) {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/answer_assessment', { user_id: student.id, skills });
  await app.signIn(student, '/assessment');
}

test('introduction and Listening', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/assessment');
  await captureWhenShown(app, 'assessment.introduction.coverage', 'introduction', {
    isFullLength: true,
  });
  await beginDiagnostic(app);
  await expect(app.getButton(app.t('common.skills.R'))).toBeVisible();
  await captureScreen(page, 'assessment-overview');

  await openSection(app, 'L');
  await app.getButton(app.t('player.audio.play')).click();
  await expect(app.getButton(app.t('player.audio.pause'))).toBeVisible();
  await captureScreen(page, 'assessment-sound-check', { isFullLength: true });
  await startGroup(app);
  await app.getButton(app.t('player.audio.play')).click();
  await finishGroup(app);
  await captureWhenShown(app, 'player.incomplete.confirm', 'blank-answers');
  await app.getButton(app.t('common.cancel')).click();
  await answerKeyedItems(app);

  await captureWhenShown(app, 'player.audio.phases.playing', 'listening');
  await app.getButton(app.t('common.close')).click();
  await captureWhenShown(app, 'player.leave.confirm', 'leave');
  await app.getButton(app.t('player.leave.confirm')).click();
  await captureWhenShown(app, 'assessment.sectionStatuses.running', 'overview-running');
});

test('Writing', async ({ app, page }) => {
  await signInWithFinishedSections(app, 'LRS');
  await openSection(app, 'W');
  await skipGroup(app);
  await app.getButton(app.t('consents.offer.decline')).click();
  await startGroup(app);
  await captureScreen(page, 'assessment-essay-task');
  await writeEssay(app, ESSAY_OPENING);
  await captureWhenShown(app, 'player.essay.saveStatuses.saved', 'essay-editor');
  await writeEssay(app, 'word '.repeat(2_001));
  await captureScreen(page, 'assessment-essay-too-long');

  await page.clock.setSystemTime(Date.now() + 30 * 60_000);
  await captureWhenShown(app, 'assessment.group.previousExpired', 'time-ran-out');
  await app.getButton(app.t('common.continue')).click();
  await captureWhenShown(app, 'assessment.correction.title', 'refused-answer');
  await app.getButton(app.t('assessment.overview.submit')).click();
  await captureWhenShown(app, 'assessment.correction.discard.confirm', 'discard-answer');
  await app.getButton(app.t('common.cancel')).click();
  await app.getButton(app.t('assessment.correction.title')).click();
  await captureWhenShown(app, 'player.tabs.answer', 'answer-correction');
});

test('Speaking', async ({ app, page }) => {
  await signInWithFinishedSections(app, 'LRW');
  await openSection(app, 'S');
  await skipGroup(app);
  await app.getButton(app.t('consents.offer.decline')).click();
  await app.getButton(app.t('assessment.microphoneCheck.title')).click();
  await captureWhenShown(app, 'assessment.microphoneCheck.play', 'microphone-check', {
    isFullLength: true,
  });

  await startGroup(app);
  await captureScreen(page, 'assessment-speaking-preparation');
  await startRecording(app);
  await captureScreen(page, 'assessment-speaking-recording');
  await stopRecording(app);
  await app.getButton(app.t('player.audio.play')).click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen(page, 'assessment-speaking-recorded');

  await finishGroup(app);
  await app.getButton(app.t('player.incomplete.confirm')).click();
  await captureWhenShown(app, 'assessment.sectionComplete.message', 'section-complete');
  await app.getButton(app.t('common.continue')).click();
  await captureWhenShown(app, 'assessment.overview.ready', 'ready');
  await app.setOnline(false);
  await captureWhenShown(app, 'assessment.offline', 'offline');
});

test('reopened section', async ({ app }) => {
  await signInWithFinishedSections(app, 'LWS');
  await openSection(app, 'R');
  await skipGroup(app);
  await skipGroup(app);
  await app.getButton(app.t('common.continue')).click();
  await app.getButton(app.t('assessment.overview.submit')).click();
  const skill = app.t('common.skills.R');
  await expect(app.getText(app.t('assessment.overview.reopened', { skill }))).toBeVisible();
  await captureScreen(app.page, 'assessment-reopened');
});

test('remeasure', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/advance_to_cycle', { user_id: student.id, day: 3 });
  await app.signIn(student, '/assessment');
  await captureWhenShown(app, 'assessment.introduction.locked.badge', 'remeasure-locked');
  for (const state of ['open', 'due']) {
    await runScenario('learning/advance_days', { user_id: student.id, day_count: 6 });
    await page.reload();
    await captureWhenShown(app, `assessment.introduction.${state}.badge`, `remeasure-${state}`);
  }
  await app.getButton(app.t('assessment.introduction.start.remeasure')).click();
  await expect(app.getButton(app.t('common.skills.R'))).toBeVisible();
  await captureScreen(page, 'assessment-remeasure-in-progress');
});

test("the forms' maps", async ({ app, page }) => {
  const captureMap = async (name: string) => {
    await startGroup(app);
    await app.getTab(app.t('player.tabs.figure')).click();
    await captureScreen(page, `assessment-map-${name}`);
  };
  const { student } = await runScenario('accounts/create_pair');
  await app.signIn(student, '/assessment');
  await beginDiagnostic(app);
  await openSection(app, 'L');
  await skipGroup(app);
  await captureMap('diagnostic');

  for (const formNumber of [1, 2, 3, 4]) {
    await runScenario('learning/complete_assessment', { user_id: student.id });
    await runScenario('learning/advance_days', { user_id: student.id, day_count: 8 });
    if (!REMEASURE_NUMBERS_WITH_MAP.includes(formNumber)) continue;
    await page.goto('/assessment');
    await app.getButton(app.t('assessment.introduction.start.remeasure')).click();
    await openSection(app, 'L');
    await captureMap(`remeasure-${formNumber}`);
  }
});

test('missing answer with the microphone denied', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  const { assessmentId } = await runScenario('learning/complete_assessment', {
    user_id: student.id,
    has_productive_answers: false,
  });
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
  });
  await app.signIn(student, `/assessments/${assessmentId}/missing-answers/S`);
  await app.getButton(app.t('consents.offer.decline')).click();
  await captureWhenShown(app, 'common.openSettings', 'microphone-denied');
});
