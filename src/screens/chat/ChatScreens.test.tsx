import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { getThreadQueryKey } from '@/services/chat-cache';
import { buildChannel, buildMessage } from '@test/factories/chat';
import { buildReportSummary } from '@test/factories/reports';
import { buildMentor } from '@test/factories/users';
import { buildRefusal, FakeChatServer } from '@test/fake-chat-server';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { getFakeSocket, getFakeSocketServer } from '@test/fake-socket';
import { pressElementAndWait } from '@test/interactions';

const OFFLINE_TEXT = 'Offline, messages will send when connected.';

let phone: FakePhone;
let server: FakeChatServer;

beforeEach(() => {
  focusManager.setFocused(true);
  phone = new FakePhone();
  server = new FakeChatServer(phone.api);
});

async function openScreen(path: string) {
  await phone.signIn();
  await phone.openApp(path);
  await advanceTime(100);
}

async function openThread(path = 'chat/channel-1') {
  await openScreen(path);
  await screen.findByRole('heading', { name: 'Emma Walsh' });
  await advanceTime(100);
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendText(text: string) {
  typeText(text);
  await pressElementAndWait('button', 'Send');
}

function receiveMentorEvent(eventName: string, fields = {}) {
  const payload = { channelId: 'channel-1', userId: 'mentor-1', ...fields };
  act(() => getFakeSocket().receiveEvent(eventName, payload));
}

function getCachedThread() {
  return phone.userServices.queryClient.getQueryData(getThreadQueryKey('channel-1'));
}

function buildMenteeChannel(displayName: string, overrides = {}) {
  const partner = { id: displayName, displayName, searchName: '' };
  return buildChannel({ id: displayName, partner, ...overrides });
}

describe('conversation list', () => {
  test('a student without a mentor is told so', async () => {
    phone.api.setResponse('GET /chat/channels', []);

    await openScreen('chat');

    expect(await screen.findByText('Your school has not assigned a mentor')).toBeOnTheScreen();
  });

  test('a new message updates the preview and the tab badge', async () => {
    server.storeMessages(1);
    await openScreen('chat');

    await server.deliverMessage({ text: 'See you at six' });

    expect(await screen.findByText('See you at six')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat, 2 unread')).toBeOnTheScreen();
  });

  test('a message whose event is lost is counted within a minute', async () => {
    await openScreen('chat');

    server.storeMessages(1);
    await advanceTime(60_000);

    expect(screen.getByLabelText('Chat, 1 unread')).toBeOnTheScreen();
  });

  test("a mentor's search ignores accents and lists recent conversations first", async () => {
    phone.api.user = buildMentor();
    phone.api.setResponse('GET /chat/channels', [
      ...['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Nguyen An'].map((name) => buildMenteeChannel(name)),
      buildMenteeChannel('Nguyễn Bảo', { lastMessage: buildMessage() }),
    ]);
    await openScreen('chat');

    fireEvent.changeText(await screen.findByLabelText('Search by name'), 'nguyen');

    const names = screen.getAllByText(/^(Nguy|Ana)/).map((element) => element.props.children);
    expect(names).toEqual(['Nguyễn Bảo', 'Nguyen An']);
  });
});

describe('sending', () => {
  test('a message written offline goes from sending to sent to read', async () => {
    await openThread();
    await phone.setOnline(false);
    await sendText('Hello');
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();

    await phone.setOnline(true);
    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();

    receiveMentorEvent('read', { upTo: 1 });
    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  test('an unreachable server shows the offline text', async () => {
    getFakeSocketServer().isReachable = false;

    await openThread();

    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  });

  test.each([
    ['Retry', ['Hello']],
    ['Delete', []],
  ])('%s resolves a refused message', async (buttonName, expectedTexts) => {
    server.refusals.push(buildRefusal(404, 'not_found'));
    await openThread();
    await sendText('Hello');

    await pressElementAndWait('button', buttonName);

    expect(server.getTexts()).toEqual(expectedTexts);
    expect(screen.queryByText('Not sent')).toBeNull();
  });

  test('a message over the limit is kept and cannot be sent', async () => {
    await openThread();

    await sendText('x'.repeat(4_002));

    expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
    expect(server.getTexts()).toEqual([]);
  });

  test('a draft survives a restart', async () => {
    await openThread();
    typeText('Half a thought');

    await phone.killApp();
    await phone.openApp('chat/channel-1');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a quoted question goes with the next message only', async () => {
    await openThread('chat/with/mentor-1?quotedText=Bees%20sleep.');

    await sendText('Why?');
    await sendText('Thanks');

    expect(server.messages.map((message) => message.quotedText)).toEqual(['Bees sleep.', null]);
  });

  test('an attached report can be sent without text', async () => {
    const report = buildReportSummary({ assessmentId: 'assessment-7', kind: 'remeasure' });
    phone.api.setResponse('GET /reports', { items: [report], nextCursor: null });
    await openThread();

    await pressElementAndWait('button', 'Attach a report');
    await pressElementAndWait('button', /Remeasure report/);
    await pressElementAndWait('button', 'Send');

    expect(getFakeSocketServer().getPayloads('message:send')).toMatchObject([
      { text: '', assessmentId: 'assessment-7' },
    ]);
  });

  test('keystrokes send one typing event every three seconds', async () => {
    await openThread();

    for (const text of ['a', 'ab', 'abc', 'abcd']) {
      typeText(text);
      await advanceTime(1_000);
    }

    expect(getFakeSocketServer().getPayloads('typing')).toHaveLength(2);
  });

  test("a former mentor's thread has no composer", async () => {
    server.channel.isReadOnly = true;
    server.storeMessages(1);

    await openThread();

    expect(screen.getByText(/Emma Walsh is no longer your mentor/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('receiving', () => {
  test('the typing indicator ends by itself', async () => {
    await openThread();

    receiveMentorEvent('typing');
    expect(screen.getByText('typing…')).toBeOnTheScreen();

    await advanceTime(5_000);
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('several pages of missed messages are fetched on reconnect', async () => {
    server.storeMessages(1);
    await openThread();

    getFakeSocket().disconnect();
    server.storeMessages(70);
    await advanceTime(1_100);

    expect(screen.getByText('Message 71')).toBeOnTheScreen();
    expect(getCachedThread()).toHaveLength(71);
  });

  test('a gap in the sequence fetches the missing message', async () => {
    server.storeMessages(1);
    await openThread();

    server.storeMessages(1);
    await server.deliverMessage();
    await advanceTime(100);

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });

  test('a message whose event is lost appears within 20 seconds', async () => {
    await openThread();

    server.storeMessages(1);
    await advanceTime(20_000);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('earlier messages load a page at a time', async () => {
    server.storeMessages(70);
    await openThread();

    await pressElementAndWait('button', 'Show earlier messages');

    expect(getCachedThread()).toHaveLength(60);
  });

  test('a message is marked read only when the app is in the foreground', async () => {
    await openThread();
    act(() => focusManager.setFocused(false));
    await server.deliverMessage();
    await advanceTime(100);
    expect(server.channel.readUpTo).toBe(0);

    act(() => focusManager.setFocused(true));
    await advanceTime(100);

    expect(server.channel.readUpTo).toBe(1);
  });

  test('a message is not marked read while a report covers the thread', async () => {
    await openThread();
    await server.deliverMessage({ report: buildReportSummary({ kind: 'remeasure' }) });
    await pressElementAndWait('button', /Remeasure report/);

    await server.deliverMessage();
    await advanceTime(100);

    expect(server.channel.readUpTo).toBe(1);
  });

  test('a thread that the user cannot access says so', async () => {
    await openScreen('chat/channel-2');

    expect(await screen.findByText('This conversation is not available')).toBeOnTheScreen();
  });
});
