import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMentor, buildStudent } from '@test/factories/users';
import { FakePhone } from '@test/fake-phone';
import { pressText } from '@test/interactions';

async function openNotifications({ user = buildStudent(), permission = 'undetermined' } = {}) {
  const phone = new FakePhone(user);
  phone.notificationScheduler.permission = permission;
  await phone.signIn();
  await phone.openApp('menu/notifications');
  return phone;
}

test('opening the screen does not ask for the permission', async () => {
  const phone = await openNotifications();

  expect(screen.getByText('Turn on reminders')).toBeOnTheScreen();
  expect(phone.notificationScheduler.permission).toBe('undetermined');
});

test('turning a reminder on asks for the permission', async () => {
  const phone = await openNotifications();

  await pressText('Task due');

  expect(phone.notificationScheduler.permission).toBe('granted');
  expect(screen.getByRole('switch', { name: /Task due/ })).toBeChecked();
});

test("a denied permission offers the phone's settings", async () => {
  await openNotifications({ permission: 'denied' });

  await pressText('Open settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the daily reminder follows the picked time', async () => {
  const phone = await openNotifications();
  await pressText('Daily practice');
  await pressText('Practice time');

  fireEvent.press(within(screen.getByLabelText('Hour')).getByText('07'));
  fireEvent.press(within(screen.getByLabelText('Minutes')).getByText('20'));
  await pressText('Save');

  expect(phone.notificationScheduler.notifications).toMatchObject([
    { trigger: { hour: 7, minute: 20 } },
  ]);
});

test('turning a reminder off cancels it', async () => {
  const phone = await openNotifications();
  await pressText('Daily practice');

  await pressText('Daily practice');

  expect(phone.notificationScheduler.notifications).toEqual([]);
});

test("a mentor's only switch turns the digest off in the profile", async () => {
  const phone = await openNotifications({ user: buildMentor({ email: 'emma@example.com' }) });

  await pressText('Daily digest');

  expect(phone.api.user.isMailEnabled).toBe(false);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a failed change of the mail switch shows an error and reverts', async () => {
  const phone = await openNotifications({ user: buildStudent({ email: 'linh@example.com' }) });
  phone.api.isReachable = false;

  await pressText('Reviews and remeasures');

  expect(await screen.findByText(/cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Reviews and remeasures/ })).toBeChecked();
});

test('a user with no address has no mail switch', async () => {
  await openNotifications({ user: buildMentor({ email: null }) });

  expect(screen.getByText(/has no email address/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
