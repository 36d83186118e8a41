import { getServices } from '../services/appServices';
import { getToday } from './clockStore';
import { noteStore } from './recordStores';

// The note that the finish screen starts has its session's id, so the editor continues that note.

export async function readSessionMood(sessionId: string): Promise<number | null> {
  return (await noteStore.read(sessionId))?.mood ?? null;
}

/** Clearing the mood of a note without text removes the note. */
export async function saveSessionMood(sessionId: string, mood: number | null): Promise<void> {
  const note = (await noteStore.read(sessionId)) ?? {
    id: sessionId,
    sessionId,
    createdAt: getServices().clock.now().toISOString(),
    date: getToday(),
    text: '',
    worksheet: null,
  };

  if (mood === null && note.text === '') {
    await noteStore.remove(note.id);
  } else {
    await noteStore.save({ ...note, mood });
  }
}
