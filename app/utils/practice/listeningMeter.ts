import type { AudioSnapshot } from '../../types/audio';

/** How late a snapshot may arrive. Well under the lock screen's 10 s skip. */
const JITTER_TOLERANCE_SEC = 1;

export interface ListeningMeter {
  listenedSec: number;
  /** Playing time that the position has not yet accounted for, as when events arrive in a burst. */
  pendingSec: number;
  lastSnapshot: AudioSnapshot | null;
}

export function createListeningMeter(listenedSec: number): ListeningMeter {
  return { listenedSec, pendingSec: 0, lastSnapshot: null };
}

/**
 * Counts the position's advance, up to the time that was spent playing.
 *
 * The position alone would count a seek, which the lock screen makes without telling the app.
 * The time alone would count a pause that is reported late because the app was suspended.
 */
export function recordSnapshot(meter: ListeningMeter, snapshot: AudioSnapshot): ListeningMeter {
  const previous = meter.lastSnapshot;
  if (previous?.state !== 'playing') {
    return { listenedSec: meter.listenedSec, pendingSec: 0, lastSnapshot: snapshot };
  }

  const playbackRate = Math.max(previous.playbackRate, snapshot.playbackRate);
  const elapsedSec = (snapshot.timestampMs - previous.timestampMs) / 1000;
  const playableSec = meter.pendingSec + elapsedSec * playbackRate;
  const advanceSec = snapshot.positionSec - previous.positionSec;
  const isForwardSeek = advanceSec > playableSec + JITTER_TOLERANCE_SEC * playbackRate;
  const playedSec = Math.max(0, isForwardSeek ? playableSec : advanceSec);

  return {
    listenedSec: meter.listenedSec + playedSec,
    pendingSec: playableSec - playedSec,
    lastSnapshot: snapshot,
  };
}

/** Measures the next advance from `positionSec`, so that the app's own seeks count nothing. */
export function recordSeek(meter: ListeningMeter, positionSec: number): ListeningMeter {
  return { ...meter, lastSnapshot: meter.lastSnapshot && { ...meter.lastSnapshot, positionSec } };
}
