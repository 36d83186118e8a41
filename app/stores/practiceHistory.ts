import {
  applySessionForm,
  type SessionFormValues,
  type SessionInput,
} from '../utils/practice/sessionForm';
import { useContentStore } from './contentStore';
import { getCurrentCourse } from './currentCourse';
import { createSessionStart, discardPractice } from './playback/activePractice';
import { usePlaybackStore } from './playback/playbackStore';
import { practiceSessionStore } from './recordStores';

/** An unsaved session for "I practised without the app". */
export function createManualSession(): SessionInput {
  const fields = { source: 'manual', trackId: null, title: null } as const;
  return { ...createSessionStart(), ...fields, listenedSec: 0, completed: true };
}

/** The active practice would write over a correction, or bring back a removed session. */
function discardIfActive(sessionId: string): void {
  if (usePlaybackStore.getState().practice?.session.id === sessionId) {
    discardPractice();
  }
}

export async function saveSessionForm(
  session: SessionInput,
  values: SessionFormValues,
): Promise<void> {
  discardIfActive(session.id);
  const context = { current: getCurrentCourse(), tracks: useContentStore.getState().tracks };
  await practiceSessionStore.save(applySessionForm(session, values, context));
}

export async function removeSession(sessionId: string): Promise<void> {
  discardIfActive(sessionId);
  await practiceSessionStore.remove(sessionId);
}
