import { getServices } from '../../services/appServices';
import { recordSeek } from '../../utils/practice/listeningMeter';
import { renewStaleSession } from './activePractice';
import { clampPosition, loadAudio, unloadAudio } from './audioLoader';
import { usePlaybackStore } from './playbackStore';

const { getState, setState } = usePlaybackStore;

export const SKIP_SEC = 15;

export function resumePlayback(): void {
  renewStaleSession();
  if (getState().loadId === null) {
    void loadAudio();
  } else {
    getServices().audioOutput.play();
  }
}

export function pausePlayback(): void {
  const { status } = getState();
  if (status === 'playing') {
    getServices().audioOutput.pause();
  } else if (status === 'buffering') {
    // Also cancels a pending load, which would start playing when it finished.
    unloadAudio();
  }
}

export function seekPlayback(targetSec: number): void {
  const positionSec = clampPosition(targetSec);
  setState({ positionSec, meter: recordSeek(getState().meter, positionSec) });
  getServices().audioOutput.seekTo(positionSec);
}

export function skipPlayback(offsetSec: number): void {
  seekPlayback(getState().positionSec + offsetSec);
}
