import { act } from '@testing-library/react-native';

import type { ChatChannel, ChatMessage } from '@/api';

import { buildChannel, buildMessage, buildMessageEvent } from './factories/chat';
import type { FakeApi } from './fake-api';
import { getFakeSocket, getFakeSocketServer } from './fake-socket';

const PAGE_SIZE = 30;

export function buildRefusal(status: number, code: string) {
  return { status, error: { code, message: code, fieldErrors: {} } };
}

/** One channel on a FakeApi and the fake socket, from the side of buildStudent's user. */
export class FakeChatServer {
  readonly channel: ChatChannel = buildChannel();
  /** Oldest first. */
  readonly messages: ChatMessage[] = [];
  /** The acknowledgements of the next sends, which are then not stored. */
  readonly refusals = [];
  losesAcknowledgements = false;

  constructor(api: FakeApi) {
    api.setResponse('GET /chat/channels', () => [this.summarizeChannel()]);
    api.setResponse(`GET /chat/channels/${this.channel.id}/messages`, ({ query }) =>
      this.messages
        .filter(({ sequence }) => sequence < Number(query.before ?? Infinity))
        .slice(-PAGE_SIZE)
        .reverse(),
    );
    getFakeSocketServer().acknowledgeEvent = (eventName, payload) => {
      if (eventName === 'message:send') return this.refusals.shift() ?? this.acceptMessage(payload);
      if (eventName === 'read') this.channel.readUpTo = payload.upTo;
      return { status: 200 };
    };
  }

  getTexts() {
    return this.messages.map(({ text }) => text);
  }

  /** Stores messageCount messages from the mentor, and sends no event. */
  storeMessages(messageCount: number) {
    for (let index = 0; index < messageCount; index += 1) this.appendMessage({});
  }

  /** Stores a message from the mentor and sends its event. */
  async deliverMessage(overrides: Partial<ChatMessage> = {}) {
    const event = buildMessageEvent(this.appendMessage(overrides));
    await act(async () => {
      getFakeSocket().receiveEvent('message:new', event);
      await jest.advanceTimersByTimeAsync(0);
    });
  }

  private acceptMessage({ clientId, text, quotedText }) {
    const message =
      this.messages.find((stored) => stored.clientId === clientId) ??
      this.appendMessage({ senderId: this.channel.studentId, clientId, text, quotedText });
    return this.losesAcknowledgements ? undefined : { status: 200, message };
  }

  private appendMessage(overrides: Partial<ChatMessage>) {
    const message = buildMessage({ sequence: this.messages.length + 1, ...overrides });
    this.messages.push(message);
    return message;
  }

  private summarizeChannel() {
    const { mentorId, readUpTo } = this.channel;
    const unread = this.messages.slice(readUpTo).filter(({ senderId }) => senderId === mentorId);
    const lastMessage = this.messages.at(-1) ?? null;
    const lastMessageAt = lastMessage?.createdAt ?? null;
    return { ...this.channel, lastMessage, lastMessageAt, unreadCount: unread.length };
  }
}
