import { noteStore } from '@stillpond/app/stores/recordStores';

export async function listNoteTexts() {
  await noteStore.load();
  return noteStore
    .getState()
    .listRecords()
    .map((note) => note.text)
    .sort();
}

export async function listConflictTexts() {
  await noteStore.load();
  return noteStore
    .getState()
    .listConflicts()
    .map((conflict) => conflict.version.text);
}
