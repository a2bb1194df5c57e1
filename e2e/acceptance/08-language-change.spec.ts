import { expect, runScenario, test } from '../support/fixtures';

test('another language translates the report, and criteria stay English', async ({ app, page }) => {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/complete_diagnostic_with_weak_vocabulary', { user_id: student.id });
  await app.signIn(student);

  await app.getButton('Menu').click();
  await app.getButton('Language').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await app.getButton('Atrás').click();
  await app.getButton('Progreso').click();
  await app.getButton('Leer el último informe').click();

  await expect(app.getText('Lo que te frena')).toBeVisible();
  await expect(app.getButton('Lexical Resource Escritura · 5.5, a 1.5 del objetivo')).toBeVisible();
  await expect(app.getText(/^Para llegar a la banda 6\.0, /)).toBeVisible();
});
