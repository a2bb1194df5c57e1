import { countWords, findEssayExcess } from './words';

test.each([
  ['a contraction', 'I don’t agree.', 3],
  ['a hyphenated word', 'a well-known fact', 3],
  ['a date and a number', '21st July, 45%', 3],
  ['lone punctuation', 'cars - and buses', 3],
  ['line breaks', 'One.\n\nTwo.\r\nThree.', 3],
  ['an em dash', 'cars—and buses', 3],
  ['no words', ' \n … ', 0],
])('countWords counts text with %s', (_description, text, expected) => {
  expect(countWords(text)).toBe(expected);
});

test.each([
  ['2,000 words', 'word '.repeat(2_000), null],
  ['2,001 words', 'word '.repeat(2_001), { unit: 'words', count: 1 }],
  ['20,000 characters', 'a'.repeat(20_000), null],
  ['20,001 characters', 'a'.repeat(20_001), { unit: 'characters', count: 1 }],
  ['20,000 surrogate pairs', '𠮷'.repeat(20_000), null],
])('findEssayExcess measures %s', (_description, text, expected) => {
  expect(findEssayExcess(text)).toEqual(expected);
});
