import type { Item, ItemGroup } from '@/api';
import { formatDuration } from '@/domain/duration';
import {
  findProductiveItem,
  getAnswerValues,
  type GroupDraft,
  isItemAnswered,
} from '@/domain/group-draft';
import { countWords } from '@/domain/words';
import type { Translate } from '@/lib/i18n';

/** The server caps the provisional bands of a recording under this fraction of its time. */
const MIN_SPEAKING_TIME_FRACTION = 0.25;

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
  if (!isTimed) return null;

  return draft.recording
    ? describeShortRecording(t, productiveItem, draft.recording.durationSeconds)
    : describeShortEssay(t, productiveItem, countWords(draft.text));
}

function describeShortEssay(t: Translate, item: Item, wordCount: number): string | null {
  const minimum = item.minWordCount ?? 0;
  return wordCount < minimum ? t('player.incomplete.shortEssay', { wordCount, minimum }) : null;
}

function describeShortRecording(t: Translate, item: Item, durationSeconds: number): string | null {
  const minimumSeconds = (item.speakingTime?.speakingSeconds ?? 0) * MIN_SPEAKING_TIME_FRACTION;
  if (durationSeconds >= minimumSeconds) return null;
  return t('player.incomplete.shortRecording', {
    duration: formatDuration(durationSeconds),
    minimum: formatDuration(minimumSeconds),
  });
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
