import { diffArrays } from 'diff/lib/diff/array.js';

import { listWordRanges, sliceText, type TextRange } from './text-ranges';

/** Bounds the running time, which is quadratic in the number of changed words. */
const MAX_CHANGED_WORD_COUNT = 500;

export interface WordDiff {
  /** Ranges of oldText. */
  removedRanges: TextRange[];
  /** Ranges of newText. */
  addedRanges: TextRange[];
}

/** Returns no ranges if more than MAX_CHANGED_WORD_COUNT words differ. */
export function diffWords(oldText: string, newText: string): WordDiff {
  const oldWords = listWordRanges(oldText);
  const newWords = listWordRanges(newText);
  const changes = diffArrays(
    oldWords.map((word) => sliceText(oldText, word)),
    newWords.map((word) => sliceText(newText, word)),
    { maxEditLength: MAX_CHANGED_WORD_COUNT },
  );

  const diff: WordDiff = { removedRanges: [], addedRanges: [] };
  for (const { added, removed, count } of changes ?? []) {
    const oldRun = added ? [] : oldWords.splice(0, count);
    const newRun = removed ? [] : newWords.splice(0, count);
    if (removed) diff.removedRanges.push(mergeRanges(oldRun));
    if (added) diff.addedRanges.push(mergeRanges(newRun));
  }
  return diff;
}

function mergeRanges(ranges: TextRange[]): TextRange {
  return ranges.reduce(({ start }, { end }) => ({ start, end }));
}
