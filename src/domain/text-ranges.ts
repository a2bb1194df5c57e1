/** Offsets in UTF-16 code units. end is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export type RangeEdge = keyof TextRange;

export interface TextSegment<Mark> extends TextRange {
  /** Every mark that covers the segment. */
  marks: Mark[];
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’-][\p{L}\p{M}\p{N}]+)*/gu;
const PARAGRAPH_PATTERN = /\S(?:[^\n]*\S)?/g;
const SENTENCE_END_PATTERN = /[.!?]["'”’)]*\s+/;
const MAX_BREAK_DISTANCE = 160;

export function sliceText(text: string, { start, end }: TextRange): string {
  return text.slice(start, end);
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function listWordRanges(text: string): TextRange[] {
  return listMatchRanges(text, WORD_PATTERN);
}

/** Returns each line that has text, without its outer whitespace. */
export function listParagraphRanges(text: string): TextRange[] {
  return listMatchRanges(text, PARAGRAPH_PATTERN);
}

/** Cuts range at every edge of marks, which may overlap one another. */
export function splitRange<Mark extends TextRange>(
  range: TextRange,
  marks: Mark[],
): TextSegment<Mark>[] {
  const innerEdges = marks
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => offset > range.start && offset < range.end);
  const starts = [...new Set([range.start, ...innerEdges])].sort((first, second) => first - second);

  return starts.map((start, index) => {
    const segment = { start, end: starts[index + 1] ?? range.end };
    return { ...segment, marks: marks.filter((mark) => hasOverlap(mark, segment)) };
  });
}

/**
 * Returns where paragraph can be interrupted after offset: at the start of the next sentence, or
 * of the next word if that sentence is more than MAX_BREAK_DISTANCE away.
 */
export function findBreakOffset(text: string, offset: number, paragraph: TextRange): number {
  // The character before offset can be the sentence's full stop.
  const searchStart = offset - 1;
  const remainder = text.slice(searchStart, paragraph.end);
  const measureDistance = (pattern: RegExp) => {
    const match = pattern.exec(remainder);
    return match ? match.index + match[0].length : remainder.length;
  };
  const distance = measureDistance(SENTENCE_END_PATTERN);
  return searchStart + (distance <= MAX_BREAK_DISTANCE ? distance : measureDistance(/\s+/));
}

/**
 * Moves one edge of range by one word. An edge that passes the other takes it along. Returns null
 * if there is no word in that direction.
 */
export function moveRangeEdge(
  words: TextRange[],
  range: TextRange,
  edge: RangeEdge,
  step: -1 | 1,
): TextRange | null {
  const word =
    step === 1
      ? words.find((candidate) => candidate[edge] > range[edge])
      : words.filter((candidate) => candidate[edge] < range[edge]).pop();
  if (!word) return null;
  return edge === 'start'
    ? { start: word.start, end: Math.max(range.end, word.end) }
    : { start: Math.min(range.start, word.start), end: word.end };
}

function listMatchRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
