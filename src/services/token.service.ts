import { CanceledError } from 'axios';

import { refreshSession, signOut } from '@/api';
import type { Tokens, TokenStorage } from '@/lib/adapters/token-storage';
import { buildBearerHeader, type RequestAuthorizer } from '@/lib/http-client';
import { getErrorCode } from '@/lib/request-error';

export type SessionEndReason = 'session_expired' | 'account_disabled';

/** The tokens of one session. HTTP requests, file transfers and the socket all refresh here. */
export class TokenService implements RequestAuthorizer {
  private pendingRefresh: Promise<void> | null = null;
  private readonly expiryListeners = new Set<() => Promise<void>>();

  constructor(
    private tokens: Tokens,
    private readonly storage: TokenStorage,
    private readonly signal: AbortSignal,
    private readonly onSessionEnd: (reason: SessionEndReason) => void,
  ) {}

  getAccessToken(): string {
    return this.tokens.accessToken;
  }

  /**
   * Calls sendRequest, and once more with a new token if the first has expired. When the session
   * has ended it rejects with CanceledError, which has no status, so queues keep their work.
   */
  runAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result> {
    return this.runInSession(async () => {
      const accessToken = this.getAccessToken();
      try {
        return await sendRequest(accessToken);
      } catch (error) {
        if (getErrorCode(error) !== 'session_expired') throw error;
        await this.refreshAccessToken(accessToken);
        return sendRequest(this.getAccessToken());
      }
    });
  }

  /** Replaces rejectedToken, unless that has happened. Concurrent callers share one request. */
  private async refreshAccessToken(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.getAccessToken()) return;
    this.pendingRefresh ??= this.runInSession(() => this.fetchTokens()).finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  /** When the server ends the session, awaits listener before closing it. Returns an unsubscriber. */
  subscribeToExpiry(listener: () => Promise<void>): () => void {
    this.expiryListeners.add(listener);
    return () => void this.expiryListeners.delete(listener);
  }

  async revokeTokens(): Promise<void> {
    await signOut({ headers: buildBearerHeader(this.tokens.refreshToken), throwOnError: false });
  }

  private async fetchTokens(): Promise<void> {
    const { data } = await refreshSession({
      headers: buildBearerHeader(this.tokens.refreshToken),
      signal: this.signal,
    });
    this.tokens = { accessToken: data.accessToken, refreshToken: data.refreshToken };
    await this.storage.writeTokens(this.tokens);
  }

  private async runInSession<Result>(action: () => Promise<Result>): Promise<Result> {
    this.assertSessionActive();
    try {
      const result = await action();
      // A file transfer can outlive its session, and its caller would overwrite the next one's stores.
      this.assertSessionActive();
      return result;
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'session_expired' && code !== 'account_disabled') throw error;
      for (const listener of this.expiryListeners) await listener();
      if (!this.signal.aborted) this.onSessionEnd(code);
      throw new CanceledError(`The session has ended: ${code}.`);
    }
  }

  private assertSessionActive(): void {
    if (this.signal.aborted) throw new CanceledError('The session has ended.');
  }
}
