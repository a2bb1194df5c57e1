import { chooseBands } from '../support/feedback';
import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('review queue', async ({ app, page }) => {
  const { mentor } = await runScenario('feedback/create_review_queue');
  await app.signIn(mentor, '/reviews');
  await expect(app.getButton(app.t('reviews.hero.start'))).toBeVisible();
  await captureScreen(page, 'reviews-queue');

  await page.getByRole('checkbox').first().click();
  await app.getButton(app.t('reviews.batch.selectAll')).click();
  await captureScreen(page, 'reviews-selection');

  await app.getButton(app.t('reviews.batch.open', { count: 2 })).click();
  await app.getButton('Give an example.').click();
  await captureScreen(page, 'reviews-batch-comment');

  await app.getButton(app.t('reviews.send.comment')).click();
  await app.getTab(app.t('reviews.tabs.sent')).click();
  await expect(app.getText(app.t('reviews.sent.hint'))).toBeVisible();
  await captureScreen(page, 'reviews-sent');
});

test('review', async ({ app, page }) => {
  const { mentor, student, attemptIds } = await runScenario('feedback/create_review_queue');
  await app.signIn(mentor, `/reviews/${attemptIds[0]}?studentId=${student.id}`);
  await app.getText('people').first().click();
  await app.getButton(app.t('reviews.annotation.end.later')).click();
  await app.getField(app.t('reviews.annotation.comment')).fill('Say who holds this view.');
  await app.getField(app.t('reviews.annotation.suggestion')).fill('parents argue');
  await captureScreen(page, 'review-annotation');

  await app.getButton(app.t('reviews.annotation.save')).click();
  await chooseBands(app, 'W', [6, 6, 5, 7]);
  await page.getByRole('checkbox', { name: 'Lexical Resource' }).click();
  await expect(app.getText(app.t('reviews.draft.savedOnServer'))).toBeVisible();
  await captureScreen(page, 'review-essay', { isFullLength: true });

  await app.getButton(app.t('reviews.reusable.title')).click();
  const closeButton = page.getByRole('dialog').getByRole('button', { name: app.t('common.close') });
  await expect(closeButton).toBeInViewport();
  await captureScreen(page, 'review-reusable-comments');
  await closeButton.click();

  await app.getButton(app.t('reviews.send.bandAndNext', { band: '6.0' })).click();
  await app.getButton(app.t('reviews.annotation.addAt', { time: '0:00' })).click();
  await app.getField(app.t('reviews.annotation.comment')).fill('Stress the second syllable.');
  await app.getButton(app.t('reviews.annotation.save')).click();
  await expect(app.getButton(app.t('reviews.send.allBands'))).toBeVisible();
  await captureScreen(page, 'review-recording', { isFullLength: true });

  await chooseBands(app, 'S', [6, 6, 6, 7]);
  await app.getButton(app.t('reviews.send.band', { band: '6.0' })).click();
  await expect(app.getText(app.t('reviews.finished', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'review-finished');
});
