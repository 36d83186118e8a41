import { getServices } from '../../services/appServices';
import type { Unsubscribe } from '../../types/subscription';
import { combineSubscriptions } from '../../utils/subscriptions';
import { subscribeToReconnect } from '../networkStore';
import { inferFailure } from './audioEvents';
import { loadAudio, unloadAudio } from './audioLoader';
import { type PlaybackState, usePlaybackStore } from './playbackStore';

const CHECK_INTERVAL_MS = 1000;
const RELOAD_INTERVAL_MS = 15_000;
const START_TIMEOUT_MS = 30_000;
/** After this long, a voice that came back by itself would startle. */
const RECOVERY_TIMEOUT_MS = 120_000;

interface Stall {
  startedAtMs: number;
  reloadedAtMs: number | null;
  checkTimer: ReturnType<typeof setInterval>;
}

function getNowMs(): number {
  return getServices().clock.now().getTime();
}

/** Only played audio ends a stall, so a file that fails at one position cannot reload forever. */
function isStallOver(state: PlaybackState, previous: PlaybackState): boolean {
  return state.status === 'paused' || state.meter.listenedSec !== previous.meter.listenedSec;
}

/**
 * Reloads a stream that dropped, or whose link expired, at the same position.
 *
 * A stall is checked on a timer and on every state change, because in the background Android
 * stops timers but keeps sending time updates, and iOS does the opposite.
 */
export function watchStalls(): Unsubscribe {
  let stall: Stall | null = null;

  function clearStall(): void {
    clearInterval(stall?.checkTimer);
    stall = null;
  }

  function reloadAudio(): void {
    const { status, hasPlayed } = usePlaybackStore.getState();
    if (stall && status === 'buffering' && hasPlayed) {
      stall.reloadedAtMs = getNowMs();
      void loadAudio();
    }
  }

  function checkStall(): void {
    const { status, hasPlayed, loadId } = usePlaybackStore.getState();
    if (status !== 'buffering') {
      return;
    }
    const nowMs = getNowMs();
    stall ??= {
      startedAtMs: nowMs,
      reloadedAtMs: null,
      checkTimer: setInterval(checkStall, CHECK_INTERVAL_MS),
    };

    const { startedAtMs, reloadedAtMs } = stall;
    const isFirstFailure = loadId === null && reloadedAtMs === null;
    if (nowMs - startedAtMs >= (hasPlayed ? RECOVERY_TIMEOUT_MS : START_TIMEOUT_MS)) {
      unloadAudio(inferFailure());
    } else if (isFirstFailure || nowMs - (reloadedAtMs ?? startedAtMs) >= RELOAD_INTERVAL_MS) {
      reloadAudio();
    }
  }

  function handleStateChange(state: PlaybackState, previous: PlaybackState): void {
    if (isStallOver(state, previous)) {
      clearStall();
    }
    checkStall();
  }

  return combineSubscriptions(
    usePlaybackStore.subscribe(handleStateChange),
    subscribeToReconnect(reloadAudio),
    clearStall,
  );
}
