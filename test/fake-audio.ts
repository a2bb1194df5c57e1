// Replaces expo-audio. Players and recorders advance with Jest's fake clock.
import { useEffect, useState } from 'react';

const TICK_MS = 250;

class FakeEmitter {
  private readonly listeners = new Set();

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  protected emit(event) {
    [...this.listeners].forEach((listener) => listener(event));
  }
}

class FakePlayer extends FakeEmitter {
  readonly isLoaded = true;
  playing = false;
  currentTime = 0;
  playbackRate = 1;
  isRemoved = false;
  private timer;

  constructor(readonly source) {
    super();
  }

  play() {
    clearInterval(this.timer);
    this.timer = setInterval(() => this.advancePosition(), TICK_MS);
    this.playing = true;
    this.emitStatus();
  }

  /** Also what the system does when a call arrives or the app enters the background. */
  pause() {
    if (!this.playing) return;
    this.release();
    this.emitStatus();
  }

  async seekTo(seconds) {
    this.currentTime = seconds;
    this.emitStatus();
  }

  setPlaybackRate(rate) {
    this.playbackRate = rate;
  }

  remove() {
    this.isRemoved = true;
  }

  release() {
    clearInterval(this.timer);
    this.playing = false;
  }

  private advancePosition() {
    this.currentTime += (this.playbackRate * TICK_MS) / 1000;
    const didJustFinish = this.currentTime >= fakeAudio.durationSeconds;
    if (didJustFinish) this.release();
    this.emitStatus(didJustFinish);
  }

  private emitStatus(didJustFinish = false) {
    const { isLoaded, playing, currentTime } = this;
    this.emit({ isLoaded, playing, currentTime, didJustFinish, error: null });
  }
}

class FakeRecorder extends FakeEmitter {
  isRecording = false;
  uri = null;
  private isPrepared = false;
  private isReleased = false;
  private takeCount = 0;
  private startedAtMs = 0;
  private pausedDurationMs = 0;

  async prepareToRecordAsync() {
    if (this.isPrepared) throw new Error('The recorder is already prepared.');
    this.isPrepared = true;
    this.takeCount += 1;
    this.uri = `file:///cache/take-${this.takeCount}.m4a`;
  }

  record() {
    if (!fakeAudio.mode?.allowsRecording) throw new Error('allowsRecording is not set.');
    if (fakeAudio.isMicrophoneBusy) throw new Error('The microphone is in use.');
    this.isRecording = true;
    this.startedAtMs = Date.now();
  }

  /** What the system does when a call arrives. */
  pause() {
    this.pausedDurationMs = this.getStatus().durationMillis;
    this.isRecording = false;
  }

  release() {
    this.isReleased = true;
  }

  async stop() {
    if (this.isReleased) throw new Error('The recorder has been released.');
    this.isRecording = false;
    this.pausedDurationMs = 0;
    this.isPrepared = false;
    if (fakeAudio.emitsFinishEvent) this.emit({ isFinished: true, url: this.uri });
  }

  getStatus() {
    const durationMillis = this.isRecording ? Date.now() - this.startedAtMs : this.pausedDurationMs;
    return { isRecording: this.isRecording, durationMillis, metering: fakeAudio.inputDecibels };
  }
}

const createInitialState = () => ({
  permission: 'granted',
  /** The length of every source. */
  durationSeconds: 120,
  inputDecibels: -20,
  isMicrophoneBusy: false,
  emitsFinishEvent: true,
  mode: null,
  players: [] as FakePlayer[],
  recorder: null as FakeRecorder,
});

export const fakeAudio = createInitialState();

beforeEach(() => {
  Object.assign(fakeAudio, createInitialState());
});

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export function createAudioPlayer(source) {
  const player = new FakePlayer(source);
  fakeAudio.players.push(player);
  return player;
}

export function useAudioRecorder() {
  const [recorder] = useState(() => new FakeRecorder());
  useEffect(() => {
    fakeAudio.recorder = recorder;
    return () => recorder.release();
  }, [recorder]);
  return recorder;
}

export async function setAudioModeAsync(mode) {
  fakeAudio.mode = mode;
}

export async function getRecordingPermissionsAsync() {
  return { status: fakeAudio.permission, granted: fakeAudio.permission === 'granted' };
}

export const requestRecordingPermissionsAsync = jest.fn(getRecordingPermissionsAsync);
