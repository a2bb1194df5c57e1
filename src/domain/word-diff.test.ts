import { diffWords } from './word-diff';

test('consecutive changed words form one range', () => {
  expect(diffWords('It is a good thing for us.', 'It is a fair rule for all of us.')).toEqual({
    removedRanges: [{ start: 8, end: 18 }],
    addedRanges: [
      { start: 8, end: 17 },
      { start: 22, end: 28 },
    ],
  });
});

test('long texts with nothing in common have no marked ranges', () => {
  expect(diffWords('old '.repeat(2_000), 'new '.repeat(2_000))).toEqual({
    removedRanges: [],
    addedRanges: [],
  });
});
