import type { AppDriver } from '../support/app-driver';
import { expect, runScenario, test } from '../support/fixtures';

async function sendText(app: AppDriver, text: string) {
  await app.getField('Message').fill(text);
  await app.getButton('Send').click();
}

test('messages written offline arrive in order and are then read', async ({ app, secondApp }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await secondApp.signIn(mentor, '/chat');
  await app.signIn(student, `/chat/with/${mentor.id}`);
  await expect(app.getText('Say hello')).toBeVisible();

  await app.setOnline(false);
  await sendText(app, 'Part 1');
  await sendText(app, 'Part 2');
  await expect(app.getText('Offline, messages will send when connected.')).toBeVisible();
  await app.setOnline(true);

  await expect(secondApp.getTab('Chat, 2 unread')).toBeVisible();
  await secondApp.getButton('Linh Tran, 2 unread messages').click();
  await expect(secondApp.getText(/^Part \d$/)).toHaveText(['Part 2', 'Part 1']);
  await expect(app.getText(/· Read$/)).toBeVisible();
});

test("a mentor opens the report that a student's message links", async ({ app, page }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  const { channelId } = await runScenario('chat/create_conversation', { user_id: student.id });
  await app.signIn(mentor, `/chat/${channelId}`);

  await app.getButton('Remeasure report').click();

  await expect(page).toHaveURL(/\/reports\//);
  await expect(app.getText('Lexical Resource').first()).toBeVisible();
});

test('scrolling back loads the whole history', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  const { channelId } = await runScenario('chat/send_numbered_messages', {
    user_id: student.id,
    message_count: 75,
  });
  await app.signIn(student, `/chat/${channelId}`);
  await app.getText('Message 70').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1_500);
    await expect(app.getText('Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 30_000 });

  await app.getButton('Go to the latest message').click();
  await expect(app.getText('Message 75')).toBeInViewport();
});

test('sending after the account is disabled returns to Sign-in', async ({ app }) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await app.signIn(student, `/chat/with/${mentor.id}`);
  await sendText(app, 'Before');
  await expect(app.getText(/· Sent$/)).toBeVisible();

  await runScenario('accounts/disable_user', { user_id: student.id });
  await sendText(app, 'After');

  await expect(app.getText('Your account is disabled. Contact your school.')).toBeVisible();
});
