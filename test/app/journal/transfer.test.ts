import { readJournalFile } from '@stillpond/app/services/journal/journalFile';
import {
  exportJson,
  exportMarkdown,
  importJournal,
} from '@stillpond/app/stores/journal/journalTransfer';
import { noteStore } from '@stillpond/app/stores/recordStores';

import { createNoteInput } from '../../fakeServer/personalRecords';
import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { resetStores } from '../rig/stores';
import { installTestPhone, type TestPhone } from '../rig/testPhone';

const JOURNAL = createSampleJournal();
const JSON_TEXT = JSON.stringify(JOURNAL, null, 2);

let phone: TestPhone;

function switchToNewPhone() {
  resetStores();
  phone = installTestPhone();
}

function importText(text: string) {
  phone.fileSharing.fileToPick = { name: 'journal.json', text };
  return importJournal();
}

async function readExport(exportFile: () => Promise<void>) {
  await exportFile();
  return phone.fileSharing.sharedFiles.at(-1)!.text;
}

function stringifyJournal(fields: object) {
  return JSON.stringify({ ...JOURNAL, ...fields });
}

beforeEach(switchToNewPhone);

describe('import', () => {
  test.each([
    ['as exported', JSON_TEXT],
    ['saved again on Windows', `\uFEFF${JSON_TEXT.replaceAll('\n', '\r\n')}\r\n`],
  ])('restores every record of a file %s', async (_name, text) => {
    await importText(text);

    expect(JSON.parse(await readExport(exportJson))).toEqual(JOURNAL);
  });

  test('restores any character that a note can hold', async () => {
    const note = createNoteInput({ text: '静 🌱 \0 \uD83D \uFFFD \\ "\r\n' });
    await noteStore.save(note);
    const json = await readExport(exportJson);
    switchToNewPhone();

    await importText(json);

    expect(await noteStore.read(note.id)).toMatchObject(note);
  });

  test('keeps an edit that is newer than the file', async () => {
    const note = createNoteInput();
    await noteStore.save(note);
    const json = await readExport(exportJson);
    await noteStore.save({ ...note, text: 'Newer' });

    await importText(json);

    expect(await noteStore.read(note.id)).toMatchObject({ text: 'Newer', conflicts: [] });
  });

  test.each([
    ['an empty file', '', 'wrongFormat'],
    ["another app's JSON", '{"entries":[]}', 'wrongFormat'],
    ['the Markdown export', '# My Stillpond journal\n', 'markdown'],
    ['a truncated file', JSON_TEXT.slice(0, -200), 'damaged'],
    ['a file in another encoding', JSON_TEXT.replace('é', '\uFFFD'), 'encoding'],
    ['one invalid record', stringifyJournal({ notes: [...JOURNAL.notes, { id: 'x' }] }), 'damaged'],
    ['a repeated id', stringifyJournal({ notes: [...JOURNAL.notes, ...JOURNAL.notes] }), 'damaged'],
    ['a newer format', stringifyJournal({ version: 2 }), 'newerVersion'],
  ])('refuses %s and changes nothing', async (_name, text, problem) => {
    expect(await importText(text)).toMatchObject({ problem });
    expect(phone.keyValueStore.rows.size).toBe(0);
  });

  test('names the first invalid field', async () => {
    const text = stringifyJournal({ notes: [{ ...JOURNAL.notes[0], date: '20/01/2027' }] });

    expect(await importText(text)).toMatchObject({ fieldPath: 'notes.0.date' });
  });

  test.each([
    [2 ** 30, 'tooLarge'],
    [1000, 'unreadable'],
  ])('reports a binary file of %i bytes as %s', async (sizeBytes, problem) => {
    const readText = () => Promise.reject(new Error('Not UTF-8'));

    expect(await readJournalFile({ name: 'film.mov', sizeBytes, readText })).toEqual({ problem });
  });
});

describe('the Markdown export', () => {
  test.each([
    ['a note', 'Body scan · Mood: Bright\n\nWarm feet, for once  \nStayed awake'],
    ['a worksheet', '**What happened?**\n\nSun on the café window'],
    ['text that lost a conflict', '#### Other version\n\nMood: Very low\n\nRestless, but I stayed'],
    ['a review', 'Mixed · In the way: Finding time, Sleepiness\n\nMornings work better'],
    ['a practice', ' · Body scan · 30 min\n'],
  ])('includes %s', async (_name, expectedText) => {
    await importText(JSON_TEXT);

    expect(await readExport(exportMarkdown)).toContain(expectedText);
  });

  test('escapes text that a viewer would treat as markup', async () => {
    await noteStore.save(createNoteInput({ text: '# 1 worry: <!-- me --> and *that*\n---' }));

    expect(await readExport(exportMarkdown)).toContain(
      '\\# 1 worry: \\<!-- me --> and \\*that\\*  \n\\---',
    );
  });
});

test('an export fails, and shares nothing, when storage fails to read one note', async () => {
  await importText(JSON_TEXT);
  const { rows, unreadableKeys } = phone.keyValueStore;
  unreadableKeys.add([...rows.keys()].find((key) => key.includes('notes#'))!);

  await expect(exportJson()).rejects.toThrow();

  expect(phone.fileSharing.sharedFiles).toEqual([]);
});
