import { act, fireEvent, screen } from '@testing-library/react-native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Keyboard, Linking } from 'react-native';

import { FakePhone } from '@test/fake-phone';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.spyOn(Appearance, 'setColorScheme');
jest.spyOn(Keyboard, 'dismiss');

beforeEach(async () => {
  const phone = new FakePhone();
  await phone.signIn();
  await phone.openApp('menu');
  fireEvent.press(await screen.findByText('Appearance'));
});

test('the dark appearance applies to system controls', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('the dark appearance applies to the root view', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('#0C0E0D');
});

test('opening a sheet dismisses the keyboard', () => {
  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

test('a sheet closes when a deep link opens another screen', async () => {
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => handleLink({ url: 'bandstep://menu/about' }));

  expect(screen.queryByText('Dark', { includeHiddenElements: true })).toBeNull();
});
