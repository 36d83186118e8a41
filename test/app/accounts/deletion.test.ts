import { setNotesBackup } from '@stillpond/app/stores/notesBackupStore';
import { syncRecords } from '@stillpond/app/stores/syncStore';

import { FAKE_PASSWORD } from '../../fakeServer/handlers/accounts';
import { listNotes, storeNote, typeText } from '../journal/helpers';
import { actAndSettle } from '../rig/renderApp';
import { getMember, openAccount, pressLastControl } from './helpers';

const TEXT = 'Rain on the roof';

let app: Awaited<ReturnType<typeof openAccount>>;
let noteId: string;

const dumpStorage = () => [...app.phone.keyValueStore.rows].join();

async function deleteAccount(journalChoice: RegExp) {
  await pressLastControl('Delete account');
  await pressLastControl(journalChoice, 'radio');
  await typeText('Password', FAKE_PASSWORD);
  await pressLastControl('Delete my account');
  await pressLastControl('Delete');
}

beforeEach(async () => {
  app = await openAccount();
  ({ id: noteId } = await storeNote({ text: TEXT }));
  await actAndSettle(syncRecords);
});

test('deleting the account can erase the journal from the phone', async () => {
  await deleteAccount(/^Remove/);

  expect(app.server.accounts.accountsByEmail.size).toBe(0);
  expect(await listNotes()).toEqual([]);
  expect(dumpStorage()).not.toContain(TEXT);
});

describe('deleting the account and keeping the journal', () => {
  test('leaves a guest with the notes', async () => {
    await deleteAccount(/^Keep/);

    expect(getMember()).toBeNull();
    expect(await listNotes()).toMatchObject([{ text: TEXT }]);
  });

  test('fetches the notes that only the server has, although backup is off', async () => {
    await actAndSettle(() => setNotesBackup(false));
    const [note] = app.server.sync.listRecords(app.member.id, 'notes');
    app.server.sync.addRecord(app.member.id, 'notes', { ...note!, id: 'from-another-phone' });

    await deleteAccount(/^Keep/);

    expect(await listNotes()).toHaveLength(2);
  });

  test('uploads no note while backup is off', async () => {
    await actAndSettle(() => setNotesBackup(false));
    await storeNote({ text: 'Between us' });

    await deleteAccount(/^Keep/);

    expect(JSON.stringify(app.server.requests)).not.toContain('Between us');
  });

  test('does not erase a note that storage fails to read', async () => {
    const { rows, unreadableKeys } = app.phone.keyValueStore;
    unreadableKeys.add([...rows.keys()].find((key) => key.endsWith(`notes#${noteId}`))!);

    await deleteAccount(/^Keep/);
    unreadableKeys.clear();
    await app.restart();

    expect(await listNotes()).toMatchObject([{ text: TEXT }]);
  });
});

describe('after the account was deleted on another phone', () => {
  beforeEach(async () => {
    app.server.accounts.accountsByEmail.clear();
    app.server.callersByToken.clear();
    await app.setAppState('active');
  });

  test('the person can keep the journal as a guest', async () => {
    await pressLastControl(/^Keep my journal/);
    await pressLastControl('Keep');

    expect(getMember()).toBeNull();
    expect(await listNotes()).toMatchObject([{ text: TEXT }]);
  });

  test('the person can erase the journal', async () => {
    await pressLastControl(/^Remove my journal/);
    await pressLastControl('Remove');

    expect(getMember()).toBeNull();
    expect(dumpStorage()).not.toContain(TEXT);
  });
});
