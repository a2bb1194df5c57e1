import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ChatChannel, ChatMessage } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';
import { buildThreadRows } from '@/domain/thread-rows';
import { getErrorCode } from '@/lib/request-error';
import { getThreadQueryKey } from '@/services/chat-cache';

// Events are lost while the server's message queue is down.
const POLL_INTERVAL_MS = 20_000;

/** Returns a channel's stored and unsent messages, and marks them read while they are on screen. */
export function useThread(channel: ChatChannel) {
  const { chat, signal, stores } = useUserServices();
  const isVisible = useIsScreenVisible();
  const query = useQuery({
    queryKey: getThreadQueryKey(channel.id),
    queryFn: (context) => chat.cache.fetchThread(channel.id, context.signal),
    initialData: channel.lastMessage ? [channel.lastMessage] : [],
    refetchInterval: isVisible && POLL_INTERVAL_MS,
    staleTime: 0,
  });
  const olderMessages = useMutation({
    mutationFn: () => chat.cache.fetchOlderMessages(channel.id, signal),
  });
  const messages = query.data;
  const unsentMessages = useStore(stores.outbox, (state) => state.messages);
  const rows = useMemo(
    () => buildThreadRows(channel, messages, unsentMessages),
    [channel, messages, unsentMessages],
  );
  const hasOlderMessages = (messages.at(-1)?.sequence ?? 1) > 1;
  const isLoading = olderMessages.isPending || (query.isFetching && !query.isFetchedAfterMount);

  useReadMark(channel, messages, isVisible);
  useEffect(() => () => chat.cache.trimThread(channel.id), [chat, channel.id]);
  useEffect(() => {
    if (isVisible) return chat.trackVisibleChannel(channel.id);
  }, [chat, channel.id, isVisible]);
  useEffect(() => {
    // The mentor's pairing has ended. The new list no longer has the channel.
    if (getErrorCode(query.error) === 'not_found') chat.cache.refetchChannels();
  }, [chat, query.error]);

  return {
    query,
    rows,
    hasOlderMessages,
    isLoading,
    olderMessagesError: olderMessages.error,
    fetchOlderMessages: () => {
      if (hasOlderMessages && !isLoading) olderMessages.mutate();
    },
  };
}

export type Thread = ReturnType<typeof useThread>;

function useIsScreenVisible(): boolean {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}

function useReadMark(channel: ChatChannel, messages: ChatMessage[], isVisible: boolean): void {
  const { chat } = useUserServices();
  const { id: channelId, partner, readUpTo } = channel;
  const upTo = messages.find((message) => message.senderId === partner.id)?.sequence ?? 0;

  useEffect(() => {
    if (isVisible && upTo > readUpTo) chat.markRead({ channelId, upTo });
  }, [chat, channelId, isVisible, readUpTo, upTo]);
}
