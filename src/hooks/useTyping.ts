import { useEffect, useRef, useState } from 'react';

import type { ChatChannel } from '@/api';
import { useUserServices } from '@/contexts/ServicesContext';

import { useIsOnline } from './useIsOnline';
import { useSocketEvent } from './useSocketEvent';

const SEND_INTERVAL_MS = 3_000;
const INDICATOR_TIMEOUT_MS = 5_000;

export function useIsPartnerTyping({ id, isReadOnly, partner }: ChatChannel): boolean {
  const isOnline = useIsOnline();
  const [isTyping, setIsTyping] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useSocketEvent('typing', ({ channelId }) => {
    if (channelId !== id) return;
    setIsTyping(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsTyping(false), INDICATOR_TIMEOUT_MS);
  });
  useSocketEvent('message:new', ({ senderId }) => {
    if (senderId === partner.id) setIsTyping(false);
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  return isTyping && isOnline && !isReadOnly;
}

/** sendTyping is for every keystroke, and sends at most one event per interval. */
export function useTypingSender(channelId: string) {
  const { socket } = useUserServices();
  const lastSentAt = useRef(0);

  return {
    sendTyping: () => {
      if (Date.now() - lastSentAt.current < SEND_INTERVAL_MS) return;
      lastSentAt.current = Date.now();
      socket.sendEvent('typing', { channelId });
    },
    resetInterval: () => {
      lastSentAt.current = 0;
    },
  };
}
