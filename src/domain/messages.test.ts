import { buildMessage } from '@test/factories/chat';

import {
  findMissingSequence,
  hasSequenceGap,
  isSendable,
  mergeMessages,
  truncateQuote,
} from './messages';

function buildThread(sequences: number[]) {
  return sequences.map((sequence) => buildMessage({ sequence }));
}

test('merged messages appear once each, newest first', () => {
  const messages = mergeMessages(buildThread([10, 2]), buildThread([9, 10]));

  expect(messages.map(({ sequence }) => sequence)).toEqual([10, 9, 2]);
});

test.each([
  { sequences: [], missingSequence: undefined, hasGap: false },
  { sequences: [5, 4, 3], missingSequence: 6, hasGap: false },
  { sequences: [9, 7, 4, 3], missingSequence: 5, hasGap: true },
])('$sequences first lacks $missingSequence', ({ sequences, missingSequence, hasGap }) => {
  expect(findMissingSequence(buildThread(sequences))).toBe(missingSequence);
  expect(hasSequenceGap(buildThread(sequences))).toBe(hasGap);
});

test.each([
  ['blank text', false, ' \n'],
  ['4,000 code points', true, '𠮷'.repeat(4_000)],
  ['4,001 code points', false, 'x'.repeat(4_001)],
])('isSendable for %s is %s', (_description, expected, text) => {
  expect(isSendable({ text, quotedText: null, report: null })).toBe(expected);
});

test('a long quote is cut to 1,000 whole code points', () => {
  expect(truncateQuote('𠮷'.repeat(1_001))).toBe(`${'𠮷'.repeat(999)}…`);
});
