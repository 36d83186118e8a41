import { getLocalDay } from '@stillpond/contract/rules/days';

import { i18n } from '../../configs/i18n';
import { getServices } from '../../services/appServices';
import { reportError } from '../../services/crashService';
import type { ActivePractice, Playable } from '../../types/playback';
import { getErrorMessage } from '../../utils/errorMessage';
import { createId } from '../../utils/ids';
import { createListeningMeter } from '../../utils/practice/listeningMeter';
import { buildSession, getCourseAttribution } from '../../utils/practice/practiceSession';
import { showErrorToast, showToast } from '../../utils/toast';
import { getToday } from '../clockStore';
import { getCurrentCourse } from '../currentCourse';
import { practiceSessionStore } from '../recordStores';
import { loadAudio, unloadAudio } from './audioLoader';
import { type PlaybackState, usePlaybackStore } from './playbackStore';

const { getInitialState, getState, setState } = usePlaybackStore;

/** Long enough that a pause across midnight does not split a practice. */
const STALE_SESSION_AGE_MS = 6 * 60 * 60 * 1000;

export function createSessionStart(): ActivePractice['session'] {
  const now = getServices().clock.now();
  const date = getLocalDay(now);
  const attribution = getCourseAttribution(getCurrentCourse(), date);
  return { id: createId(), startedAt: now.toISOString(), date, ...attribution };
}

/**
 * Writes the history entry. Its id is fixed at the start, so repeating this never adds another.
 * Resolves to false when there is nothing to keep.
 */
export async function saveSession({ practice, meter }: PlaybackState): Promise<boolean> {
  const session = practice && buildSession(practice, meter.listenedSec);
  if (session) {
    await practiceSessionStore.save(session);
  }
  return session !== null;
}

function showSaveFailure(error: unknown): void {
  reportError(error, 'savePracticeSession');
  showErrorToast(getErrorMessage(error));
}

/** Plays `playable` from its start. A practice that was active keeps its minutes. */
export function beginPractice(playable: Playable): void {
  if (getState().practice) {
    unloadAudio();
    saveSession(getState()).catch(showSaveFailure);
  }
  setState({ ...getInitialState(), practice: { playable, session: createSessionStart() } });
  void loadAudio();
}

/** Minutes count on the day they are played, so continuing on a later day starts a new session. */
export function renewStaleSession(): void {
  const { practice, status } = getState();
  if (!practice || status !== 'paused' || practice.session.date === getToday()) {
    return;
  }
  const ageMs = getServices().clock.now().getTime() - Date.parse(practice.session.startedAt);
  if (ageMs >= STALE_SESSION_AGE_MS) {
    setState({
      practice: { ...practice, session: createSessionStart() },
      meter: createListeningMeter(0),
    });
  }
}

/** Never rejects. If the session cannot be saved, the practice stays active and paused. */
export async function endPractice(): Promise<void> {
  const sessionId = getState().practice?.session.id;
  if (sessionId === undefined) {
    return;
  }
  unloadAudio();

  try {
    const isSaved = await saveSession(getState());
    const { practice, meter } = getState();
    if (practice?.session.id !== sessionId) {
      return;
    }
    setState({ ...getInitialState(), finishedSessionId: isSaved ? sessionId : null });
    if (!isSaved && meter.listenedSec > 0) {
      showToast(i18n.t('practice:player.tooShortToKeep'));
    }
  } catch (error) {
    showSaveFailure(error);
  }
}

/** Drops the active practice without writing its session again. */
export function discardPractice(): void {
  setState(getInitialState());
  unloadAudio();
}

/** Returns each id once, so that only one caller opens the finish screen. */
export function takeFinishedSessionId(): string | null {
  const { finishedSessionId } = getState();
  if (finishedSessionId) {
    setState({ finishedSessionId: null });
  }
  return finishedSessionId;
}
