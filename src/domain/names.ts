/** Returns the first letters of a name's first and last words. */
export function getInitials(displayName: string): string {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  const words = [firstWord, ...otherWords.slice(-1)];
  return words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
}
