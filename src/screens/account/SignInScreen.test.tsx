import { fireEvent, screen } from '@testing-library/react-native';

import { buildStudent } from '@test/factories/users';
import { FakePhone } from '@test/fake-phone';

async function openSignIn(phone: FakePhone) {
  await phone.openApp();
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

function submitCredentials({ schoolCode, username, password }) {
  fireEvent.changeText(screen.getByLabelText('School code'), schoolCode);
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('the language picked on first run translates Sign-in', async () => {
  await new FakePhone().openApp();

  fireEvent.press(screen.getByRole('radio', { name: /Español/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Continuar' }));

  expect(screen.getByText('Las cuentas las crea tu escuela.')).toBeOnTheScreen();
});

test("signing in applies the profile's language", async () => {
  const phone = new FakePhone(buildStudent({ uiLanguage: 'es' }));
  await openSignIn(phone);

  submitCredentials(phone.api.credentials);

  expect(await screen.findByLabelText('Inicio')).toBeOnTheScreen();
});

test('a wrong password shows the credentials message', async () => {
  const phone = new FakePhone();
  await openSignIn(phone);

  submitCredentials({ ...phone.api.credentials, password: 'wrong' });

  expect(await screen.findByText('Check the credentials from your school.')).toBeOnTheScreen();
});

test('an unreachable server shows a retry message', async () => {
  const phone = new FakePhone();
  phone.api.isReachable = false;
  await openSignIn(phone);

  submitCredentials(phone.api.credentials);

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

test('an empty field shows its error and sends no request', async () => {
  const phone = new FakePhone();
  await openSignIn(phone);

  submitCredentials({ ...phone.api.credentials, username: ' ' });

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(phone.api.getRequests()).toEqual([]);
});

test.each([
  ['an expired session', (api) => api.revokeSessions(), 'Your session has expired. Sign in again.'],
  [
    'a disabled account',
    (api) => (api.isAccountDisabled = true),
    'Your account is disabled. Contact your school.',
  ],
])('%s returns to Sign-in with its message', async (_description, endSession, expectedMessage) => {
  const phone = new FakePhone();
  await phone.signIn();
  await phone.killApp();
  endSession(phone.api);

  await phone.openApp();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
