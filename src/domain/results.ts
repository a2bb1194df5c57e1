import type { Attempt, Evidence, Item, ItemResult } from '@/api';

export type Verdict = 'perfect' | 'good' | 'fair' | 'low';

export function getVerdict(score: number, maxScore: number): Verdict {
  if (score === maxScore) return 'perfect';
  if (score / maxScore >= 0.7) return 'good';
  return score / maxScore >= 0.4 ? 'fair' : 'low';
}

export function listMarkedItems(attempt: Attempt): { item: Item; result: ItemResult }[] {
  return attempt.group.items.flatMap((item) => {
    const result = attempt.itemResults.find(({ itemId }) => itemId === item.id);
    return result ? [{ item, result }] : [];
  });
}

/** Splits the evidence's text around the first occurrence of its excerpt. */
export function splitEvidence({ text, excerpt }: Pick<Evidence, 'text' | 'excerpt'>) {
  const startIndex = text.indexOf(excerpt);
  return { prefix: text.slice(0, startIndex), suffix: text.slice(startIndex + excerpt.length) };
}
