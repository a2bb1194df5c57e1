import { getVerdict, splitEvidence } from './results';

test.each([
  [10, 'perfect'],
  [7, 'good'],
  [6, 'fair'],
  [4, 'fair'],
  [3, 'low'],
])('%i of 10 is %s', (score, expectedVerdict) => {
  expect(getVerdict(score, 10)).toBe(expectedVerdict);
});

test('evidence splits around the first occurrence of its excerpt', () => {
  expect(splitEvidence({ text: 'Not four, but four thirty.', excerpt: 'four' })).toEqual({
    prefix: 'Not ',
    suffix: ', but four thirty.',
  });
});
