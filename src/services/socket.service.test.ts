import { focusManager } from '@tanstack/react-query';

import { buildRefusal } from '@test/fake-chat-server';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { getFakeSocket, getFakeSocketServer } from '@test/fake-socket';

const READ_MARK = { channelId: 'channel-1', upTo: 1 };

let phone: FakePhone;
let server;

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server = getFakeSocketServer();
  phone = new FakePhone();
  await phone.signIn();
  await advanceTime(0);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

async function disconnectFromServer() {
  getFakeSocket().disconnect();
  await advanceTime(0);
}

function expireAccessToken() {
  const { accessToken } = phone.keychainTokens;
  server.checkHandshake = ({ token }) => (token === accessToken ? 'session_expired' : null);
}

async function reachLongestBackoff() {
  server.isReachable = false;
  await disconnectFromServer();
  await advanceTime(70_000);
  server.isReachable = true;
}

function getSessionState() {
  return phone.services.session.store.getState();
}

test('the handshake carries the access token', () => {
  expect(server.handshakes).toEqual([{ token: phone.keychainTokens.accessToken }]);
});

test('a server-side disconnect is followed by a new connection', async () => {
  await disconnectFromServer();

  expect(getFakeSocket().connected).toBe(true);
});

test('a refused handshake refreshes the token and connects', async () => {
  expireAccessToken();

  await disconnectFromServer();

  expect(phone.api.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(getFakeSocket().connected).toBe(true);
});

test('a refresh that fails on the network is retried without signing out', async () => {
  expireAccessToken();
  phone.api.isReachable = false;
  await disconnectFromServer();

  phone.api.isReachable = true;
  await advanceTime(1_000);

  expect(getFakeSocket().connected).toBe(true);
});

test.each(['session_expired', 'account_disabled'])(
  'a handshake refused as %s ends a session that cannot be refreshed',
  async (code) => {
    server.checkHandshake = () => code;
    phone.api.revokeSessions();

    await disconnectFromServer();

    expect(getSessionState()).toEqual({ status: 'signedOut', endReason: code });
  },
);

test('failed handshakes are retried after 1, 2 and 4 seconds', async () => {
  server.checkHandshake = () => 'server_error';
  await disconnectFromServer();
  server.handshakes.length = 0;

  await advanceTime(6_999);
  expect(server.handshakes).toHaveLength(2);
  await advanceTime(1);
  expect(server.handshakes).toHaveLength(3);
});

test('a handshake with no reply times out and is retried', async () => {
  server.checkHandshake = jest.fn().mockReturnValueOnce(new Promise(() => {}));
  await disconnectFromServer();

  await advanceTime(11_000);

  expect(getFakeSocket().connected).toBe(true);
});

test('the socket connects at once when the network returns', async () => {
  await reachLongestBackoff();

  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(getFakeSocket().connected).toBe(true);
});

test('the socket connects at once when the app returns to the foreground', async () => {
  await reachLongestBackoff();

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await advanceTime(0);

  expect(getFakeSocket().connected).toBe(true);
});

test('an event refused as account_disabled ends the session', async () => {
  server.acknowledgeEvent = () => buildRefusal(403, 'account_disabled');

  await expect(phone.userServices.socket.sendRequest('read', READ_MARK)).rejects.toThrow();

  expect(getSessionState()).toEqual({ status: 'signedOut', endReason: 'account_disabled' });
});

test('signing out closes the socket permanently', async () => {
  await phone.services.session.signOut();
  await advanceTime(60_000);

  expect(getFakeSocket().connected).toBe(false);
});
