import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const QUOTED_TEXT = 'Most new beekeepers take a course before they buy their first hive.';

test("a student's conversation", async ({ app, page, secondApp }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  const { channelId } = await runScenario('chat/create_conversation', { user_id: student.id });
  const fieldLabel = app.t('chat.composer.field');
  await secondApp.signIn(mentor, `/chat/${channelId}`);
  await app.signIn(student, '/chat');
  await expect(app.getButton('Emma Walsh')).toBeVisible();
  await captureScreen(page, 'chat-list-student');

  await app.getButton('Emma Walsh').click();
  await expect(app.getText('I see, thank you!')).toBeVisible();
  await secondApp.getField(fieldLabel).fill('One more thing');
  await expect(app.getText(app.t('chat.thread.typing'))).toBeVisible();
  await captureScreen(page, 'chat-thread');

  await app.getButton(app.t('chat.attach.title')).click();
  const reportButton = app.getButton(app.t('report.titles.diagnostic'));
  await expect(reportButton).toBeInViewport();
  await captureScreen(page, 'chat-attach-report');

  await reportButton.click();
  await app.getField(fieldLabel).fill('Here is my first report too.');
  await captureScreen(page, 'chat-draft-report');

  await app.setOnline(false);
  await app.getButton(app.t('chat.composer.send')).click();
  await expect(app.getText(app.t('chat.statuses.sending'))).toBeVisible();
  await captureScreen(page, 'chat-offline');

  await runScenario('chat/replace_mentor', { user_id: student.id });
  await app.setOnline(true);
  await expect(app.getText(app.t('chat.statuses.failed'))).toBeVisible();
  await expect(app.getField(fieldLabel)).toBeHidden();
  await captureScreen(page, 'chat-read-only');

  await app.getButton(app.t('common.back')).click();
  await expect(app.getButton('Daniel Reid')).toBeVisible();
  await captureScreen(page, 'chat-list-former-mentor');
});

test('a first message with a quoted question', async ({ app, page }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await app.signIn(student, `/chat/with/${mentor.id}?quotedText=${QUOTED_TEXT}`);
  await expect(app.getText(QUOTED_TEXT)).toBeVisible();
  await captureScreen(page, 'chat-empty-with-quote');

  await app.getField(app.t('chat.composer.field')).fill('This is my whole essay. '.repeat(170));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'chat-too-long');
});

test('no mentor', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair', { has_mentor: false });
  await app.signIn(student, '/chat');
  await expect(app.getText(app.t('common.noMentor'))).toBeVisible();
  await captureScreen(page, 'chat-no-mentor');
});

test("a mentor's conversations", async ({ app, page }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await runScenario('chat/create_conversation', { user_id: student.id });
  await runScenario('chat/add_classmates', { user_id: student.id });
  await app.signIn(mentor, '/chat');
  await expect(app.getButton('Jiho Park')).toBeVisible();
  await captureScreen(page, 'chat-list-mentor');

  await app.getButton('Linh Tran').click();
  await expect(app.getText('I see, thank you!')).toBeVisible();
  await captureScreen(page, 'chat-thread-mentor');

  await runScenario('chat/replace_mentor', { user_id: student.id });
  await page.reload();
  await expect(app.getText(app.t('chat.thread.unavailableTitle'))).toBeVisible();
  await captureScreen(page, 'chat-unavailable');
});
