import type { Item } from '@/api';

export function isLabellingItem({ questionType }: Item): boolean {
  return questionType === 'map_labelling' || questionType === 'diagram_labelling';
}

/** Returns whether each option only repeats its letter, as "Paragraph B" or "Position B" does. */
export function hasLetterOptions(item: Item): boolean {
  return isLabellingItem(item) || item.questionType === 'matching_information';
}

/** Returns whether item is the first of a run of matching items that share their options. */
export function startsOptionList(item: Item, previousItem: Item | undefined): boolean {
  const hasSameOptions = JSON.stringify(item.options) === JSON.stringify(previousItem?.options);
  return item.interaction === 'matching' && !hasSameOptions;
}
