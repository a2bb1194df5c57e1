import { focusManager } from '@tanstack/react-query';

import { getHomeOptions } from '@/api';
import { buildTask } from '@test/factories/classroom';
import { buildHome } from '@test/factories/reports';
import { advanceTime, FakePhone } from '@test/fake-phone';

async function cacheTasks(phone: FakePhone, tasks) {
  phone.userServices.queryClient.setQueryData(getHomeOptions().queryKey, buildHome({ tasks }));
  await advanceTime(0);
}

async function enableTaskReminders(promptResult = 'granted') {
  const phone = new FakePhone();
  phone.notificationScheduler.promptResult = promptResult;
  await phone.signIn();
  await cacheTasks(phone, [buildTask()]);
  await phone.userServices.reminders.setEnabledKinds({ task: true });
  return { phone, scheduler: phone.notificationScheduler };
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T03:00:00Z')));

test("a task's reminder quotes its title unchanged", async () => {
  const { phone, scheduler } = await enableTaskReminders();

  await cacheTasks(phone, [buildTask({ title: '$& and %{title}' })]);

  expect(scheduler.notifications).toMatchObject([
    { title: 'A school task is due soon', body: 'There is still time for “$& and %{title}”.' },
  ]);
});

test('finishing a task cancels its reminder', async () => {
  const { phone, scheduler } = await enableTaskReminders();

  await cacheTasks(phone, []);

  expect(scheduler.notifications).toEqual([]);
});

test('changing the language translates the reminders', async () => {
  const { phone, scheduler } = await enableTaskReminders();

  phone.userServices.profile.changeLanguage('es');
  await advanceTime(0);

  expect(scheduler.notifications).toMatchObject([{ title: 'Una tarea vence pronto' }]);
});

test('an unchanged plan is not scheduled again', async () => {
  const { phone, scheduler } = await enableTaskReminders();
  const scheduleSpy = jest.spyOn(scheduler, 'scheduleNotifications');

  await cacheTasks(phone, [buildTask({ minutes: 20 })]);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a permission granted in the settings takes effect on returning to the app', async () => {
  const { scheduler } = await enableTaskReminders('denied');
  focusManager.setFocused(false);
  await advanceTime(0);
  expect(scheduler.notifications).toEqual([]);

  scheduler.permission = 'granted';
  focusManager.setFocused(true);
  await advanceTime(0);

  expect(scheduler.notifications).toHaveLength(1);
});

test('signing out cancels the reminders, even with a change pending', async () => {
  const { phone, scheduler } = await enableTaskReminders();

  void phone.userServices.reminders.setEnabledKinds({ daily: true });
  await phone.services.session.signOut();
  await advanceTime(0);

  expect(scheduler.notifications).toEqual([]);
});
