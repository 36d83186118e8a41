import type { Unsubscribe } from './subscription';

export interface AudioSource {
  uri: string;
  /** `title` and `artist` appear on the lock screen. */
  title: string;
  artist: string;
}

/** `buffering` resumes by itself when data arrives. `paused` does not. */
export type AudioState = 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';

export interface AudioSnapshot {
  state: AudioState;
  positionSec: number;
  playbackRate: number;
  /** Read from a monotonic clock, so only differences are meaningful. */
  timestampMs: number;
}

/** Plays one source at a time, also in the background and with the screen locked. */
export interface AudioOutput {
  /** Loads `source` and plays it from `positionSec`. */
  start: (source: AudioSource, positionSec: number) => Promise<void>;
  /** Unloads the source, cancels a pending `start` and removes the lock-screen controls. */
  stop: () => Promise<void>;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /**
   * Calls `listener` periodically and on each change of state, between `start` and `stop`.
   * Calls, headphones and the lock screen change the state and position without the app.
   */
  subscribe: (listener: (snapshot: AudioSnapshot) => void) => Unsubscribe;
}
