import { z } from 'zod';

import { runInBackground } from '../../services/crashService';
import { openStoredValue } from '../../services/storage/appStorage';
import { activePracticeSchema } from '../../types/playback';
import type { Unsubscribe } from '../../types/subscription';
import { createListeningMeter } from '../../utils/practice/listeningMeter';
import { createTaskQueue } from '../../utils/taskQueue';
import { saveSession } from './activePractice';
import { type PlaybackState, selectIsCompleted, usePlaybackStore } from './playbackStore';

const CHECKPOINT_INTERVAL_SEC = 2;
/** Longer, because each write of a session is also uploaded and redraws the history. */
const SESSION_INTERVAL_SEC = 60;

const storedCheckpoint = openStoredValue(
  'playbackCheckpoint',
  z.object({
    practice: activePracticeSchema,
    positionSec: z.number(),
    listenedSec: z.number(),
    /** False when `listenedSec` may be ahead of the history entry. */
    isSessionSaved: z.boolean(),
  }),
);

/** Restores the practice that was active when the app last ran, paused. */
export async function restoreCheckpoint(): Promise<void> {
  const checkpoint = await storedCheckpoint.read();
  if (!checkpoint) {
    return;
  }
  const { practice, positionSec, listenedSec, isSessionSaved } = checkpoint;
  usePlaybackStore.setState({ practice, positionSec, meter: createListeningMeter(listenedSec) });
  if (!isSessionSaved) {
    runInBackground(saveSession(usePlaybackStore.getState()), 'savePracticeSession');
  }
}

async function writeCheckpoint(state: PlaybackState, includesSession: boolean): Promise<void> {
  const { practice, positionSec } = state;
  const { listenedSec } = state.meter;
  if (!practice || listenedSec === 0) {
    return storedCheckpoint.remove();
  }
  if (includesSession) {
    await saveSession(state);
  }
  const checkpoint = { practice, positionSec, listenedSec, isSessionSaved: includesSession };
  await storedCheckpoint.write(checkpoint);
}

function crossesInterval(valueSec: number, previousSec: number, intervalSec: number): boolean {
  return Math.floor(valueSec / intervalSec) !== Math.floor(previousSec / intervalSec);
}

function isSessionDue(state: PlaybackState, previous: PlaybackState): boolean {
  return (
    (state.status === 'paused' && previous.status !== 'paused') ||
    selectIsCompleted(state) !== selectIsCompleted(previous) ||
    crossesInterval(state.meter.listenedSec, previous.meter.listenedSec, SESSION_INTERVAL_SEC)
  );
}

function isCheckpointDue(state: PlaybackState, previous: PlaybackState): boolean {
  return (
    state.practice !== previous.practice ||
    crossesInterval(state.positionSec, previous.positionSec, CHECKPOINT_INTERVAL_SEC)
  );
}

/** Saves progress as it is made, because a killed app gets no chance to. */
export function watchProgress(): Unsubscribe {
  const enqueueTask = createTaskQueue();

  return usePlaybackStore.subscribe((state, previous) => {
    const includesSession = isSessionDue(state, previous);
    if (includesSession || isCheckpointDue(state, previous)) {
      const write = enqueueTask(() => writeCheckpoint(state, includesSession));
      runInBackground(write, 'savePlaybackCheckpoint');
    }
  });
}
