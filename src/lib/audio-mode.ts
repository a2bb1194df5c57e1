import { setAudioModeAsync } from 'expo-audio';

/** Each call replaces the whole mode. With doNotMix, a phone call pauses playback. */
export function setAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    interruptionMode: 'doNotMix',
    playsInSilentMode: true,
  });
}
