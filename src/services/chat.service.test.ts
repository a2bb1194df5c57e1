import { selectHasUnsentMessages } from '@/store/outbox.store';
import { buildRefusal, FakeChatServer } from '@test/fake-chat-server';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { getFakeSocketServer } from '@test/fake-socket';

let phone: FakePhone;
let server: FakeChatServer;

beforeEach(async () => {
  phone = new FakePhone();
  server = new FakeChatServer(phone.api);
  await phone.signIn();
});

async function sendTexts(...texts: string[]) {
  const { chat } = phone.userServices;
  for (const text of texts) {
    chat.updateDraft('channel-1', { text });
    chat.sendDraft('channel-1');
  }
  await advanceTime(0);
}

function getOutbox() {
  return phone.userServices.stores.outbox.getState();
}

function listSentValues(fieldName: string) {
  return getFakeSocketServer()
    .getPayloads('message:send')
    .map((payload) => payload[fieldName]);
}

test('an acknowledged message leaves the outbox', async () => {
  await sendTexts('  Hello\n');

  expect(server.getTexts()).toEqual(['Hello']);
  expect(selectHasUnsentMessages(getOutbox())).toBe(false);
});

test('the outbox survives a restart and resends in order with the same clientIds', async () => {
  await phone.setOnline(false);
  await sendTexts('One', 'Two', 'Three');
  const clientIds = getOutbox().messages.map(({ clientId }) => clientId);

  await phone.killApp();
  await phone.startServices();
  await phone.setOnline(true);

  expect(server.getTexts()).toEqual(['One', 'Two', 'Three']);
  expect(listSentValues('clientId')).toEqual(clientIds);
});

test('a message waits for the acknowledgement of the one before it', async () => {
  server.losesAcknowledgements = true;

  await sendTexts('One', 'Two');

  expect(listSentValues('text')).toEqual(['One']);
  expect(getOutbox().messages).toHaveLength(2);
});

test('a lost acknowledgement causes a resend and no duplicate', async () => {
  server.losesAcknowledgements = true;
  await sendTexts('One', 'Two');

  server.losesAcknowledgements = false;
  await advanceTime(11_000);

  expect(listSentValues('text')).toEqual(['One', 'One', 'Two']);
  expect(server.getTexts()).toEqual(['One', 'Two']);
});

test.each([
  [429, 'rate_limited'],
  [500, 'server_error'],
])('a %i refusal is retried in order', async (status, code) => {
  server.refusals.push(buildRefusal(status, code));

  await sendTexts('One', 'Two');
  await advanceTime(1_000);

  expect(server.getTexts()).toEqual(['One', 'Two']);
});

test('a permanent refusal keeps its message and does not block the next', async () => {
  server.refusals.push(buildRefusal(404, 'not_found'));

  await sendTexts('One', 'Two');

  expect(server.getTexts()).toEqual(['Two']);
  expect(getOutbox().messages).toMatchObject([{ text: 'One', errorCode: 'not_found' }]);
});

test('a message whose session has expired is sent after the next sign-in', async () => {
  await advanceTime(0);
  phone.api.revokeSessions();
  server.refusals.push(buildRefusal(401, 'session_expired'));
  await sendTexts('One');
  expect(phone.services.session.store.getState().status).toBe('signedOut');

  await phone.signIn();
  await advanceTime(0);

  expect(server.getTexts()).toEqual(['One']);
});

test('only the latest read mark made offline is sent', async () => {
  await phone.setOnline(false);
  phone.userServices.chat.markRead({ channelId: 'channel-1', upTo: 1 });
  phone.userServices.chat.markRead({ channelId: 'channel-1', upTo: 2 });

  await phone.setOnline(true);

  expect(getFakeSocketServer().getPayloads('read')).toEqual([{ channelId: 'channel-1', upTo: 2 }]);
});
