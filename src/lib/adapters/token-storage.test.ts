import * as SecureStore from 'expo-secure-store';

import { expoTokenStorage } from './token-storage';

jest.mock('expo-secure-store');

const library = jest.mocked(SecureStore);
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => {
  const keychain = new Map();
  library.setItemAsync.mockImplementation((key, value) => keychain.set(key, value));
  library.getItemAsync.mockImplementation((key) => keychain.get(key) ?? null);
  library.deleteItemAsync.mockImplementation((key) => keychain.delete(key));
});

test('written tokens are read back', async () => {
  await expoTokenStorage.writeTokens(TOKENS);

  expect(await expoTokenStorage.readTokens()).toEqual(TOKENS);
});

test('deleted tokens are read as null', async () => {
  await expoTokenStorage.writeTokens(TOKENS);

  await expoTokenStorage.deleteTokens();

  expect(await expoTokenStorage.readTokens()).toBeNull();
});

test('the keychain item is readable while the screen is locked and stays out of backups', async () => {
  await expoTokenStorage.writeTokens(TOKENS);

  expect(library.setItemAsync).toHaveBeenCalledWith('bandstep.tokens', expect.any(String), {
    keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
