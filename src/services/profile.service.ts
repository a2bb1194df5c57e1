import { getProfile, type Language, updateProfile, type User } from '@/api';

import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

/** Keeps the saved user and the UI language in step with the profile on the server. */
export class ProfileService {
  private readonly retryLoop: RetryLoop;

  constructor(private readonly scope: UserScope) {
    this.retryLoop = new RetryLoop(() => this.syncProfile(), scope.signal);
  }

  refreshProfile(): void {
    this.retryLoop.requestRun();
  }

  /** Switches the UI at once. The profile follows when the server is reachable. */
  changeLanguage(language: Language): void {
    this.scope.device.preferences.setState({ language });
    this.scope.device.account.setState({ unsentLanguage: language });
    this.retryLoop.requestRun();
  }

  async setMailEnabled(isMailEnabled: boolean): Promise<void> {
    const { data } = await updateProfile({ body: { isMailEnabled }, signal: this.scope.signal });
    this.saveProfile(data);
  }

  private async syncProfile(): Promise<void> {
    const { device, signal } = this.scope;
    const { unsentLanguage } = device.account.getState();
    const { data } = unsentLanguage
      ? await updateProfile({ body: { uiLanguage: unsentLanguage }, signal })
      : await getProfile({ signal });
    this.saveProfile(data);
  }

  private saveProfile(user: User): void {
    const { account, preferences } = this.scope.device;
    const language = account.getState().unsentLanguage ?? user.uiLanguage;
    account.setState({ user, unsentLanguage: language === user.uiLanguage ? null : language });
    preferences.setState({ language });
  }
}
