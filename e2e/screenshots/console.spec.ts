import { type ConsoleDriver, test } from '../support/console-driver';
import { runScenario } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const AREAS = [
  'Overview',
  'Accounts',
  'Classes',
  'Pairings',
  'Courses',
  'Lessons',
  'Slips',
  'Privacy',
  'Audit log',
];
const FAULTY_ROSTER = `Username,Name,Mentor,Target band,Test date,Phone
ana,Ana López,,6.3,,
ANA,Ana Kim,,6.0,,
wei,Wei Chen,e.walsh,7.0,,
yui,Yui Sato,,7.0,03/04/2027,`;
const LESSON_TEXT = `# Plan before you write
Three minutes of planning saves ten minutes of rewriting.
- Underline what the question asks.
- Choose your position.
Example: I believe that cities should limit cars.
Note: The position is clear from the first line.
Tip: Give each paragraph one idea.`;

test.skip(({ locale }) => locale !== 'en-GB', 'The console is in English only.');

async function capturePage(admin: ConsoleDriver, heading: string, name: string) {
  await admin.waitForHeading(heading);
  const fileName = `console-${name}`.toLowerCase().replaceAll(' ', '-');
  await captureScreen(admin.page, fileName, { isFullLength: true });
}

async function openFilledSchool(admin: ConsoleDriver) {
  const credentials = await runScenario('console/create_school');
  await runScenario('console/fill_school', { school_code: credentials.schoolCode });
  await admin.signIn(credentials);
}

test('a new school imports its roster', async ({ admin }) => {
  const credentials = await runScenario('console/create_school');
  await admin.signIn({ ...credentials, password: 'wrong' });
  await capturePage(admin, 'School console', 'sign-in');
  await admin.signIn(credentials);
  await capturePage(admin, 'Overview', 'overview-empty');
  await admin.openArea('Roster import');
  await capturePage(admin, 'Roster import', 'roster-upload');

  await admin.uploadRoster('Spring intake');
  await capturePage(admin, 'Nothing was changed', 'roster-failed');
  await admin.uploadRoster(FAULTY_ROSTER);
  await capturePage(admin, 'Import preview', 'roster-errors');
  await admin.uploadRoster(await runScenario('console/build_roster', { row_count: 9 }));
  await capturePage(admin, 'Import preview', 'roster-preview');
  await admin.getButton('Import 9 accounts').click();
  await capturePage(admin, '9 slips to print', 'roster-done');
  await admin.getButton('Open 9 slips').click();
  await capturePage(admin, 'Sign-in slips', 'slips-open');
  await admin.page.emulateMedia({ media: 'print' });
  await admin.page.setViewportSize({ width: 703, height: 1032 });
  await captureScreen(admin.page, 'console-slips-printed');
});

test('lists, wide and narrow', async ({ admin }) => {
  await openFilledSchool(admin);
  for (const area of AREAS) {
    await admin.openArea(area);
    await capturePage(admin, area, area);
  }
  await admin.page.setViewportSize({ width: 420, height: 800 });
  for (const area of ['Overview', 'Accounts']) {
    await admin.openArea(area);
    await capturePage(admin, area, `${area}-narrow`);
  }
});

test('accounts, classes and pairings', async ({ admin }) => {
  await openFilledSchool(admin);
  await admin.openArea('Accounts');
  await admin.getLink('New account').click();
  await admin.getField('Username').fill('emma.walsh');
  await admin.getButton('Create account').click();
  await capturePage(admin, 'New account', 'account-errors');

  await admin.openArea('Classes');
  await admin.getLink('Evening').click();
  await capturePage(admin, 'Evening', 'class');
  await admin.getLink('Linh Nguyễn').click();
  await capturePage(admin, 'Linh Nguyễn', 'account');
  await admin.getButton('Disable account').click();
  await capturePage(admin, 'Disable this account?', 'confirmation');
  await admin.getButton('Cancel').click();
  await admin.getLink('Erase student').click();
  await capturePage(admin, 'Erase a student', 'erase');

  await admin.openArea('Pairings');
  await admin.getField('Select Ana Nguyễn').check();
  await captureScreen(admin.page, 'console-selection');
  await admin.getLink('Mentors').click();
  await capturePage(admin, 'Pairings', 'mentors');
  await admin.getLink('Hand over').first().click();
  await capturePage(admin, 'Hand over students', 'handover');
});

test('courses, lessons, progress and errors', async ({ admin }) => {
  const credentials = await runScenario('console/create_school');
  await admin.signIn(credentials);
  await admin.openArea('Lessons');
  await admin.getLink('Write a lesson').click();
  await admin.getField('Title').fill('Planning an essay');
  await admin.getField('Lesson text').fill(LESSON_TEXT);
  await capturePage(admin, 'Write a lesson', 'lesson-form');
  await admin.getButton('Save lesson').click();
  await capturePage(admin, 'Planning an essay', 'lesson');

  await admin.openArea('Courses');
  await admin.getLink('New course').click();
  await admin.getField('Title').fill('Exam week');
  await admin.getButton('Save course').click();
  await admin.getButton('Add: Planning an essay').click();
  await admin.getButton('Add: Reading what is implied').click();
  await capturePage(admin, 'Exam week', 'course');

  const batchId = await runScenario('console/create_unfinished_import', {
    school_code: credentials.schoolCode,
  });
  await admin.page.goto(`/admin/batches/${batchId}`);
  await capturePage(admin, 'Creating passwords', 'roster-progress');
  await admin.getLink('Your password').click();
  await capturePage(admin, 'Your password', 'password');
  await admin.page.goto('/admin/unknown');
  await capturePage(admin, 'Page not found', 'not-found');
});
