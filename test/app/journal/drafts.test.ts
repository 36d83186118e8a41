import { noteStore } from '@stillpond/app/stores/recordStores';
import { endMemberSession } from '@stillpond/app/stores/sessionStore';
import { screen } from '@testing-library/react-native';

import { createNoteInput } from '../../fakeServer/personalRecords';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';
import {
  COMMENT_FIELD,
  listNotes,
  NOTE_FIELD,
  openJournal,
  pressButton,
  storeNote,
  type TestApp,
  typeText,
} from './helpers';

const TEXT = 'A heron on the way to work';

let app: TestApp;

beforeEach(async () => {
  app = await renderApp();
});

async function typeNote(text: string, params?: object) {
  await app.navigate('NoteEditor', params);
  await typeText(NOTE_FIELD, text);
}

function countStoredCopies(text: string) {
  return [...app.phone.keyValueStore.rows.values()].filter((row) => row.includes(text)).length;
}

describe('a draft', () => {
  test('is listed after the app is killed, and reopens', async () => {
    await typeNote(TEXT);

    await app.restart();
    await openJournal(app);
    await pressButton(`Draft. Today. ${TEXT}`);

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(TEXT);
  });

  test('of a review is marked after the app is killed, and reopens', async () => {
    await app.navigate('ReviewForm');
    await typeText(COMMENT_FIELD, TEXT);

    await app.restart();
    await openJournal(app, 'Reviews');
    await pressButton(/Draft/);

    expect(screen.getByLabelText(COMMENT_FIELD)).toHaveDisplayValue(TEXT);
  });

  test('is removed when its note is saved', async () => {
    await typeNote(TEXT);

    await pressButton('Save');

    expect(countStoredCopies(TEXT)).toBe(1);
  });

  test('is erased when its note is deleted', async () => {
    await typeNote(TEXT, { noteId: (await storeNote()).id });

    await pressButton('Delete note');
    await pressButton('Delete');

    expect(countStoredCopies(TEXT)).toBe(0);
  });

  test('gives way to the saved text when it is discarded', async () => {
    const note = await storeNote();
    await typeNote(TEXT, { noteId: note.id });
    await pressButton('Back');
    await app.navigate('NoteEditor', { noteId: note.id });

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(note.text);
  });

  test('does not erase text that was synced after it was begun', async () => {
    const note = await storeNote();
    await typeNote(TEXT, { noteId: note.id });
    await pressButton('Back');
    await storeNote({ ...note, text: 'From the other phone' });

    await app.navigate('NoteEditor', { noteId: note.id });
    await pressButton('Save');

    expect(await listNotes()).toMatchObject([
      { text: TEXT, conflicts: [{ text: 'From the other phone' }] },
    ]);
  });

  test('follows a guest who signs in', async () => {
    await typeNote(TEXT);
    await pressButton('Back');

    await actAndSettle(() => signInTestPhone(app.phone));
    await app.navigate('NoteEditor');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(TEXT);
  });

  test('of a member is hidden once they sign out', async () => {
    await actAndSettle(() => signInTestPhone(app.phone));
    await typeNote(TEXT);
    await pressButton('Back');

    await actAndSettle(endMemberSession);
    await app.navigate('NoteEditor');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('');
  });
});

describe('text over the limit', () => {
  const LONG_TEXT = 'a'.repeat(10_050);

  test('is refused with its length and the reason', async () => {
    await typeNote(LONG_TEXT);

    await pressButton('Save');

    expect(screen.getByText('10,050 of 10,000')).toBeVisible();
    expect(screen.getByText(/Nothing has been cut/)).toBeVisible();
  });

  test('comes back whole after the app is killed', async () => {
    await typeNote(LONG_TEXT);

    await app.restart();
    await app.navigate('NoteEditor');

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(LONG_TEXT);
  });
});

describe('on a full phone', () => {
  beforeEach(async () => {
    app.phone.keyValueStore.isFull = true;
    await typeNote(TEXT);
  });

  test('typing warns that the draft is not stored', () => {
    expect(screen.getByText(/could not store your draft/)).toBeVisible();
  });

  test('a failed save says so and keeps the text', async () => {
    await pressButton('Save');

    expect(screen.getByText(/could not save that.*Your words are still here/)).toBeVisible();
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(TEXT);
  });

  test('the text outlasts the editor, and is saved once there is space', async () => {
    await pressButton('Back');
    app.phone.keyValueStore.isFull = false;

    await app.navigate('NoteEditor');
    await pressButton('Save');

    expect(await listNotes()).toMatchObject([{ text: TEXT }]);
  });
});

test('300 notes of full length survive a save that precedes the first read of the list', async () => {
  for (let index = 0; index < 300; index += 1) {
    await noteStore.save(createNoteInput({ text: '静'.repeat(10_000) }));
  }
  await app.restart();

  await typeNote(TEXT);
  await pressButton('Save');

  expect(await listNotes()).toHaveLength(301);
});
