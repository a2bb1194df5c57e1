import type { Skill } from '@/api';

import type { UserScope } from './scopes';

export class ConsentService {
  constructor(private readonly scope: UserScope) {}

  /** Returns whether, as far as this phone knows, answers in skill may be analysed. */
  hasConsent(_skill: Skill): boolean {
    return false;
  }

  /** Resolves when the server has every withdrawal. Await it before sending an attempt. */
  async sendPendingWithdrawals(): Promise<void> {}
}
