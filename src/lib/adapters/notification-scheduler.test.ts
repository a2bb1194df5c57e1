import * as Notifications from 'expo-notifications';

import { expoNotificationScheduler as scheduler } from './notification-scheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const CONTENT = { title: 'Title', body: 'Body', path: '/assessment' };
const DAILY_NOTIFICATION = { ...CONTENT, trigger: { hour: 19, minute: 30 } };

let scheduledRequests;
let lastResponse;

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  scheduledRequests = [];
  lastResponse = null;
  library.scheduleNotificationAsync.mockImplementation((request) =>
    scheduledRequests.push(request),
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(() => (scheduledRequests = []));
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
});

// The responses are those that the package's Swift and Kotlin modules build.
test.each([
  ['after a grant', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
  [
    'on iOS before a request',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'on Android 13 before a request',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  [
    'on Android 13 when granted but blocked',
    'denied',
    { status: 'denied', granted: true, canAskAgain: true },
  ],
  ['after a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission %s is %s', async (_description, expectedPermission, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

test('requesting the permission creates the Android channel', async () => {
  await scheduler.requestPermission('Recordatorios');

  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Recordatorios',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
});

test('a date and a time of day become triggers on the channel', async () => {
  const date = new Date('2027-01-13T12:00:00Z');

  await scheduler.scheduleNotifications(
    [{ ...CONTENT, trigger: date }, DAILY_NOTIFICATION],
    'Name',
  );

  const content = { title: 'Title', body: 'Body', sound: true, data: { path: '/assessment' } };
  expect(scheduledRequests).toEqual([
    { content, trigger: { type: 'date', channelId: 'reminders', date } },
    { content, trigger: { type: 'daily', channelId: 'reminders', hour: 19, minute: 30 } },
  ]);
});

test('scheduling replaces the earlier notifications', async () => {
  await scheduler.scheduleNotifications([DAILY_NOTIFICATION], 'Name');

  await scheduler.scheduleNotifications([DAILY_NOTIFICATION], 'Name');

  expect(scheduledRequests).toHaveLength(1);
});

test('clearing removes the scheduled and the delivered notifications', async () => {
  await scheduler.scheduleNotifications([DAILY_NOTIFICATION], 'Name');

  await scheduler.clearNotifications();

  expect(scheduledRequests).toEqual([]);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a notification shows silently while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  });
});

test('the tap that launched the app is reported only once', () => {
  lastResponse = buildResponse({ path: '/assessment' });
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/assessment']]);
});

test('a later tap is reported if it has a path', () => {
  const listener = jest.fn();
  scheduler.subscribeToTaps(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse(undefined));
  emitResponse(buildResponse({ path: '/' }));

  expect(listener.mock.calls).toEqual([['/']]);
});
