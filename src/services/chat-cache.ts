import type { QueryClient, QueryKey } from '@tanstack/react-query';

import {
  type ChatChannel,
  type ChatMessage,
  listChannelsQueryKey,
  listMessages,
  listMessagesQueryKey,
  type ReadEvent,
} from '@/api';
import { applyMessage, applyReadMark, getLastSequence } from '@/domain/channels';
import { findMissingSequence, hasSequenceGap, mergeMessages } from '@/domain/messages';

const RETAINED_MESSAGE_COUNT = 50;

export function getThreadQueryKey(channelId: string) {
  return listMessagesQueryKey({ path: { channel_id: channelId } });
}

/** Keeps the cached channel list and threads current. A thread is its messages, newest first. */
export class ChatCache {
  constructor(private readonly queryClient: QueryClient) {}

  addMessage(message: ChatMessage): void {
    const { channelId, sequence } = message;
    const channel = this.getChannels().find(({ id }) => id === channelId);
    this.updateChannel(channelId, (current) => applyMessage(current, message));
    if (!channel || sequence > getLastSequence(channel) + 1) this.refetchChannels();

    const threadKey = getThreadQueryKey(channelId);
    const thread = this.updateThread(channelId, (messages) => mergeMessages(messages, [message]));
    if (thread && hasSequenceGap(thread)) this.refetchQuery(threadKey);
  }

  addReadMark(event: ReadEvent): void {
    this.updateChannel(event.channelId, (channel) => applyReadMark(channel, event));
  }

  refetchChannels(): void {
    this.refetchQuery(listChannelsQueryKey());
  }

  refetchAll(): void {
    this.refetchChannels();
    for (const { id } of this.getChannels()) this.refetchQuery(getThreadQueryKey(id));
  }

  /** Returns the cached thread with the latest messages and every one that was missed. */
  async fetchThread(channelId: string, signal: AbortSignal): Promise<ChatMessage[]> {
    const missingSequence = findMissingSequence(this.getThread(channelId)) ?? Infinity;
    const fetched: ChatMessage[] = [];
    let before: number | undefined;
    do {
      const page = await fetchPage(channelId, before, signal);
      fetched.push(...page);
      before = page.at(-1)?.sequence;
    } while (before !== undefined && before > missingSequence);
    return mergeMessages(this.getThread(channelId), fetched);
  }

  async fetchOlderMessages(channelId: string, signal: AbortSignal): Promise<void> {
    const getOldestSequence = () => this.getThread(channelId).at(-1)?.sequence;
    const before = getOldestSequence();
    const page = await fetchPage(channelId, before, signal);
    // If the thread was trimmed during the request, the page no longer adjoins it.
    if (before !== getOldestSequence()) return;
    this.updateThread(channelId, (messages) => mergeMessages(messages, page));
  }

  /** Drops older messages, so that the persisted cache does not grow with the history. */
  trimThread(channelId: string): void {
    this.updateThread(channelId, (messages) => messages.slice(0, RETAINED_MESSAGE_COUNT));
  }

  private getChannels(): ChatChannel[] {
    return this.queryClient.getQueryData(listChannelsQueryKey()) ?? [];
  }

  private getThread(channelId: string): ChatMessage[] {
    return this.queryClient.getQueryData(getThreadQueryKey(channelId)) ?? [];
  }

  private updateChannel(channelId: string, update: (channel: ChatChannel) => ChatChannel): void {
    const queryKey = listChannelsQueryKey();
    this.queryClient.setQueryData<ChatChannel[]>(queryKey, (channels) =>
      channels?.map((channel) => (channel.id === channelId ? update(channel) : channel)),
    );
    // A response that is in flight can predate this update, and would undo it.
    if (this.queryClient.isFetching({ queryKey })) this.refetchChannels();
  }

  private updateThread(channelId: string, update: (messages: ChatMessage[]) => ChatMessage[]) {
    return this.queryClient.setQueryData<ChatMessage[]>(
      getThreadQueryKey(channelId),
      (messages) => messages && update(messages),
    );
  }

  /** invalidateQueries alone would reuse a first fetch that is in flight. */
  private refetchQuery(queryKey: QueryKey): void {
    void this.queryClient
      .cancelQueries({ queryKey })
      .then(() => this.queryClient.invalidateQueries({ queryKey }));
  }
}

async function fetchPage(channelId: string, before: number | undefined, signal: AbortSignal) {
  const { data } = await listMessages({
    path: { channel_id: channelId },
    query: { before },
    signal,
  });
  return data;
}
