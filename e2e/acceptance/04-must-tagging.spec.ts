import { expect, runScenario, test } from '../support/fixtures';

test('with a target of 7.0, the report tags Lexical Resource at 5.5 "must"', async ({ app }) => {
  const { student } = await runScenario('accounts/create_pair');
  const { assessmentId } = await runScenario('learning/complete_diagnostic_with_weak_vocabulary', {
    user_id: student.id,
  });

  await app.signIn(student, `/reports/${assessmentId}`);

  await expect(app.getText('Target 7.0')).toBeVisible();
  await expect(app.getButton(/must$/)).toHaveAccessibleName(
    'Lexical Resource Writing · 5.5, 1.5 below target must',
  );
});
