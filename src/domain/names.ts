const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns the first letters of a name's first and last words. */
export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  const words = [firstWord, ...otherWords.slice(-1)];
  return words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
}

/** Returns whether a name has every word of searchText. searchName is its ASCII spelling. */
export function matchesName(
  { displayName, searchName }: { displayName: string; searchName: string },
  searchText: string,
): boolean {
  const names = `${normalizeName(displayName)} ${searchName}`;
  const words = normalizeName(searchText).split(/\s+/);
  return words.every((word) => names.includes(word));
}

function normalizeName(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();
}
