import { buildChannel, buildMessage } from '@test/factories/chat';

import { buildThreadRows } from './thread-rows';

function buildUnsentMessage(overrides = {}) {
  const content = { text: 'Unsent', quotedText: null, report: null };
  return { ...content, channelId: 'channel-1', clientId: 'unsent', errorCode: null, ...overrides };
}

function buildRowsAt(...localTimes: string[]) {
  const messages = localTimes.map((createdAt) => buildMessage({ createdAt }));
  return buildThreadRows(buildChannel(), messages, []);
}

test('rows have the status of their message, newest first', () => {
  const messages = [
    buildMessage({ sequence: 3, senderId: 'student-1' }),
    buildMessage({ sequence: 2, senderId: 'student-1' }),
    buildMessage({ sequence: 1 }),
  ];
  const unsent = [buildUnsentMessage({ errorCode: 'not_found' }), buildUnsentMessage()];

  const rows = buildThreadRows(buildChannel({ partnerReadUpTo: 2 }), messages, unsent);

  expect(rows.map((row) => row.status)).toEqual(['sending', 'failed', 'sent', 'read', 'received']);
});

test('an outbox message that is already stored appears once', () => {
  const stored = buildMessage({ senderId: 'student-1', clientId: 'unsent' });

  const rows = buildThreadRows(buildChannel(), [stored], [buildUnsentMessage()]);

  expect(rows.map((row) => row.status)).toEqual(['sent']);
});

test("another channel's outbox message does not appear", () => {
  const unsent = buildUnsentMessage({ channelId: 'channel-2' });

  expect(buildThreadRows(buildChannel(), [], [unsent])).toEqual([]);
});

test('the first message of each local day starts a day', () => {
  const rows = buildRowsAt('2027-01-06T00:01', '2027-01-05T23:59', '2027-01-05T08:00');

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('a pause of five minutes ends a group', () => {
  const rows = buildRowsAt('2027-01-05T08:09', '2027-01-05T08:05', '2027-01-05T08:00');

  expect(rows.map((row) => row.isLastOfGroup)).toEqual([true, false, true]);
});
