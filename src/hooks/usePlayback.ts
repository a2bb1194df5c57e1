import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Playback, type PlaybackStatus } from '@/services/playback';

import { useScreenBlur } from './useScreenBlur';

export type { Playback };

/** Returns a stable controller for source, which pauses when another screen covers this one. */
export function usePlayback(source: string | number | null): Playback {
  const [playback] = useState(() => new Playback());
  useEffect(() => (source === null ? undefined : playback.loadSource(source)), [playback, source]);
  useScreenBlur(playback.pause);
  return playback;
}

/** Re-renders its caller on every playback tick. */
export function usePlaybackStatus(playback: Playback): PlaybackStatus {
  return useStore(playback.status);
}
