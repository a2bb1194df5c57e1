import { createStore } from 'zustand';

import { type Credentials, signIn, type User } from '@/api';
import type { Tokens } from '@/lib/adapters/token-storage';
import { accountDefinition } from '@/store/account.store';

import { createUserServices, type UserServices } from './create-user-services';
import type { DeviceScope } from './scopes';
import { type SessionEndReason, TokenService } from './token.service';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; endReason: SessionEndReason | null }
  | { status: 'signedIn'; userServices: UserServices };

/** Starts and ends sessions. Each has its own services, which stop when its signal is aborted. */
export class SessionService {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  private session: { tokens: TokenService; controller: AbortController } | null = null;

  constructor(private readonly device: DeviceScope) {}

  getTokenService(): TokenService | undefined {
    return this.session?.tokens;
  }

  /** Resumes the saved session without a request, so that the app opens offline. */
  async restoreSession(): Promise<void> {
    const { account, preferences, tokenStorage } = this.device;
    const [tokens] = await Promise.all([
      // Android's keystore can fail to decrypt on every launch. Signing in replaces the tokens.
      tokenStorage.readTokens().catch(() => null),
      account.loadState(),
      preferences.loadState(),
    ]);
    const { user } = account.getState();
    // The iOS keychain survives a reinstall, so tokens without a saved user are deleted.
    await (user && tokens ? this.startSession(user, tokens) : this.endSession(null));
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { account, preferences, tokenStorage } = this.device;
    const body = { ...credentials, uiLanguage: preferences.getState().language };
    const { user, ...tokens } = (await signIn({ body })).data;

    await tokenStorage.writeTokens(tokens);
    await account.saveState({ user });
    preferences.setState({ language: user.uiLanguage, lastSchoolCode: user.school.code });
    await this.startSession(user, tokens);
  }

  async signOut(): Promise<void> {
    // Signing out works offline, so it does not wait for the server.
    void this.session?.tokens.revokeTokens();
    await this.endSession(null);
  }

  private async startSession(user: User, savedTokens: Tokens): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const tokens = new TokenService(savedTokens, this.device.tokenStorage, signal, (reason) => {
      this.endSession(reason).catch(console.warn);
    });
    this.session = { tokens, controller };

    const userServices = await createUserServices(this.device, user, tokens, signal);
    if (!signal.aborted) this.store.setState({ status: 'signedIn', userServices }, true);
  }

  private async endSession(endReason: SessionEndReason | null): Promise<void> {
    this.session?.controller.abort();
    this.session = null;
    this.store.setState({ status: 'signedOut', endReason }, true);
    await Promise.all([
      this.device.tokenStorage.deleteTokens(),
      this.device.account.saveState(accountDefinition.initialState),
    ]);
  }
}
