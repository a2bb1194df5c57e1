import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { createServices, type Services } from '@/services/create-services';
import type { UserServices } from '@/services/create-user-services';

import { buildStudent } from './factories/users';
import { FakeApi } from './fake-api';
import { FakeFileStorage } from './fake-file-storage';
import { FakeNotificationScheduler } from './fake-notification-scheduler';

const runningPhones = new Set<FakePhone>();

afterEach(async () => {
  for (const phone of runningPhones) await phone.killApp();
});

/** The real app and services on fake device adapters, with a fake API. */
export class FakePhone {
  readonly api: FakeApi;
  readonly fileStorage: FakeFileStorage;
  readonly notificationScheduler = new FakeNotificationScheduler();
  keychainTokens = null;
  services: Services;
  private view = null;

  constructor(user = buildStudent()) {
    this.api = new FakeApi(user);
    this.fileStorage = new FakeFileStorage(this.api);
  }

  get userServices(): UserServices {
    return this.services.session.store.getState().userServices;
  }

  /** Builds the services from what is stored, as a launch does, and renders nothing. */
  async startServices() {
    runningPhones.add(this);
    this.services = createServices({
      apiUrl: 'https://api.test',
      httpAdapter: this.api.sendRequest,
      fileStorage: this.fileStorage,
      notificationScheduler: this.notificationScheduler,
      tokenStorage: {
        readTokens: async () => this.keychainTokens,
        writeTokens: async (tokens) => void (this.keychainTokens = tokens),
        deleteTokens: async () => void (this.keychainTokens = null),
      },
    });
    await this.services.session.restoreSession();
  }

  /** Signs api.user in without the form. */
  async signIn() {
    if (!runningPhones.has(this)) await this.startServices();
    await act(async () => {
      this.services.preferences.setState({ hasConfirmedLanguage: true });
      await this.services.session.signIn(this.api.credentials);
    });
  }

  /** Renders the app at a deep link's path. */
  async openApp(path = '') {
    if (!runningPhones.has(this)) await this.startServices();
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`bandstep://${path}`);
    this.view = render(<App services={this.services} />);
    await advanceTime(0);
  }

  /** Stops the app and leaves storage, the keychain and files exactly as they are now. */
  async killApp() {
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const storedFiles = new Map(this.fileStorage.files);
    const { keychainTokens } = this;
    const { isReachable } = this.api;

    // Signing out is what stops the services. Its effects are then undone.
    this.api.isReachable = false;
    this.view?.unmount();
    this.view = null;
    await this.services.session.signOut();
    await jest.advanceTimersByTimeAsync(0);
    runningPhones.delete(this);

    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storedEntries);
    storedFiles.forEach((content, path) => this.fileStorage.files.set(path, content));
    this.keychainTokens = keychainTokens;
    this.api.isReachable = isReachable;
  }

  async setOnline(isOnline: boolean) {
    this.api.isReachable = isOnline;
    act(() => onlineManager.setOnline(isOnline));
    await advanceTime(0);
  }
}

/** Runs the timers and promises that are due within durationMs. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
