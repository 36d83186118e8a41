import { setLockEnabled } from '@stillpond/app/stores/journal/lockStore';
import { surveyStore } from '@stillpond/app/stores/recordStores';
import { screen } from '@testing-library/react-native';

import { COURSES } from '../../fakeServer/fixtures';
import { createSurveyInput } from '../../fakeServer/personalRecords';
import { pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { NOTE_FIELD, openJournal, pressButton, storeNote, type TestApp, typeText } from './helpers';

const SECRET = 'Only for me';
const NOTE_ID = 'secret-note';
const LOCK_SWITCH = 'Lock my journal';

let app: TestApp;

function expectLocked() {
  const options = { includeHiddenElements: true };
  expect(screen.getByText('Your journal is locked')).toBeVisible();
  expect(screen.queryByText(SECRET, options)).toBeNull();
  expect(screen.queryByDisplayValue(SECRET, options)).toBeNull();
}

async function leaveAndReturn() {
  await app.setAppState('background');
  await app.setAppState('active');
}

beforeEach(async () => {
  app = await renderApp();
});

test('the lock cannot be turned on without a passcode', async () => {
  app.phone.deviceLock.hasPasscode = false;
  await app.navigate('JournalData');

  await pressControl('switch', LOCK_SWITCH);

  expect(screen.getByRole('switch', { name: LOCK_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/set a passcode/)).toBeOnTheScreen();
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await storeNote({ id: NOTE_ID, text: SECRET });
    await actAndSettle(() => surveyStore.save(createSurveyInput({ comment: SECRET })));
    await actAndSettle(() => setLockEnabled(true));
    app.phone.deviceLock.acceptsUnlock = false;
  });

  test.each([
    ['Tabs', { screen: 'Journal' }],
    ['Notes', undefined],
    ['NoteEditor', { noteId: NOTE_ID }],
    ['NoteEditor', { worksheet: { courseId: COURSES.stress.id, week: 2 } }],
    ['ReviewForm', undefined],
    ['JournalConflicts', undefined],
    ['JournalData', undefined],
    ['Register', undefined],
    ['SignIn', undefined],
    ['Account', undefined],
  ])('a refused prompt keeps %s %j closed', async (name, params) => {
    await leaveAndReturn();

    await app.navigate(name, params);

    expectLocked();
  });

  test('the app starts locked, and hidden from the app switcher', async () => {
    app.phone.deviceLock.isPreviewHidden = false;

    await app.restart();
    await openJournal(app);

    expectLocked();
    expect(app.phone.deviceLock.isPreviewHidden).toBe(true);
  });

  test('opening the journal prompts without a further tap', async () => {
    await leaveAndReturn();
    app.phone.deviceLock.acceptsUnlock = true;

    await openJournal(app);

    expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  });

  test('leaving the app hides an open editor, and unlocking restores its unsaved text', async () => {
    await app.navigate('NoteEditor');
    await typeText(NOTE_FIELD, SECRET);

    await leaveAndReturn();
    expectLocked();

    app.phone.deviceLock.acceptsUnlock = true;
    await pressButton('Unlock');
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue(SECRET);
  });

  test('leaving the app to fetch a mailed code keeps the registration open', async () => {
    await app.navigate('Register');
    await typeText('Display name', 'Quiet Heron');

    await leaveAndReturn();

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Quiet Heron');
  });

  test('a refused prompt cannot turn the lock off, even while unlocked', async () => {
    await app.navigate('JournalData');

    await pressControl('switch', LOCK_SWITCH);

    expect(screen.getByRole('switch', { name: LOCK_SWITCH })).toBeChecked();
  });

  test("removing the phone's passcode leaves the journal readable", async () => {
    await leaveAndReturn();
    app.phone.deviceLock.hasPasscode = false;

    await openJournal(app);

    expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  });

  test('a phone without a passcode can turn the lock off', async () => {
    app.phone.deviceLock.hasPasscode = false;
    await app.navigate('JournalData');

    await pressControl('switch', LOCK_SWITCH);

    expect(screen.getByRole('switch', { name: LOCK_SWITCH })).not.toBeChecked();
    expect(app.phone.deviceLock.isPreviewHidden).toBe(false);
  });
});
