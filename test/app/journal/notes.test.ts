import { noteStore, practiceSessionStore } from '@stillpond/app/stores/recordStores';
import { screen, waitFor } from '@testing-library/react-native';

import { CODES, COURSES } from '../../fakeServer/fixtures';
import { createSessionInput } from '../../fakeServer/personalRecords';
import { listTexts, pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { createTestPhone } from '../rig/testPhone';
import {
  listNotes,
  NOTE_FIELD,
  openJournal,
  pressButton,
  renderJournal,
  storeNote,
  typeText,
} from './helpers';

describe('the list', () => {
  test('orders notes by date, then by time of writing, newest first', async () => {
    const app = await renderApp();
    await storeNote({ text: 'Entry at nine', createdAt: '2027-01-20T09:00:00Z' });
    await storeNote({ text: 'Entry about yesterday', date: '2027-01-19' });
    await storeNote({ text: 'Entry at ten' });

    await openJournal(app);

    expect(listTexts(/^Entry/)).toEqual(['Entry at ten', 'Entry at nine', 'Entry about yesterday']);
  });

  test("shows each day's latest mood in the week strip", async () => {
    await renderJournal();

    await storeNote({ mood: 1, createdAt: '2027-01-20T08:00:00Z' });
    await storeNote({ mood: 4, createdAt: '2027-01-20T09:00:00Z' });
    await storeNote({ mood: null });

    expect(screen.getByLabelText(/^Wednesday.*: Good$/)).toBeVisible();
  });

  test('narrows to the notes that match a search', async () => {
    await renderJournal();
    await storeNote({ text: 'At the Café' });
    await storeNote({ text: 'On the bus' });

    await typeText('Search your notes', 'cafe');

    await waitFor(() => expect(listTexts(/Café|bus/)).toEqual(['At the Café']));
  });

  test('stays readable from the code screen after a revocation', async () => {
    const app = await renderApp();
    await storeNote({ text: 'Still mine' });
    app.server.revokeCode();
    await app.restart();

    await pressButton('My notes');
    await pressButton(/Still mine/);

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue('Still mine');
  });
});

describe('the editor', () => {
  test('saves the date, the mood and the linked practice', async () => {
    const app = await renderApp();
    const session = createSessionInput({ title: 'A walk', date: '2027-01-18' });
    await actAndSettle(() => practiceSessionStore.save(session));
    await app.navigate('NoteEditor');

    await typeText('Date', '2027-01-18');
    await pressControl('radio', /mood 2 of 5/);
    await pressButton(/^Linked practice/);
    await pressControl('radio', 'A walk');
    await pressButton('Save');

    expect(await listNotes()).toMatchObject([
      { date: '2027-01-18', mood: 2, sessionId: session.id },
    ]);
  });

  test('refuses a note with neither text nor mood', async () => {
    const app = await renderApp();
    await app.navigate('NoteEditor');

    await typeText(NOTE_FIELD, ' \n');
    await pressButton('Save');

    expect(screen.getByText('Please write a few words, or choose a mood.')).toBeVisible();
  });

  test('keeps the note when its deletion is cancelled', async () => {
    const app = await renderApp();
    await app.navigate('NoteEditor', { noteId: (await storeNote()).id });

    await pressButton('Delete note');
    await pressButton('Cancel');

    expect(await listNotes()).toHaveLength(1);
  });

  test("continues the note that the finish screen's mood began", async () => {
    const app = await renderApp();
    const session = createSessionInput();
    await actAndSettle(() => practiceSessionStore.save(session));
    await app.navigate('PracticeFinished', { sessionId: session.id });
    await pressControl('radio', /mood 4 of 5/);

    await pressButton('Add a note');
    await typeText(NOTE_FIELD, 'Quiet');
    await pressButton('Save');

    expect(await listNotes()).toMatchObject([{ text: 'Quiet', mood: 4, sessionId: session.id }]);
  });
});

describe('a worksheet', () => {
  const ACTION_PLAN = { worksheet: { courseId: COURSES.stress.id, week: 7 } };

  async function renderAppWithActionPlan() {
    const app = await renderApp();
    await app.navigate('NoteEditor', ACTION_PLAN);
    await typeText('What I will do', 'Ring Sam');
    await pressButton('Save');
    return app;
  }

  test("opens from Today, and is saved with the week's prompts", async () => {
    const phone = createTestPhone();
    phone.clock.setTime('2027-01-13T10:00:00Z');
    await renderApp({ phone, code: CODES.group });

    await pressButton('Write: Pleasant moments');
    await typeText('What happened?', 'Sun on the window');
    await pressButton('Save');

    expect((await listNotes())[0]?.worksheet?.entries).toEqual([
      { prompt: 'What happened?', answer: 'Sun on the window' },
      { prompt: 'What did you feel in your body?', answer: '' },
    ]);
  });

  test('that is an action plan opens from the help screen', async () => {
    const app = await renderAppWithActionPlan();

    await app.navigate('Help');
    await pressButton(/action plan/);

    expect(screen.getByLabelText('What I will do')).toHaveDisplayValue('Ring Sam');
  });

  test('that is an action plan reopens with its answers', async () => {
    const app = await renderAppWithActionPlan();

    await app.navigate('NoteEditor', ACTION_PLAN);

    expect(screen.getByLabelText('What I will do')).toHaveDisplayValue('Ring Sam');
  });
});

describe('text that arrives while its note is being edited', () => {
  beforeEach(async () => {
    await renderJournal();
    const note = await storeNote({ text: 'Original' });
    await pressButton(/Original/);
    await typeText(NOTE_FIELD, 'From this phone');
    await actAndSettle(() => noteStore.save({ ...note, text: 'From the other phone' }));
    await pressButton('Save');
    await pressButton('Compare versions');
  });

  test('can be restored, which keeps the text that it replaces', async () => {
    await pressButton('Restore this version');

    expect(await listNotes()).toMatchObject([
      { text: 'From the other phone', conflicts: [{ text: 'From this phone' }] },
    ]);
  });

  test('can be kept as a note of its own', async () => {
    await pressButton('Keep both as separate notes');

    expect(await listNotes()).toMatchObject([
      { text: 'From this phone', conflicts: [] },
      { text: 'From the other phone', conflicts: [] },
    ]);
  });

  test('can be discarded', async () => {
    await pressButton('Discard this version');
    await pressButton('Discard');

    expect(await listNotes()).toMatchObject([{ text: 'From this phone', conflicts: [] }]);
  });
});
