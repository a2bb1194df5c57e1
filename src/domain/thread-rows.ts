import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ChatChannel, ChatMessage } from '@/api';

import type { MessageContent } from './messages';

const MAX_GROUP_INTERVAL_MINUTES = 5;

export type MessageStatus = 'received' | 'sending' | 'failed' | 'sent' | 'read';

export interface UnsentMessage extends MessageContent {
  channelId: string;
  clientId: string;
  /** The API error code of a refusal that resending will not overcome by itself. */
  errorCode: string | null;
}

interface ThreadMessage extends MessageContent {
  clientId: string;
  createdAt: string;
  status: MessageStatus;
  errorCode?: string | null;
}

export interface ThreadRow extends ThreadMessage {
  isFirstOfDay: boolean;
  /** Consecutive messages with the same status share one line of time and status. */
  isLastOfGroup: boolean;
}

/** Returns a thread's rows, newest first. messages are newest first, and unsent are oldest first. */
export function buildThreadRows(
  channel: ChatChannel,
  messages: ChatMessage[],
  unsentMessages: UnsentMessage[],
): ThreadRow[] {
  const stored = messages.map((message) => ({ ...message, status: getStatus(channel, message) }));
  // A message's event can arrive before its acknowledgement removes it from the outbox.
  const isStored = ({ clientId }: UnsentMessage) =>
    stored.some((message) => message.clientId === clientId && message.status !== 'received');
  const unsent = unsentMessages
    .filter((message) => message.channelId === channel.id && !isStored(message))
    .map(convertUnsentMessage)
    .reverse();

  return [...unsent, ...stored].map((message, index, thread) => {
    const [newer, older] = [thread[index - 1], thread[index + 1]];
    return {
      ...message,
      isFirstOfDay: !older || !isSameDay(older.createdAt, message.createdAt),
      isLastOfGroup: !newer || !isSameGroup(message, newer),
    };
  });
}

function getStatus(channel: ChatChannel, message: ChatMessage): MessageStatus {
  if (message.senderId === channel.partner.id) return 'received';
  return message.sequence <= channel.partnerReadUpTo ? 'read' : 'sent';
}

function convertUnsentMessage(message: UnsentMessage): ThreadMessage {
  const status = message.errorCode ? 'failed' : 'sending';
  return { ...message, status, createdAt: new Date().toISOString() };
}

function isSameGroup(message: ThreadMessage, newer: ThreadMessage): boolean {
  return (
    message.status === newer.status &&
    isSameDay(message.createdAt, newer.createdAt) &&
    differenceInMinutes(newer.createdAt, message.createdAt) < MAX_GROUP_INTERVAL_MINUTES
  );
}
