import type { ChatChannel, ChatMessage, NewMessageEvent } from '@/api';

/** A message from buildMentor's user. */
export function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  const { sequence = 1 } = overrides;
  return {
    channelId: 'channel-1',
    sequence,
    senderId: 'mentor-1',
    clientId: `client-${sequence}`,
    text: `Message ${sequence}`,
    quotedText: null,
    report: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildMessageEvent(overrides: Partial<NewMessageEvent> = {}): NewMessageEvent {
  return { senderName: 'Emma Walsh', ...buildMessage(overrides) };
}

/** An empty channel, from the side of buildStudent's user. */
export function buildChannel(overrides: Partial<ChatChannel> = {}): ChatChannel {
  return {
    id: 'channel-1',
    studentId: 'student-1',
    mentorId: 'mentor-1',
    partner: { id: 'mentor-1', displayName: 'Emma Walsh', searchName: 'emma walsh' },
    isReadOnly: false,
    lastMessage: null,
    lastMessageAt: overrides.lastMessage?.createdAt ?? null,
    unreadCount: 0,
    readUpTo: 0,
    partnerReadUpTo: 0,
    ...overrides,
  };
}
