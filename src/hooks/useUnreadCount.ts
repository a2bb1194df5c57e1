import { useQuery } from '@tanstack/react-query';

import { type ChatChannel, listChannelsOptions } from '@/api';

// Events are lost while the server's message queue is down. Polling stops in the background.
const POLL_INTERVAL_MS = 60_000;

/** The tab bar always calls this hook, so it is what keeps the channel list polled. */
export function useUnreadCount(): number {
  const { data = 0 } = useQuery({
    ...listChannelsOptions(),
    refetchInterval: POLL_INTERVAL_MS,
    select: sumUnreadCounts,
  });
  return data;
}

function sumUnreadCounts(channels: ChatChannel[]): number {
  return channels.reduce((sum, channel) => sum + channel.unreadCount, 0);
}
