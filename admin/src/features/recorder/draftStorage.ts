import { createStore, del, delMany, entries, get, set, setMany } from 'idb-keyval';

import type { Takes } from './steps';

/** A script that has been edited in the recorder and is not on the server yet. */
export interface ScriptEdit {
  script: string;
  /** The track's script at the time of the edit. */
  baseScript: string;
}

export interface StoredDraft {
  scriptEdit: ScriptEdit | undefined;
  takes: Takes;
}

type TakeId = [draftId: string, takeKey: string];

const scriptStore = createStore('stillpond-scripts', 'scripts');
const takeStore = createStore('stillpond-takes', 'takes');

async function listTakeEntries(draftId: string): Promise<[TakeId, Blob][]> {
  // IndexedDB returns handles to the blobs, and reads none of their bytes.
  const allEntries = await entries<TakeId, Blob>(takeStore);
  return allEntries.filter(([[takeDraftId]]) => takeDraftId === draftId);
}

export async function readDraft(draftId: string): Promise<StoredDraft> {
  const takeEntries = await listTakeEntries(draftId);
  return {
    scriptEdit: await get<ScriptEdit>(draftId, scriptStore),
    takes: new Map(takeEntries.map(([[, takeKey], take]) => [takeKey, take])),
  };
}

export function writeTake(draftId: string, takeKey: string, take: Blob): Promise<void> {
  return set([draftId, takeKey], take, takeStore);
}

export function writeScriptEdit(draftId: string, scriptEdit: ScriptEdit): Promise<void> {
  return set(draftId, scriptEdit, scriptStore);
}

export async function deleteDraft(draftId: string): Promise<void> {
  const takeIds = (await listTakeEntries(draftId)).map(([takeId]) => takeId);
  await delMany(takeIds, takeStore);
  await del(draftId, scriptStore);
}

/** Keeps the takes of a saved draft under its track's id, so that one line can be redone later. */
export async function archiveDraft(draftId: string, trackId: string): Promise<void> {
  if (draftId === trackId) {
    return del(draftId, scriptStore);
  }
  const takeEntries = await listTakeEntries(draftId);
  await setMany(
    takeEntries.map(([[, takeKey], take]) => [[trackId, takeKey], take]),
    takeStore,
  );
  await deleteDraft(draftId);
}
