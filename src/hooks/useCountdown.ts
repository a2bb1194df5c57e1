import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 250;

/**
 * Returns the whole seconds left, and calls onExpire when they reach 0. It polls
 * getRemainingSeconds instead of counting ticks, because timers stop in the background.
 */
export function useCountdown(getRemainingSeconds: () => number, onExpire: () => void): number {
  const readSeconds = () => Math.max(0, Math.ceil(getRemainingSeconds()));
  const [seconds, setSeconds] = useState(readSeconds);
  const handlePoll = useEffectEvent(() => setSeconds(readSeconds()));
  const handleExpiry = useEffectEvent(onExpire);
  const hasExpired = seconds === 0;

  useEffect(() => {
    if (hasExpired) {
      handleExpiry();
      return;
    }
    const timer = setInterval(handlePoll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasExpired]);

  return seconds;
}

/** Counts down durationSeconds from the first render. */
export function useFixedCountdown(durationSeconds: number, onExpire: () => void): number {
  const [deadlineMs] = useState(() => Date.now() + durationSeconds * 1000);
  return useCountdown(() => (deadlineMs - Date.now()) / 1000, onExpire);
}
