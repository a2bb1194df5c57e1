import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { setAudioMode } from '@/lib/audio-mode';

/** Mono AAC in an m4a file: about 1.4 MB for three minutes. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  bitRate: 64_000,
  isMeteringEnabled: true,
  numberOfChannels: 1,
};

export const LEVEL_COUNT = 40;
const POLL_INTERVAL_MS = 100;
const FINISH_EVENT_TIMEOUT_MS = 1_000;
const MIN_TAKE_SECONDS = 1;
const SILENCE_DECIBELS = -55;

export interface Take {
  uri: string;
  durationSeconds: number;
}

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording' | 'saving';
  durationSeconds: number;
  /** The latest LEVEL_COUNT input levels, from 0 to 1. */
  levels: number[];
  isPermissionDenied: boolean;
  /** True from an interruption until the app is active again or the next take starts. */
  isInterrupted: boolean;
  /** What went wrong with the latest take. An interrupted or silent take is still saved. */
  problem: 'empty' | 'failed' | 'interrupted' | 'silent' | null;
}

/** Records takes of at most maxSeconds and passes each to saveTake. */
export class Recorder {
  readonly state = createStore<RecorderState>(() => ({
    phase: 'idle',
    durationSeconds: 0,
    levels: [],
    isPermissionDenied: false,
    isInterrupted: false,
    problem: null,
  }));
  private transition: Promise<void> = Promise.resolve();
  private takeUri: Promise<string | null> = Promise.resolve(null);
  private pollTimer: ReturnType<typeof setInterval> | undefined;
  private hasDetectedSound = false;

  constructor(
    private readonly device: AudioRecorder,
    private readonly maxSeconds: number,
    private readonly saveTake: (take: Take) => void | Promise<void>,
  ) {}

  /** Follows the app's state until the returned function is called. */
  observeAppState(): () => void {
    void this.refreshPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') this.interruptTake();
      if (appState !== 'active') return;
      this.state.setState({ isInterrupted: false });
      void this.refreshPermission();
    });
    return () => {
      subscription.remove();
      void this.stopTake();
    };
  }

  startTake = (): void => {
    if (this.state.getState().phase === 'idle') this.transition = this.beginRecording();
  };

  /** Resolves when the take in progress, if there is one, has been saved. */
  stopTake = async (): Promise<void> => {
    if (this.state.getState().phase === 'starting') await this.transition;
    if (this.state.getState().phase === 'recording') this.transition = this.endRecording();
    await this.transition;
  };

  private interruptTake(): void {
    if (this.state.getState().phase !== 'recording') return;
    this.state.setState({ isInterrupted: true, problem: 'interrupted' });
    void this.stopTake();
  }

  private async refreshPermission(): Promise<void> {
    const { status } = await getRecordingPermissionsAsync();
    this.state.setState({ isPermissionDenied: status === 'denied' });
  }

  private async beginRecording(): Promise<void> {
    this.hasDetectedSound = false;
    this.state.setState({
      phase: 'starting',
      durationSeconds: 0,
      levels: [],
      isInterrupted: false,
      problem: null,
    });
    try {
      const { granted } = await ensurePermission();
      if (granted) await this.startDevice();
      this.state.setState({ phase: granted ? 'recording' : 'idle', isPermissionDenied: !granted });
    } catch {
      // Android refuses to prepare a recorder again until it has been stopped.
      await Promise.allSettled([this.stopDevice(), setAudioMode('playback')]);
      this.state.setState({ phase: 'idle', problem: 'failed' });
    }
  }

  private async startDevice(): Promise<void> {
    await setAudioMode('recording');
    // Without options, iOS would record over the previous take's file.
    await this.device.prepareToRecordAsync(RECORDING_OPTIONS);
    this.takeUri = waitForTakeUri(this.device);
    this.device.record();
    this.pollTimer = setInterval(() => this.pollDevice(), POLL_INTERVAL_MS);
  }

  /** Resolves with the take's URI. iOS can omit the finish event after an interruption. */
  private async stopDevice(): Promise<string | null> {
    await this.device.stop();
    const { uri } = this.device;
    const timeout = new Promise<string | null>((resolve) => {
      setTimeout(() => resolve(uri), FINISH_EVENT_TIMEOUT_MS);
    });
    return Promise.race([this.takeUri, timeout]);
  }

  private pollDevice(): void {
    const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = this.device.getStatus();
    // A call pauses the recorder without an event.
    if (!isRecording) return this.interruptTake();

    const level = Math.min(Math.max(1 - metering / SILENCE_DECIBELS, 0), 1);
    const durationSeconds = durationMillis / 1000;
    this.hasDetectedSound ||= level > 0;
    this.state.setState(({ levels }) => ({
      durationSeconds,
      levels: [...levels, level].slice(-LEVEL_COUNT),
    }));
    if (durationSeconds >= this.maxSeconds) void this.stopTake();
  }

  private async endRecording(): Promise<void> {
    clearInterval(this.pollTimer);
    this.state.setState({ phase: 'saving' });
    try {
      // The device resets its duration when it stops.
      const durationSeconds = this.device.getStatus().durationMillis / 1000;
      const problem = await this.processTake(await this.stopDevice(), durationSeconds);
      this.state.setState({ phase: 'idle', problem });
    } catch {
      this.state.setState({ phase: 'idle', problem: 'failed' });
    }
    await setAudioMode('playback').catch(console.warn);
  }

  private async processTake(
    uri: string | null,
    durationSeconds: number,
  ): Promise<RecorderState['problem']> {
    if (durationSeconds < MIN_TAKE_SECONDS) return 'empty';
    if (uri === null) return 'failed';
    await this.saveTake({ uri, durationSeconds });
    return this.hasDetectedSound ? this.state.getState().problem : 'silent';
  }
}

/** On Android a request can background the app even if the permission is already granted. */
async function ensurePermission(): Promise<{ granted: boolean }> {
  const permission = await getRecordingPermissionsAsync();
  return permission.granted ? permission : requestRecordingPermissionsAsync();
}

/** Resolves when device has closed its file, with null if it could not write one. */
function waitForTakeUri(device: AudioRecorder): Promise<string | null> {
  return new Promise((resolve) => {
    const subscription = device.addListener('recordingStatusUpdate', ({ isFinished, url }) => {
      if (!isFinished) return;
      subscription.remove();
      resolve(url);
    });
  });
}
