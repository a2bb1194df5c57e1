import type { ChatMessage } from '@/api';

import { truncateText } from './truncation';

export const MAX_MESSAGE_LENGTH = 4_000;
const MAX_QUOTE_LENGTH = 1_000;

/** What a sender writes and attaches. A draft, an unsent message and a stored message have it. */
export type MessageContent = Pick<ChatMessage, 'text' | 'quotedText' | 'report'>;

/** Returns the length that the server measures: code points, after the outer spaces are removed. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function isSendable({ text, report }: MessageContent): boolean {
  const characterCount = countCharacters(text);
  return (characterCount > 0 || report !== null) && characterCount <= MAX_MESSAGE_LENGTH;
}

export function truncateQuote(text: string): string {
  return truncateText(text, MAX_QUOTE_LENGTH);
}

/** Returns one channel's messages once each, newest first. A message in updates wins. */
export function mergeMessages(messages: ChatMessage[], updates: ChatMessage[]): ChatMessage[] {
  const bySequence = new Map([...messages, ...updates].map((item) => [item.sequence, item]));
  return [...bySequence.values()].sort((first, second) => second.sequence - first.sequence);
}

/** Returns the first sequence that is absent after the oldest of messages, which are newest first. */
export function findMissingSequence(messages: ChatMessage[]): number | undefined {
  const lastContiguous = messages.findLast(
    ({ sequence }, index) => messages[index - 1]?.sequence !== sequence + 1,
  );
  return lastContiguous && lastContiguous.sequence + 1;
}

export function hasSequenceGap(messages: ChatMessage[]): boolean {
  return messages.some(({ sequence }, index) => sequence + index !== messages[0]?.sequence);
}
