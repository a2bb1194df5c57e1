import { chooseBands } from '../support/feedback';
import { expect, runScenario, test } from '../support/fixtures';
import { writeEssay } from '../support/player';

test("a review appears on the student's open screen, and leads to a rewrite", async ({
  app: studentApp,
  secondApp: mentorApp,
}) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await mentorApp.signIn(mentor);
  await studentApp.signIn(student, '/drills/writing-state-a-clear-opinion');
  await studentApp.getButton('Not now').click();
  await writeEssay(studentApp, 'Teaching pupils about money is a good thing.');
  await studentApp.getButton('Submit').click();
  await studentApp.getButton('Ask for a mentor’s review').click();
  await expect(studentApp.getText(/^The review will appear here/)).toBeVisible();

  await mentorApp.page.goto('/reviews');
  await mentorApp.getButton('Start reviewing').click();
  await mentorApp.getText('good').click();
  await mentorApp.getButton('End one word later').click();
  await mentorApp.getField('Better wording (optional)').fill('sensible policy');
  await mentorApp.getButton('Save note').click();
  await chooseBands(mentorApp, 'W', [6, 6, 5, 6]);
  await mentorApp.getButton('Send band 5.5').click();

  await expect(mentorApp.getText('You sent 1 review. Nothing else is waiting here.')).toBeVisible();
  await expect(studentApp.getText('Mentor rated')).toBeVisible();
  await studentApp.page.getByRole('link', { name: 'good thing' }).click();
  await expect(studentApp.getText('sensible policy')).toBeVisible();

  await studentApp.getButton('Rewrite and compare').click();
  await writeEssay(studentApp, 'Teaching all pupils about money is a sensible policy.');
  await studentApp.getButton('Submit').click();

  await expect(studentApp.getField('Words: before 8, now 9')).toBeVisible();
});
