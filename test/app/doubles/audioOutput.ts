import type {
  AudioOutput,
  AudioSnapshot,
  AudioSource,
  AudioState,
} from '@stillpond/app/types/audio';

/** A player whose time moves only when a test says so. */
export class FakeAudioOutput implements AudioOutput {
  source: AudioSource | null = null;
  state: AudioState | null = null;
  positionSec = 0;
  playbackRate = 1;
  private timestampMs = 0;
  private readonly listeners = new Set<(snapshot: AudioSnapshot) => void>();

  start = async (source: AudioSource, positionSec: number) => {
    this.source = source;
    this.positionSec = positionSec;
    this.setState('buffering');
    this.setState('playing');
  };

  stop = async () => {
    this.source = null;
    this.state = null;
  };

  play = () => this.setState('playing');

  /** Also what a call, or the lock screen, does. */
  pause = () => this.setState('paused');

  seekTo = (positionSec: number) => {
    this.positionSec = positionSec;
  };

  subscribe = (listener: (snapshot: AudioSnapshot) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Lets `durationSec` of wall-clock time pass, with a snapshot every `intervalSec`. */
  advanceTime(durationSec: number, intervalSec = 1) {
    for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= intervalSec) {
      const stepSec = Math.min(intervalSec, remainingSec);
      this.timestampMs += stepSec * 1000;
      if (this.state === 'playing') {
        this.positionSec += stepSec * this.playbackRate;
      }
      if (this.state) {
        this.setState(this.state);
      }
    }
  }

  setState(state: AudioState) {
    if (!this.source) {
      return;
    }
    this.state = state;
    const { positionSec, playbackRate, timestampMs } = this;
    this.listeners.forEach((listener) =>
      listener({ state, positionSec, playbackRate, timestampMs }),
    );
  }
}
