import type { VideoPlayer } from 'expo-video';

import type { AudioOutput, AudioSnapshot, AudioState } from '../../types/audio';

const TIME_UPDATE_INTERVAL_SEC = 0.5;

/** Turns expo-video's events, which differ by platform, into one sequence of snapshots. */
export function createAudioOutput(player: VideoPlayer): AudioOutput {
  const listeners = new Set<(snapshot: AudioSnapshot) => void>();
  let hasError = false;
  let positionSec = 0;
  let latestRequestId = 0;
  let latestUnload = Promise.resolve();
  /** Null until a source has loaded. Events in that time belong to the previous source. */
  let state: AudioState | null = null;

  function publishState(nextState: AudioState): void {
    if (state === null) {
      return;
    }
    // Both are final: the pause that follows a failure or the end is not a pause by the user.
    state = state === 'failed' || state === 'ended' ? state : nextState;
    const { playbackRate } = player;
    const snapshot = { state, positionSec, playbackRate, timestampMs: performance.now() };
    listeners.forEach((listener) => listener(snapshot));
  }

  /** A player that is still loading, or has failed, reports 0 or NaN. */
  function updatePosition(currentTime: number): void {
    const isReliable = state === 'playing' || state === 'paused';
    if (isReliable && Number.isFinite(currentTime)) {
      positionSec = currentTime;
    }
  }

  function playLoadedSource(): void {
    player.currentTime = positionSec;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    player.showNowPlayingNotification = true;
    player.play();
    state = hasError ? 'failed' : 'buffering';
    publishState(state);
  }

  player.addListener('timeUpdate', ({ currentTime }) => {
    // iOS can report `loading` and play on.
    if (state === 'buffering' && player.playing && currentTime > positionSec) {
      publishState('playing');
    }
    if (state !== null) {
      updatePosition(currentTime);
      publishState(state);
    }
  });

  // A stall also clears `isPlaying`, but both platforms report the `loading` status first.
  player.addListener('playingChange', ({ isPlaying }) => {
    updatePosition(player.currentTime);
    if (isPlaying) {
      publishState('playing');
    } else if (state === 'playing') {
      publishState('paused');
    }
  });

  player.addListener('statusChange', ({ status }) => {
    hasError = status === 'error';
    if (hasError) {
      updatePosition(Math.max(positionSec, player.currentTime));
      publishState('failed');
    } else if (status === 'loading' && state === 'playing') {
      updatePosition(player.currentTime);
      publishState('buffering');
    } else if (status === 'readyToPlay' && state === 'buffering') {
      // A pause during a stall has no event of its own. Without one, `playingChange` follows.
      publishState(player.playing ? 'playing' : 'paused');
    }
  });

  player.addListener('playToEnd', () => {
    updatePosition(player.currentTime);
    publishState('ended');
  });

  return {
    async start({ uri, title, artist }, startPositionSec) {
      const requestId = ++latestRequestId;
      state = null;
      positionSec = startPositionSec;
      hasError = false;
      // iOS runs replacements concurrently, and an unload that ran second would cancel this load.
      await Promise.allSettled([latestUnload]);
      if (requestId === latestRequestId) {
        await player.replaceAsync({ uri, metadata: { title, artist } });
      }
      if (requestId === latestRequestId) {
        playLoadedSource();
      }
    },
    async stop() {
      latestRequestId += 1;
      state = null;
      player.pause();
      // Android sends time updates even without a source.
      player.timeUpdateEventInterval = 0;
      player.showNowPlayingNotification = false;
      latestUnload = player.replaceAsync(null);
      await latestUnload;
    },
    play() {
      player.play();
      if (player.status === 'loading') {
        publishState('buffering');
      }
    },
    pause() {
      player.pause();
      updatePosition(player.currentTime);
      publishState('paused');
    },
    seekTo(targetSec) {
      positionSec = targetSec;
      player.currentTime = targetSec;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
