import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildChannel, buildMessageEvent } from '@test/factories/chat';
import { buildLesson } from '@test/factories/classroom';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { getFakeSocket } from '@test/fake-socket';

const LESSON_TEXT = 'Say exactly what you mean.';
const MESSAGES_ROUTE = 'GET /chat/channels/channel-1/messages';
const REVIEW_EVENT = { attemptId: 'attempt-1', assessmentId: null, change: 'review' };

async function createSignedInPhone() {
  const phone = new FakePhone();
  phone.api.setResponse('GET /lessons/lesson-1', buildLesson());
  phone.api.setResponse('GET /chat/channels', [buildChannel()]);
  phone.api.setResponse(MESSAGES_ROUTE, { items: [], nextCursor: null });
  await phone.signIn();
  return phone;
}

async function openApp(path = '') {
  const phone = await createSignedInPhone();
  await phone.openApp(path);
  await advanceTime(100);
  return phone;
}

async function receiveEvent(eventName, payload) {
  act(() => getFakeSocket().receiveEvent(eventName, payload));
  await advanceTime(0);
}

test('a reminder that launches the app opens its screen', async () => {
  const phone = await createSignedInPhone();
  phone.notificationScheduler.tapNotification({ path: '/lessons/lesson-1' });

  await phone.openApp();

  expect(await screen.findByText(LESSON_TEXT)).toBeOnTheScreen();
});

test.each([
  ['/lessons/lesson-1', LESSON_TEXT],
  ['/', 'Hello, Linh Tran'],
])('a reminder for %s opens its screen in the running app', async (path, expectedText) => {
  const phone = await openApp('menu');

  act(() => phone.notificationScheduler.tapNotification({ path }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a message's banner opens its thread", async () => {
  const phone = await openApp();
  await receiveEvent('message:new', buildMessageEvent({ text: 'Well done!' }));

  fireEvent.press(screen.getByText('Well done!'));
  await advanceTime(100);

  expect(phone.userServices.chat.visibleChannelId).toBe('channel-1');
});

test("a review's banner opens its feedback", async () => {
  const phone = await openApp();
  await receiveEvent('attempt:updated', REVIEW_EVENT);

  fireEvent.press(screen.getByText('Your mentor reviewed your answer'));
  await advanceTime(0);

  expect(phone.api.getRequests('GET /attempts/attempt-1/feedback')).toHaveLength(1);
});

test('a banner is announced to screen readers', async () => {
  await openApp();

  await receiveEvent('message:new', buildMessageEvent({ text: 'Well done!' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Emma Walsh: Well done!');
});

test('a banner closes after six seconds', async () => {
  await openApp();
  await receiveEvent('message:new', buildMessageEvent({ text: 'Well done!' }));

  await advanceTime(6_000);

  expect(screen.queryByText('Well done!')).toBeNull();
});

test.each([
  ["the user's own message", '', 'message:new', buildMessageEvent({ senderId: 'student-1' })],
  ['the open thread', 'chat/channel-1', 'message:new', buildMessageEvent()],
  ['the open feedback', 'feedback/attempt-1', 'attempt:updated', REVIEW_EVENT],
  ['an automatic analysis', '', 'attempt:updated', { ...REVIEW_EVENT, change: 'analysis' }],
])('there is no banner for %s', async (_description, path, eventName, payload) => {
  await openApp(path);

  await receiveEvent(eventName, payload);

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});
