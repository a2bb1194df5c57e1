import type { ReadMark } from '@/api';
import type { MessageContent } from '@/domain/messages';
import type { UnsentMessage } from '@/domain/thread-rows';

import type { StoreDefinition } from './persisted-store';

export interface OutboxState {
  /** In sending order. */
  messages: UnsentMessage[];
  /** At most one per channel. */
  readMarks: ReadMark[];
  /** By channel id. Drafts are in this store so that one write moves a draft to messages. */
  drafts: Record<string, MessageContent | undefined>;
}

const EMPTY_DRAFT: MessageContent = { text: '', quotedText: null, report: null };

export const outboxDefinition: StoreDefinition<OutboxState> = {
  name: 'outbox',
  version: 1,
  initialState: { messages: [], readMarks: [], drafts: {} },
};

export function selectDraft(state: OutboxState, channelId: string): MessageContent {
  return state.drafts[channelId] ?? EMPTY_DRAFT;
}

/** Returns the oldest message that is waiting to be sent. A refused message does not wait. */
export function selectNextMessage(state: OutboxState): UnsentMessage | undefined {
  return state.messages.find((message) => message.errorCode === null);
}

export function selectHasUnsentMessages(state: OutboxState): boolean {
  return selectNextMessage(state) !== undefined;
}
