import type { ChatChannel, ChatMessage, ReadEvent } from '@/api';

export function getLastSequence(channel: ChatChannel): number {
  return channel.lastMessage?.sequence ?? 0;
}

export function applyMessage(channel: ChatChannel, message: ChatMessage): ChatChannel {
  if (message.sequence <= getLastSequence(channel)) return channel;
  const isUnread = message.senderId === channel.partner.id && message.sequence > channel.readUpTo;
  return {
    ...channel,
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: channel.unreadCount + Number(isUnread),
  };
}

export function applyReadMark(channel: ChatChannel, { userId, upTo }: ReadEvent): ChatChannel {
  if (userId === channel.partner.id) {
    return { ...channel, partnerReadUpTo: Math.max(channel.partnerReadUpTo, upTo) };
  }
  const laterMessageCount = Math.max(0, getLastSequence(channel) - upTo);
  return {
    ...channel,
    readUpTo: Math.max(channel.readUpTo, upTo),
    unreadCount: Math.min(channel.unreadCount, laterMessageCount),
  };
}

/** Returns writable channels before read-only ones, the most recently used first. */
export function sortChannels(channels: ChatChannel[]): ChatChannel[] {
  const getTime = ({ lastMessageAt }: ChatChannel) => new Date(lastMessageAt ?? 0).getTime();
  return [...channels].sort(
    (first, second) =>
      Number(first.isReadOnly) - Number(second.isReadOnly) || getTime(second) - getTime(first),
  );
}
