import type { MenteeSummary } from '@/api';

const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns the mentees whose name has every word of searchText, ignoring case and accents. */
export function searchMentees(mentees: MenteeSummary[], searchText: string): MenteeSummary[] {
  const words = normalizeName(searchText).split(/\s+/);
  return mentees.filter(({ displayName, searchName }) => {
    const names = `${normalizeName(displayName)} ${searchName}`;
    return words.every((word) => names.includes(word));
  });
}

function normalizeName(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();
}
