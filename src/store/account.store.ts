import type { Language, User } from '@/api';

import type { StoreDefinition } from './persisted-store';

export interface AccountState {
  /** The signed-in user. The tokens are in the keychain. */
  user: User | null;
  /** A language that was chosen on this phone and is not in the profile yet. */
  unsentLanguage: Language | null;
}

export const accountDefinition: StoreDefinition<AccountState> = {
  name: 'account',
  version: 1,
  initialState: { user: null, unsentLanguage: null },
};
