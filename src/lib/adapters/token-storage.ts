import * as SecureStore from 'expo-secure-store';

import type { SessionTokens } from '@/api';

export type Tokens = Pick<SessionTokens, 'accessToken' | 'refreshToken'>;

export interface TokenStorage {
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

const KEYCHAIN_KEY = 'bandstep.tokens';

// A refresh can finish while the screen is locked, and a backup must not copy the tokens.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(KEYCHAIN_KEY, KEYCHAIN_OPTIONS);
    return json === null ? null : JSON.parse(json);
  },

  writeTokens: (tokens) =>
    SecureStore.setItemAsync(KEYCHAIN_KEY, JSON.stringify(tokens), KEYCHAIN_OPTIONS),

  deleteTokens: () => SecureStore.deleteItemAsync(KEYCHAIN_KEY, KEYCHAIN_OPTIONS),
};
