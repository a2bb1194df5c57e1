const MAX_ESSAY_WORD_COUNT = 2_000;
const MAX_ESSAY_CHARACTER_COUNT = 20_000;

const SEPARATOR_PATTERN = /[\s—…]+/;
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

export function hasWords(text: string): boolean {
  return ALPHANUMERIC_PATTERN.test(text);
}

/** Counts the tokens that contain a letter or a digit, as the server does. */
export function countWords(text: string): number {
  return text.split(SEPARATOR_PATTERN).filter(hasWords).length;
}

export interface EssayExcess {
  unit: 'words' | 'characters';
  count: number;
}

/** Returns how far text exceeds a limit of the server, which counts code points as characters. */
export function findEssayExcess(text: string, wordCount = countWords(text)): EssayExcess | null {
  if (wordCount > MAX_ESSAY_WORD_COUNT) {
    return { unit: 'words', count: wordCount - MAX_ESSAY_WORD_COUNT };
  }
  if (text.length <= MAX_ESSAY_CHARACTER_COUNT) return null;
  const count = [...text].length - MAX_ESSAY_CHARACTER_COUNT;
  return count > 0 ? { unit: 'characters', count } : null;
}
