import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand';

import { setAudioMode } from '@/lib/audio-mode';

const PLAYER_OPTIONS = {
  updateInterval: 200,
  // Otherwise iOS deactivates the session shortly after a pause, which stops a new recording.
  keepAudioSessionActive: true,
};

export interface PlaybackStatus {
  isPlaying: boolean;
  positionSeconds: number;
  hasEnded: boolean;
  hasFailed: boolean;
  rate: number;
}

const INITIAL_STATUS: PlaybackStatus = {
  isPlaying: false,
  positionSeconds: 0,
  hasEnded: false,
  hasFailed: false,
  rate: 1,
};

/** Plays one audio source. A request to play before it has loaded takes effect when it has. */
export class Playback {
  /** The instance that started last. Starting another pauses it. */
  private static activePlayback: Playback | null = null;

  readonly status = createStore(() => INITIAL_STATUS);
  private loadedPlayer: AudioPlayer | null = null;
  private pendingStartSeconds: number | null = null;
  private clipEndSeconds = Infinity;

  /** source is a URI or a bundled asset. Returns the function that releases it. */
  loadSource(source: string | number): () => void {
    const player = createAudioPlayer(source, PLAYER_OPTIONS);
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.isLoaded) this.handleLoad(player);
      this.handleStatus(status);
    });
    if (player.isLoaded) this.handleLoad(player);

    return () => {
      subscription.remove();
      this.loadedPlayer = null;
      // release alone leaves Android holding the audio focus and a reference to the player.
      player.pause();
      player.remove();
      player.release();
      this.status.setState(INITIAL_STATUS);
    };
  }

  play = (): void => {
    const { hasEnded, positionSeconds } = this.status.getState();
    this.playFrom(hasEnded ? 0 : positionSeconds);
  };

  playFrom = (startSeconds: number): void => this.playClip({ startSeconds, endSeconds: Infinity });

  playClip = (clip: { startSeconds: number; endSeconds: number }): void => {
    if (Playback.activePlayback !== this) Playback.activePlayback?.pause();
    Playback.activePlayback = this;
    this.pendingStartSeconds = clip.startSeconds;
    this.clipEndSeconds = clip.endSeconds;
    void this.startPendingPlayback();
  };

  pause = (): void => {
    this.pendingStartSeconds = null;
    this.loadedPlayer?.pause();
  };

  seekTo = (seconds: number): void => {
    const positionSeconds = Math.max(0, seconds);
    this.clipEndSeconds = Infinity;
    this.status.setState({ positionSeconds, hasEnded: false });
    void this.seekPlayer(positionSeconds);
  };

  setRate = (rate: number): void => {
    this.loadedPlayer?.setPlaybackRate(rate, 'high');
    this.status.setState({ rate });
  };

  getPositionSeconds = (): number => this.status.getState().positionSeconds;

  private async startPendingPlayback(): Promise<void> {
    const startSeconds = this.pendingStartSeconds;
    if (!this.loadedPlayer || startSeconds === null) return;
    try {
      await setAudioMode('playback');
      await this.seekPlayer(startSeconds);
      if (this.pendingStartSeconds !== startSeconds) return;
      this.pendingStartSeconds = null;
      this.status.setState({ hasEnded: false, hasFailed: false });
      this.loadedPlayer?.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.status.setState({ hasFailed: true });
    }
  }

  private async seekPlayer(seconds: number): Promise<void> {
    // The default tolerance on iOS is infinite.
    await this.loadedPlayer?.seekTo(seconds, 0, 0);
  }

  private handleLoad(player: AudioPlayer): void {
    if (this.loadedPlayer) return;
    this.loadedPlayer = player;
    void this.startPendingPlayback();
  }

  private handleStatus({ playing, currentTime, didJustFinish, error }: AudioStatus): void {
    this.status.setState(({ hasEnded, hasFailed }) => ({
      isPlaying: playing,
      positionSeconds: currentTime,
      hasEnded: hasEnded || didJustFinish,
      hasFailed: hasFailed || Boolean(error),
    }));
    // Without a pause at the end, Android would play again after the next seek.
    const shouldPause = didJustFinish || (playing && currentTime >= this.clipEndSeconds);
    if (shouldPause && this.pendingStartSeconds === null) this.pause();
  }
}
