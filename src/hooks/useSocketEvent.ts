import { useEffect, useEffectEvent } from 'react';

import { useUserServices } from '@/contexts/ServicesContext';
import type { ServerEvents } from '@/services/socket.service';

/** Calls the latest listener for each eventName event while the component is mounted. */
export function useSocketEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const { socket } = useUserServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.subscribe(eventName, (payload) => handleEvent(payload)),
    [socket, eventName],
  );
}
