import type { Page } from '@playwright/test';

import { expect, runScenario, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

/** Playwright can grant a permission, but it cannot deny one. */
async function reloadWithDeniedPermission(page: Page) {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  await page.reload();
}

test('notification settings and the banner', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('reports/set_email', { user_id: student.id, email: 'linh.tran@example.com' });
  await app.signIn(student, '/menu/notifications');
  await expect(app.getText(app.t('notifications.invitation.title'))).toBeVisible();
  await captureScreen(page, 'notifications-not-asked', { isFullLength: true });

  await page.context().grantPermissions(['notifications']);
  await app.getButton(app.t('notifications.invitation.accept')).click();
  await page.getByRole('switch', { name: app.t('notifications.settings.daily.title') }).click();
  await app.getButton(app.t('notifications.time.title')).click();
  await page.getByRole('radio', { name: '30' }).click();
  await captureScreen(page, 'notifications-time');
  await app.getButton(app.t('common.save')).click();
  await captureScreen(page, 'notifications');

  await runScenario('chat/send_numbered_messages', { user_id: student.id, message_count: 1 });
  await expect(app.getButton('Message 1')).toBeVisible();
  await captureScreen(page, 'notifications-banner');

  await reloadWithDeniedPermission(page);
  await expect(app.getButton(app.t('common.openSettings'))).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});
