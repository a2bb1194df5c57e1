import { screen } from '@testing-library/react-native';

import { buildHome } from '@test/factories/reports';
import { FakePhone } from '@test/fake-phone';
import { pressButton } from '@test/interactions';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => {});

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  phone.api.setResponse('GET /home', buildHome({ nextAction: null }));
  await phone.signIn();
  await phone.openApp();
});

test('a render error shows the recovery screen', async () => {
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
});

test('restarting drops the cached response that caused the error', async () => {
  await screen.findByText('Something went wrong');
  phone.api.setResponse('GET /home', buildHome());

  await pressButton('Restart Bandstep');

  expect(await screen.findByText('Cycle 1 · Practising')).toBeOnTheScreen();
});
