import { noteStore, openDrafts, tickStore } from '@stillpond/app/stores/recordStores';
import { StorageError } from '@stillpond/app/utils/storageError';
import { z } from 'zod';

import { createNoteInput, createTickInput } from '../../fakeServer/personalRecords';
import { resetStores } from '../rig/stores';
import { installTestPhone, type TestPhone } from '../rig/testPhone';
import { listNoteTexts } from './helpers';

let phone: TestPhone;

beforeEach(() => {
  phone = installTestPhone();
});

test('300 notes of 10,000 characters come back from a store that refuses rows over 2 MB', async () => {
  const texts = Array.from({ length: 300 }, (_, index) => `${index}`.padEnd(10_000, '静'));
  for (const text of texts) {
    await noteStore.save(createNoteInput({ text }));
  }

  resetStores();

  expect(await listNoteTexts()).toEqual(texts.sort());
});

test('a write before storage has been read keeps the stored notes', async () => {
  await noteStore.save(createNoteInput({ text: 'Earlier' }));
  resetStores();

  await noteStore.save(createNoteInput({ text: 'Later' }));

  expect(await listNoteTexts()).toEqual(['Earlier', 'Later']);
});

test('a write during a load is in the loaded list', async () => {
  const note = createNoteInput({ text: 'Before' });
  await noteStore.save(note);

  await Promise.all([noteStore.load(), noteStore.save({ ...note, text: 'After' })]);

  expect(await listNoteTexts()).toEqual(['After']);
});

test('a failed write rejects, and leaves the note as it was', async () => {
  const note = createNoteInput({ text: 'Before' });
  await noteStore.save(note);
  await noteStore.load();
  phone.keyValueStore.isFull = true;

  await expect(noteStore.save({ ...note, text: 'After' })).rejects.toThrow(StorageError);

  expect(await listNoteTexts()).toEqual(['Before']);
});

test('a note that is too long is refused, and not stored where it could not be read', async () => {
  await expect(noteStore.save(createNoteInput({ text: 'a'.repeat(10_001) }))).rejects.toThrow();

  expect(phone.keyValueStore.rows.size).toBe(0);
});

test('deleting a note erases its text from the phone', async () => {
  const note = createNoteInput({ text: 'Regretted' });
  await noteStore.save(note);

  await noteStore.remove(note.id);

  expect([...phone.keyValueStore.rows.values()].join()).not.toContain('Regretted');
});

test('changes that are not awaited apply in order', async () => {
  const tick = createTickInput();

  await Promise.all([tickStore.save(tick), tickStore.remove(tick.id), tickStore.save(tick)]);

  expect(await tickStore.read(tick.id)).toMatchObject(tick);
});

test('a draft comes back after the app is killed', async () => {
  await openDrafts(z.string()).write('draft', 'Half a thought');

  resetStores();

  expect(await openDrafts(z.string()).read('draft')).toBe('Half a thought');
});
