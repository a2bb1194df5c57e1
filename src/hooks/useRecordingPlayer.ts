import type { Recording } from '@/api';
import { getRecordingFile } from '@/domain/audio-files';

import { useAudioFile } from './useAudioFile';
import { usePlayback } from './usePlayback';

/** Downloads a submitted recording, and returns the props of its AudioPlayer. */
export function useRecordingPlayer(recording: Recording) {
  const file = useAudioFile(getRecordingFile(recording));
  const playback = usePlayback(file.uri);
  return { file, playback, durationSeconds: recording.durationSeconds, tone: 'speaking' } as const;
}
