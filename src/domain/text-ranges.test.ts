import {
  findBreakOffset,
  listParagraphRanges,
  listWordRanges,
  moveRangeEdge,
  sliceText,
  splitRange,
} from './text-ranges';

function sliceRanges(text, ranges) {
  return ranges.map((range) => sliceText(text, range));
}

test('words keep inner apostrophes and hyphens, and drop punctuation', () => {
  const text = '“Don’t” over-eat, café 🙂 24.';

  expect(sliceRanges(text, listWordRanges(text))).toEqual(['Don’t', 'over-eat', 'café', '24']);
});

test('offsets count UTF-16 code units', () => {
  expect(listWordRanges('🙂 hi')).toEqual([{ start: 3, end: 5 }]);
});

test('paragraphs omit blank lines and outer whitespace', () => {
  const text = '  One two. \r\n\r\n \nI\n';

  expect(sliceRanges(text, listParagraphRanges(text))).toEqual(['One two.', 'I']);
});

test('a segment has every mark that covers it', () => {
  const first = { start: 2, end: 6 };
  const second = { start: 4, end: 20 };

  expect(splitRange({ start: 0, end: 10 }, [first, second])).toEqual([
    { start: 0, end: 2, marks: [] },
    { start: 2, end: 4, marks: [first] },
    { start: 4, end: 6, marks: [first, second] },
    { start: 6, end: 10, marks: [second] },
  ]);
});

test.each([
  ['the next sentence', 'Cars cost 1.5 times more. Buses help.', 4, 26],
  ['the sentence after a marked full stop', 'Cars cost. Buses help. Go.', 10, 11],
  ['the end of the last sentence', 'Cars cost more.', 4, 15],
  ['the next word of a run-on sentence', `Cars, ${'and '.repeat(60)}end.`, 4, 6],
])('a paragraph breaks at %s', (_name, text, offset, expected) => {
  expect(findBreakOffset(text, offset, { start: 0, end: text.length })).toBe(expected);
});

test.each([
  ['start', -1, 'a good'],
  ['end', 1, 'good thing'],
  ['start', 1, 'thing'],
  ['end', -1, 'a'],
])('moving the %s of "good" by %d selects "%s"', (edge, step, expected) => {
  const text = 'a good thing.';

  const range = moveRangeEdge(listWordRanges(text), { start: 2, end: 6 }, edge, step);

  expect(sliceText(text, range)).toBe(expected);
});

test('an edge cannot move past the last word', () => {
  expect(moveRangeEdge(listWordRanges('Cars.'), { start: 0, end: 4 }, 'end', 1)).toBeNull();
});
