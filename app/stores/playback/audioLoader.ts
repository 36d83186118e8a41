import { getServices } from '../../services/appServices';
import { resolveAudioSource } from '../../services/audioSourceService';
import { reportError, runInBackground } from '../../services/crashService';
import type { ActivePractice, MediaFailure } from '../../types/playback';
import { createId } from '../../utils/ids';
import { getMediaFailure } from '../../utils/mediaFailure';
import { createListeningMeter } from '../../utils/practice/listeningMeter';
import { findPlayable, getPractice } from '../../utils/practice/playable';
import { useContentStore } from '../contentStore';
import { selectDurationSec, usePlaybackStore } from './playbackStore';

const { getState, setState } = usePlaybackStore;

/** Stays short of the end, because a player that seeks there does not always report the end. */
export function clampPosition(positionSec: number): number {
  return Math.max(0, Math.min(positionSec, selectDurationSec(getState()) - 1));
}

/** A track's audio may have been replaced since the practice began. */
function refreshPlayable(practice: ActivePractice): ActivePractice {
  const { playable } = practice;
  const { tracks } = useContentStore.getState();
  const latest = playable.kind === 'track' ? findPlayable(getPractice(playable), tracks) : null;
  return latest ? { ...practice, playable: latest } : practice;
}

/** Plays the active practice from its position, with a new link if it streams. Never rejects. */
export async function loadAudio(): Promise<void> {
  const { practice: previousPractice } = getState();
  if (!previousPractice) {
    return;
  }
  const practice = refreshPlayable(previousPractice);
  const loadId = createId();
  setState({ practice, loadId, status: 'buffering', failure: null });

  try {
    const source = await resolveAudioSource(practice.playable);
    if (getState().loadId === loadId) {
      await getServices().audioOutput.start(source, clampPosition(getState().positionSec));
    }
  } catch (error) {
    if (getState().loadId === loadId) {
      reportError(error, 'loadAudio');
      handleAudioFailure(getMediaFailure(error));
    }
  }
}

/** Pauses and releases the source. The practice and its position stay. */
export function unloadAudio(failure: MediaFailure | null = null): void {
  runInBackground(getServices().audioOutput.stop(), 'stopAudio');
  const meter = createListeningMeter(getState().meter.listenedSec);
  setState({ status: 'paused', failure, meter, loadId: null, hasPlayed: false });
}

/** A failure to start is shown at once. One during playback is left to `watchStalls`. */
export function handleAudioFailure(failure: MediaFailure): void {
  const { status, hasPlayed } = getState();
  if (status === 'paused') {
    unloadAudio();
  } else if (hasPlayed) {
    setState({ status: 'buffering', loadId: null });
  } else {
    unloadAudio(failure);
  }
}
