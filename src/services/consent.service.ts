import { type Consent, type ConsentKind, listConsents, type Skill, updateConsent } from '@/api';
import { CONSENT_TEXT_VERSION, findSkillConsent } from '@/domain/consents';

import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

/** Keeps a student's consents on the phone. A withdrawal works offline; a grant does not. */
export class ConsentService {
  private readonly withdrawalLoop: RetryLoop;

  constructor(private readonly scope: UserScope) {
    this.withdrawalLoop = new RetryLoop(() => this.sendWithdrawals(), scope.signal);
    if (scope.role === 'student') {
      new RetryLoop(async () => void (await this.refreshConsents()), scope.signal);
    }
  }

  private get store() {
    return this.scope.stores.consents;
  }

  /** Returns whether, as far as this phone knows, answers in skill may be analysed. */
  hasConsent(skill: Skill): boolean {
    return findSkillConsent(this.store.getState().consents, skill)?.granted ?? false;
  }

  /** Stores the server's consents, unless a change on this phone is newer than the response. */
  async refreshConsents(): Promise<Consent[]> {
    const stateAtRequest = this.store.getState();
    const { data } = await listConsents({ signal: this.scope.signal });
    const state = this.store.getState();
    if (state === stateAtRequest && state.unsentWithdrawalKinds.length === 0) {
      await this.store.saveState({ consents: data });
    }
    return this.store.getState().consents;
  }

  async grantConsent(kind: ConsentKind): Promise<void> {
    // An earlier withdrawal that arrived after the grant would end it.
    await this.sendPendingWithdrawals();
    const { data } = await updateConsent({
      path: { kind },
      body: { granted: true, textVersion: CONSENT_TEXT_VERSION },
      signal: this.scope.signal,
    });
    await this.saveConsent(data, { isSent: true });
  }

  /** Takes effect on this phone at once. The server follows when it is reachable. */
  async withdrawConsent(consent: Consent): Promise<void> {
    const withdrawal = {
      ...consent,
      granted: false,
      textVersion: consent.currentTextVersion,
      changedAt: new Date().toISOString(),
    };
    const write = this.saveConsent(withdrawal, { isSent: false });
    // A failed request is not the caller's error: the loop retries it.
    await Promise.all([write, Promise.allSettled([this.withdrawalLoop.runNow()])]);
  }

  /** Resolves when the server has every withdrawal. Await it before sending an attempt. */
  async sendPendingWithdrawals(): Promise<void> {
    if (this.store.getState().unsentWithdrawalKinds.length > 0) await this.withdrawalLoop.runNow();
  }

  private async sendWithdrawals(): Promise<void> {
    for (const kind of this.store.getState().unsentWithdrawalKinds) {
      const { data } = await updateConsent({
        path: { kind },
        body: { granted: false },
        signal: this.scope.signal,
      });
      await this.saveConsent(data, { isSent: true });
    }
  }

  private saveConsent(consent: Consent, { isSent }: { isSent: boolean }): Promise<void> {
    return this.store.saveState(({ consents, unsentWithdrawalKinds }) => {
      const otherKinds = unsentWithdrawalKinds.filter((kind) => kind !== consent.kind);
      return {
        consents: consents.map((stored) => (stored.kind === consent.kind ? consent : stored)),
        unsentWithdrawalKinds: isSent ? otherKinds : [...otherKinds, consent.kind],
      };
    });
  }
}
