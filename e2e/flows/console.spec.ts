import { test } from '../support/console-driver';
import { expect, runScenario } from '../support/fixtures';

test('a student from a 300-row roster signs in with their slip and sees their course and mentor', async ({
  admin,
  app,
}) => {
  await admin.signIn(await runScenario('console/create_school'));
  await admin.uploadRoster(await runScenario('console/build_roster', { row_count: 300 }));
  await admin.getButton('Import 300 accounts').click();
  await admin.getButton('Open 300 slips').click();
  await admin.waitForHeading('Sign-in slips');

  await admin.page.evaluate(() =>
    addEventListener('beforeprint', () => document.body.setAttribute('data-printed', '')),
  );
  await admin.getButton('Print').click();
  await expect(admin.page.locator('body')).toHaveAttribute('data-printed');
  await admin.page.emulateMedia({ media: 'print' });
  const slips = admin.page.getByRole('article');
  await expect(slips).toHaveCount(300);
  await expect(admin.page.getByRole('navigation')).toBeHidden();
  const slipValues = slips.filter({ hasText: '00201' }).locator('dd');
  const [schoolCode, username, password] = await slipValues.allInnerTexts();
  await admin.page.emulateMedia({ media: 'screen' });

  await admin.openArea('Courses');
  await admin.getLink('Academic Writing').click();
  await admin.getField('Evening').check();
  await admin.getButton('Save classes').click();
  await expect(admin.page.getByRole('status')).toHaveText('The course’s classes are saved.');

  await app.signIn({ id: '', schoolCode, username, password });
  await app.getTab('Learning').click();
  await expect(app.getText('Academic Writing')).toBeVisible();
  await app.getTab('Chat').click();
  await expect(app.getText('Emma Walsh')).toBeVisible();
});

test('selecting all pages pairs students beyond the first page', async ({ admin }) => {
  const credentials = await runScenario('console/create_school');
  await runScenario('console/fill_school', { school_code: credentials.schoolCode });
  await admin.signIn(credentials);
  await admin.openArea('Pairings');

  await admin.getField('Select everyone on this page').check();
  await admin.getField('Select all 26 accounts').check();
  await admin.getField('New mentor').selectOption('Tom Becker (tom.becker)');
  await admin.getButton('Pair').click();

  await expect(admin.page.getByRole('status')).toHaveText('Paired 26 students with Tom Becker.');
});
