import { useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { Recorder, RECORDING_OPTIONS, type Take } from '@/services/recorder';

import { useScreenBlur } from './useScreenBlur';

/**
 * Returns a stable recorder that keeps the first render's arguments. Unmounting releases the
 * device and discards a take in progress, so await stopTake first.
 */
export function useRecorder(
  maxSeconds: number,
  saveTake: (take: Take) => void | Promise<void>,
): Recorder {
  const tokens = useServices().session.getTokenService();
  const device = useAudioRecorder(RECORDING_OPTIONS);
  const [recorder] = useState(() => new Recorder(device, maxSeconds, saveTake));
  useEffect(() => recorder.observeAppState(), [recorder]);
  useEffect(() => tokens?.subscribeToExpiry(recorder.stopTake), [tokens, recorder]);
  useScreenBlur(recorder.stopTake);
  return recorder;
}
