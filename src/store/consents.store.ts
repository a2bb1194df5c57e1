import type { Consent, ConsentKind } from '@/api';

import type { StoreDefinition } from './persisted-store';

export interface ConsentsState {
  /** The server's last response with the unsent withdrawals applied. Empty until the first. */
  consents: Consent[];
  unsentWithdrawalKinds: ConsentKind[];
}

export const consentsDefinition: StoreDefinition<ConsentsState> = {
  name: 'consents',
  version: 1,
  initialState: { consents: [], unsentWithdrawalKinds: [] },
};
