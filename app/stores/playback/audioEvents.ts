import { getServices } from '../../services/appServices';
import type { AudioSnapshot } from '../../types/audio';
import type { MediaFailure } from '../../types/playback';
import type { Unsubscribe } from '../../types/subscription';
import { recordSnapshot } from '../../utils/practice/listeningMeter';
import { canPlayNow } from '../downloads/downloadsStore';
import { endPractice, renewStaleSession } from './activePractice';
import { handleAudioFailure } from './audioLoader';
import { selectDurationSec, usePlaybackStore } from './playbackStore';

const { getState, setState } = usePlaybackStore;

/** The player gives no cause that is the same on every platform. */
export function inferFailure(): MediaFailure {
  const { practice } = getState();
  return practice && !canPlayNow(practice.playable) ? 'offline' : 'unknown';
}

function handleSnapshot(snapshot: AudioSnapshot): void {
  // The lock screen resumes without `resumePlayback`.
  if (snapshot.state === 'playing') {
    renewStaleSession();
  }

  const previous = getState();
  // The clamp keeps a timer's closing bell out of the minutes practised.
  const positionSec = Math.min(snapshot.positionSec, selectDurationSec(previous));
  const meter = recordSnapshot(previous.meter, { ...snapshot, positionSec });
  const hasPlayed = previous.hasPlayed || meter.listenedSec > previous.meter.listenedSec;
  setState({ positionSec, meter, hasPlayed });

  if (snapshot.state === 'ended') {
    void endPractice();
  } else if (snapshot.state !== 'failed') {
    setState({ status: snapshot.state });
  } else if (previous.meter.lastSnapshot?.state !== 'failed') {
    // Android repeats the state with each time update, also while a new link is being fetched.
    handleAudioFailure(inferFailure());
  }
}

export function watchAudioOutput(): Unsubscribe {
  return getServices().audioOutput.subscribe(handleSnapshot);
}
