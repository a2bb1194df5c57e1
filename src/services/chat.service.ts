import { randomUUID } from 'expo-crypto';

import type { ReadMark } from '@/api';
import { isSendable, type MessageContent } from '@/domain/messages';
import type { UnsentMessage } from '@/domain/thread-rows';
import { getErrorCode, isRetryableError } from '@/lib/request-error';
import { type OutboxState, selectDraft, selectNextMessage } from '@/store/outbox.store';
import type { PersistedStore } from '@/store/persisted-store';

import { ChatCache } from './chat-cache';
import { RetryLoop } from './retry-loop';
import type { UserScope } from './scopes';

/** Sends the outbox one message at a time, and applies the server's chat events to the cache. */
export class ChatService {
  readonly cache: ChatCache;
  /** The channel whose thread the user is looking at. */
  visibleChannelId: string | null = null;
  private readonly outbox: PersistedStore<OutboxState>;
  private readonly retryLoop: RetryLoop;

  constructor(private readonly scope: UserScope) {
    this.cache = new ChatCache(scope.queryClient);
    this.outbox = scope.stores.outbox;
    this.retryLoop = new RetryLoop(() => this.flushOutbox(), scope.signal);

    scope.socket.subscribe('message:new', (message) => this.cache.addMessage(message));
    scope.socket.subscribe('read', (event) => this.cache.addReadMark(event));
    scope.socket.subscribe('connect', () => {
      this.cache.refetchAll();
      this.retryLoop.requestRun();
    });
  }

  /** Sets visibleChannelId until the returned function is called. */
  trackVisibleChannel(channelId: string): () => void {
    this.visibleChannelId = channelId;
    return () => {
      if (this.visibleChannelId === channelId) this.visibleChannelId = null;
    };
  }

  updateDraft(channelId: string, changes: Partial<MessageContent>): void {
    this.outbox.setState((state) => ({
      drafts: { ...state.drafts, [channelId]: { ...selectDraft(state, channelId), ...changes } },
    }));
  }

  /** Moves the channel's draft to the outbox, unless it is empty or too long. */
  sendDraft(channelId: string): void {
    const draft = selectDraft(this.outbox.getState(), channelId);
    if (!isSendable(draft)) return;
    const text = draft.text.trim();
    const message = { ...draft, text, channelId, clientId: randomUUID(), errorCode: null };
    this.outbox.setState(({ drafts, messages }) => ({
      drafts: { ...drafts, [channelId]: undefined },
      messages: [...messages, message],
    }));
    this.retryLoop.requestRun();
  }

  retryMessage(clientId: string): void {
    this.setErrorCode(clientId, null);
    this.retryLoop.requestRun();
  }

  removeMessage(clientId: string): void {
    this.outbox.setState(({ messages }) => ({
      messages: messages.filter((message) => message.clientId !== clientId),
    }));
  }

  /** Clears the unread count at once. The server follows when it is reachable. */
  markRead(readMark: ReadMark): void {
    this.cache.addReadMark({ ...readMark, userId: this.scope.userId });
    this.outbox.setState(({ readMarks }) => ({
      readMarks: [...readMarks.filter((mark) => mark.channelId !== readMark.channelId), readMark],
    }));
    this.retryLoop.requestRun();
  }

  private async flushOutbox(): Promise<void> {
    for (const readMark of this.outbox.getState().readMarks) await this.sendReadMark(readMark);
    let message: UnsentMessage | undefined;
    while ((message = selectNextMessage(this.outbox.getState()))) await this.sendMessage(message);
  }

  private async sendReadMark(readMark: ReadMark): Promise<void> {
    try {
      await this.scope.socket.sendRequest('read', readMark);
      this.cache.addReadMark({ ...readMark, userId: this.scope.userId });
    } catch (error) {
      if (isRetryableError(error)) throw error;
    }
    this.outbox.setState(({ readMarks }) => ({
      readMarks: readMarks.filter((mark) => mark !== readMark),
    }));
  }

  private async sendMessage(unsentMessage: UnsentMessage): Promise<void> {
    const { channelId, clientId, text, quotedText, report } = unsentMessage;
    const payload = { channelId, clientId, text, quotedText, assessmentId: report?.assessmentId };
    try {
      const { message } = await this.scope.socket.sendRequest('message:send', payload);
      if (message) this.cache.addMessage(message);
      this.removeMessage(clientId);
    } catch (error) {
      if (isRetryableError(error)) throw error;
      this.setErrorCode(clientId, getErrorCode(error));
      // The usual cause is that the pairing has changed.
      this.cache.refetchChannels();
    }
  }

  private setErrorCode(clientId: string, errorCode: string | null): void {
    this.outbox.setState(({ messages }) => ({
      messages: messages.map((message) =>
        message.clientId === clientId ? { ...message, errorCode } : message,
      ),
    }));
  }
}
