import { exportArchive, importArchive } from '@stillpond/app/services/records/recordArchive';
import { getRecordScope } from '@stillpond/app/stores/records/recordScopeStore';
import { noteStore } from '@stillpond/app/stores/recordStores';

import { createNoteInput } from '../../fakeServer/personalRecords';
import { resetStores } from '../rig/stores';
import { installTestPhone } from '../rig/testPhone';
import { listConflictTexts, listNoteTexts } from './helpers';

const note = createNoteInput({ text: 'Original' });

beforeEach(() => {
  installTestPhone();
});

describe('a save from an editor that was open while the note changed', () => {
  async function saveOverUnseenEdit(text = 'Typed') {
    const baseRevision = await noteStore.save(note);
    const unseenRevision = await noteStore.save({ ...note, text: 'Unseen' });
    await noteStore.save({ ...note, text }, { baseRevision });
    return unseenRevision!;
  }

  test('keeps the unseen text as a conflict', async () => {
    await saveOverUnseenEdit();

    expect([await listNoteTexts(), await listConflictTexts()]).toEqual([['Typed'], ['Unseen']]);
  });

  test('shows no conflict when the texts are the same', async () => {
    await saveOverUnseenEdit('Unseen');

    expect(await listConflictTexts()).toEqual([]);
  });

  test('keeps the conflict through later edits', async () => {
    await saveOverUnseenEdit();

    await noteStore.save({ ...note, text: 'Typed again' });

    expect(await listConflictTexts()).toEqual(['Unseen']);
  });

  test('swaps the two texts when the conflict is restored', async () => {
    await noteStore.restoreConflict(note.id, await saveOverUnseenEdit());

    expect([await listNoteTexts(), await listConflictTexts()]).toEqual([['Unseen'], ['Typed']]);
  });

  test('keeps only the current text when the conflict is discarded', async () => {
    await noteStore.discardConflict(note.id, await saveOverUnseenEdit());

    expect([await listNoteTexts(), await listConflictTexts()]).toEqual([['Typed'], []]);
  });

  test('erases the conflict with the note', async () => {
    await saveOverUnseenEdit();

    await noteStore.remove(note.id);

    expect(await listConflictTexts()).toEqual([]);
  });
});

test('a deletion from an editor that was open while the note changed keeps the unseen text', async () => {
  const baseRevision = await noteStore.save(note);
  await noteStore.save({ ...note, text: 'Unseen' });

  await noteStore.remove(note.id, { baseRevision });

  expect([await listNoteTexts(), await listConflictTexts()]).toEqual([[], ['Unseen']]);
});

describe('importing an archive', () => {
  async function archiveNote() {
    await noteStore.save(note);
    return exportArchive(getRecordScope());
  }

  test('adds its records to another phone once, however often it is repeated', async () => {
    const archive = await archiveNote();
    resetStores();
    installTestPhone();

    const firstCounts = await importArchive(getRecordScope(), archive);
    const secondCounts = await importArchive(getRecordScope(), archive);

    expect([firstCounts.get('notes'), secondCounts.get('notes')]).toEqual([1, 0]);
    expect(await listNoteTexts()).toEqual(['Original']);
  });

  test('leaves a newer edit alone', async () => {
    const archive = await archiveNote();
    await noteStore.save({ ...note, text: 'Newer' });

    await importArchive(getRecordScope(), archive);

    expect([await listNoteTexts(), await listConflictTexts()]).toEqual([['Newer'], []]);
  });

  test('brings back a note that has been deleted since', async () => {
    const archive = await archiveNote();
    await noteStore.remove(note.id);

    await importArchive(getRecordScope(), archive);

    expect(await listNoteTexts()).toEqual(['Original']);
  });
});
