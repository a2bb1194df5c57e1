import { expect, runScenario, test } from '../support/fixtures';

test("a student's message appears on the mentor's device within 3 seconds", async ({
  app: studentApp,
  secondApp: mentorApp,
}) => {
  const { student, mentor } = await runScenario('accounts/create_pair');
  await mentorApp.signIn(mentor);
  await mentorApp.getTab('Chat').click();
  await mentorApp.getButton('Linh Tran, No messages yet').click();
  await studentApp.signIn(student);
  await studentApp.getTab('Chat').click();
  await studentApp.getButton('Emma Walsh, No messages yet').click();

  await studentApp.getField('Message').fill('Should I rewrite my traffic essay?');
  await studentApp.getButton('Send').click();

  await expect(mentorApp.getText('Should I rewrite my traffic essay?')).toBeVisible({
    timeout: 3_000,
  });
});
