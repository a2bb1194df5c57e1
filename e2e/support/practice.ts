import type { AppDriver } from './app-driver';
import { runScenario } from './fixtures';
import { answerKeyedItems } from './player';

/** Returns a diagnosed student whose mission for skill has remainingCount drills left. */
export async function createStudentWithMission(skill: string, remainingCount: number) {
  const { student } = await runScenario('accounts/create_pair');
  await runScenario('learning/complete_assessment', { user_id: student.id });
  const mission = await runScenario('practice/advance_mission', {
    user_id: student.id,
    skill,
    remaining_count: remainingCount,
  });
  return { student, mission };
}

export async function submitKeyedDrill(app: AppDriver) {
  await answerKeyedItems(app);
  await app.page.getByRole('button', { name: app.t('drills.submit'), exact: true }).click();
}
