import type { Item, ItemGroup } from '@/api';
import {
  findProductiveItem,
  getAnswerValues,
  type GroupDraft,
  isItemAnswered,
} from '@/domain/group-draft';
import { countWords } from '@/domain/words';
import type { Translate } from '@/lib/i18n';

/** Returns what to confirm before submitting, or null if the answer is complete. */
export function describeIncompleteAnswer(
  t: Translate,
  group: ItemGroup,
  draft: GroupDraft,
  isTimed: boolean,
): string | null {
  const productiveItem = findProductiveItem(group);
  if (!productiveItem) return describeIncompleteItems(t, group.items, draft);
  if (!isItemAnswered(productiveItem, draft)) return t('player.incomplete.noAnswer');

  const wordCount = countWords(draft.text);
  const minimum = productiveItem.minWordCount ?? 0;
  if (!isTimed || wordCount >= minimum) return null;
  return t('player.incomplete.shortEssay', { wordCount, minimum });
}

function describeIncompleteItems(t: Translate, items: Item[], draft: GroupDraft): string | null {
  const blankItems = items.filter((item) => !isItemAnswered(item, draft));
  if (blankItems.length > 0) {
    const numbers = blankItems.map((item) => item.number).join(', ');
    return t('player.incomplete.blanks', { count: blankItems.length, numbers });
  }
  const partialItem = items.find((item) => getAnswerValues(item, draft).length < item.answerCount);
  return partialItem ? t('player.incomplete.partial', { number: partialItem.number }) : null;
}
