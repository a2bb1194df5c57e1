import AsyncStorage from '@react-native-async-storage/async-storage';

import { getProfile, getProfileOptions } from '@/api';
import { buildStudent } from '@test/factories/users';
import { createApiError, createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';

const CACHE_WRITE_DELAY_MS = 2_000;

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  await phone.signIn();
});

function getSessionState() {
  return phone.services.session.store.getState();
}

async function cacheProfile() {
  await phone.userServices.queryClient.fetchQuery(getProfileOptions());
  await advanceTime(CACHE_WRITE_DELAY_MS);
}

function getCachedProfile() {
  return phone.userServices.queryClient.getQueryData(getProfileOptions().queryKey);
}

test('concurrent 401s cause one refresh', async () => {
  phone.api.expireAccessTokens();

  await Promise.all([getProfile(), getProfile(), getProfile()]);

  expect(phone.api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a file transfer refreshes an expired token', async () => {
  phone.api.setResponse('GET /audio/a.m4a', 'sound');
  phone.api.expireAccessTokens();

  await phone.userServices.files.downloadFile('/audio/a.m4a', 'a.m4a');

  expect(await phone.userServices.files.hasFile('a.m4a')).toBe(true);
});

test.each([
  ['a network failure', createNetworkError()],
  ['a 503', createApiError(503, 'server_error')],
])('%s during a refresh keeps the user signed in', async (_description, error) => {
  phone.api.expireAccessTokens();
  phone.api.setResponse('POST /auth/refresh', () => Promise.reject(error));

  await expect(getProfile()).rejects.toBe(error);

  expect(getSessionState().status).toBe('signedIn');
});

test('a saved session is restored without the server', async () => {
  await phone.killApp();
  await phone.setOnline(false);

  await phone.startServices();

  expect(getSessionState().status).toBe('signedIn');
});

test('a reinstall deletes the tokens left in the keychain', async () => {
  await phone.killApp();
  await AsyncStorage.clear();

  await phone.startServices();

  expect(phone.keychainTokens).toBeNull();
});

test('signing out revokes the session on the server', async () => {
  await phone.services.session.signOut();
  await advanceTime(0);

  expect(phone.api.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('signing out offline deletes the tokens', async () => {
  await phone.setOnline(false);

  await phone.services.session.signOut();

  expect(phone.keychainTokens).toBeNull();
});

test('cached responses survive a restart', async () => {
  await cacheProfile();
  await phone.killApp();

  await phone.startServices();

  expect(getCachedProfile()).toEqual(buildStudent());
});

test('a response above the size limit is left out of the saved cache', async () => {
  await cacheProfile();
  phone.userServices.queryClient.setQueryData(['large'], 'x'.repeat(700_000));
  await advanceTime(CACHE_WRITE_DELAY_MS);

  await phone.killApp();
  await phone.startServices();

  expect(phone.userServices.queryClient.getQueryState(['large'])).toBeUndefined();
  expect(getCachedProfile()).toEqual(phone.api.user);
});

test('unreadable tokens sign the user out', async () => {
  jest
    .spyOn(phone.services.tokenStorage, 'readTokens')
    .mockRejectedValue(new Error('Could not decrypt.'));

  await phone.services.session.restoreSession();

  expect(getSessionState()).toEqual({ status: 'signedOut', endReason: null });
});

test('signing out deletes cached responses', async () => {
  await cacheProfile();

  await phone.services.session.signOut();
  await phone.signIn();

  expect(getCachedProfile()).toBeUndefined();
});

test('a language chosen offline reaches the profile on reconnect', async () => {
  await phone.setOnline(false);
  phone.userServices.profile.changeLanguage('ko');

  await phone.setOnline(true);

  expect(phone.api.user.uiLanguage).toBe('ko');
});
