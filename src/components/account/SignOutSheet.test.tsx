import { fireEvent, screen } from '@testing-library/react-native';

import { buildConsent } from '@test/factories/consents';
import { FakePhone } from '@test/fake-phone';
import { pressButton } from '@test/interactions';

const WARNING_PATTERN = /^Some of your work has not been sent/;

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  await phone.signIn();
  await phone.setOnline(false);
});

async function openSheet() {
  await phone.openApp('menu');
  await pressButton('Sign out');
}

function sendMessage({ chat }) {
  chat.updateDraft('channel-1', { text: 'Hello' });
  chat.sendDraft('channel-1');
}

test.each([
  ['message', sendMessage],
  ['lesson completion', ({ lessons }) => lessons.finishLesson('lesson-1')],
  ['consent withdrawal', ({ consents }) => consents.withdrawConsent(buildConsent())],
])('an unsent %s shows the warning', async (_name, createUnsentWork) => {
  await createUnsentWork(phone.userServices);

  await openSheet();

  expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
});

test('with no unsent work there is no warning', async () => {
  await openSheet();

  expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
});

test('confirming returns to Sign-in', async () => {
  await openSheet();

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  expect(await screen.findByText('Accounts come from your school.')).toBeOnTheScreen();
});
