import { checkBackup, deleteAccount, signOut } from '@stillpond/app/stores/membership';
import {
  noteStore,
  openDrafts,
  profileStore,
  surveyStore,
} from '@stillpond/app/stores/recordStores';
import { loadSession, useSessionStore } from '@stillpond/app/stores/sessionStore';
import { syncRecords } from '@stillpond/app/stores/syncStore';
import { syncRoutes } from '@stillpond/contract/routes/sync';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createMember } from '../../fakeServer/fixtures';
import { FAKE_PASSWORD } from '../../fakeServer/handlers/accounts';
import { createNoteInput, createSurveyInput } from '../../fakeServer/personalRecords';
import { resetStores } from '../rig/stores';
import { installTestPhone, signInTestPhone, type TestPhone } from '../rig/testPhone';
import { listNoteTexts } from './helpers';

const ada = createMember({ email: 'ada@example.org' });
const ben = createMember({ email: 'ben@example.org' });
let phone: TestPhone;

const saveNote = (text: string) => noteStore.save(createNoteInput({ text }));
const backUpAndSignOut = async () => signOut(await checkBackup());
const getStoredText = () => [...phone.keyValueStore.rows.values()].join();
const listServerNotes = (member: { id: string }) =>
  phone.server.sync.listRecords(member.id, 'notes');

async function restartApp() {
  resetStores();
  await loadSession();
}

async function expireSignIn() {
  phone.server.callersByToken.clear();
  await expect(syncRecords()).rejects.toMatchObject({ code: 'unauthenticated' });
}

/** Runs `action` on storage that stops after `writeCount` writes. Returns whether it stopped. */
async function killAppAfterWrites(writeCount: number, action: () => Promise<unknown>) {
  const { multiSet, multiRemove } = phone.keyValueStore;
  let remainingWrites = writeCount;
  const limitWrites = (write: (items: never) => Promise<void>) => async (items: never) => {
    remainingWrites -= 1;
    return remainingWrites < 0 ? Promise.reject(new Error('Killed')) : write(items);
  };
  Object.assign(phone.keyValueStore, {
    multiSet: limitWrites(multiSet),
    multiRemove: limitWrites(multiRemove),
  });
  await Promise.allSettled([action()]);
  Object.assign(phone.keyValueStore, { multiSet, multiRemove });
  await restartApp();
  return remainingWrites < 0;
}

async function startFreshPhone() {
  phone = installTestPhone();
  await restartApp();
}

beforeEach(startFreshPhone);

describe('signing in', () => {
  test("uploads the guest's notes", async () => {
    await saveNote('As a guest');

    await signInTestPhone(phone, ada);
    await syncRecords();

    expect(listServerNotes(ada)).toMatchObject([{ text: 'As a guest' }]);
  });

  test("keeps the guest's drafts, and uploads none", async () => {
    await openDrafts(z.string()).write('draft', 'Half a thought');

    await signInTestPhone(phone, ada);
    await syncRecords();

    expect(await openDrafts(z.string()).read('draft')).toBe('Half a thought');
    expect(JSON.stringify(phone.server.requests)).not.toContain('Half a thought');
  });

  test("a review that the guest deleted does not delete the member's review of that week", async () => {
    const review = createSurveyInput();
    await signInTestPhone(phone, ada);
    await surveyStore.save(review);
    await backUpAndSignOut();
    await surveyStore.save(review);
    await surveyStore.remove(review.id);

    await signInTestPhone(phone, ada);
    await syncRecords();

    expect(await surveyStore.read(review.id)).toMatchObject(review);
  });

  test('loses nothing, at whichever write the app is killed', async () => {
    const signInAndSync = () => signInTestPhone(phone, ada).then(() => syncRecords());
    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
      await startFreshPhone();
      await saveNote('As a guest');

      wasKilled = await killAppAfterWrites(writeCount, signInAndSync);

      expect(await listNoteTexts()).toEqual(['As a guest']);
      await signInAndSync();
      expect(listServerNotes(ada)).toMatchObject([{ text: 'As a guest', conflicts: [] }]);
    }
  });
});

describe('signing out', () => {
  test('removes backed-up notes from the phone', async () => {
    await signInTestPhone(phone, ada);
    await saveNote("Ada's note");

    await backUpAndSignOut();

    expect(listServerNotes(ada)).toHaveLength(1);
    expect(getStoredText()).not.toContain("Ada's note");
  });

  test('hides what is not backed up until its owner returns', async () => {
    await signInTestPhone(phone, ada);
    phone.network.setOnline(false);
    await saveNote("Ada's note");

    await backUpAndSignOut();

    expect(await listNoteTexts()).toEqual([]);
    await signInTestPhone(phone, ada);
    expect(await listNoteTexts()).toEqual(["Ada's note"]);
  });

  test('neither loses nor shows a note, at whichever write the app is killed', async () => {
    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
      await startFreshPhone();
      await signInTestPhone(phone, ada);
      await saveNote("Ada's note");

      wasKilled = await killAppAfterWrites(writeCount, backUpAndSignOut);

      expect(await listNoteTexts()).toEqual(
        useSessionStore.getState().member ? ["Ada's note"] : [],
      );
      await signInTestPhone(phone, ada);
      await syncRecords();
      expect(await listNoteTexts()).toEqual(["Ada's note"]);
    }
  });
});

test('deleting the account keeps the journal, at whichever write the app is killed', async () => {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
    await startFreshPhone();
    await signInTestPhone(phone, phone.server.accounts.addMember(ada));
    await saveNote("Ada's note");

    wasKilled = await killAppAfterWrites(writeCount, () => deleteAccount(FAKE_PASSWORD, true));

    expect(await listNoteTexts()).toEqual(["Ada's note"]);
  }
  expect(useSessionStore.getState().member).toBeNull();
});

describe('an expired sign-in', () => {
  beforeEach(async () => {
    await signInTestPhone(phone, ada);
    await saveNote("Ada's note");
    await expireSignIn();
  });

  test('leaves the notes readable', async () => {
    await restartApp();

    expect(await listNoteTexts()).toEqual(["Ada's note"]);
  });

  test('gives nothing to a different person who signs in', async () => {
    await noteStore.load();

    await signInTestPhone(phone, ben);
    await syncRecords();

    expect(await listNoteTexts()).toEqual([]);
    expect(listServerNotes(ben)).toEqual([]);
  });

  test('uploads the notes when their owner signs in after someone else', async () => {
    await signInTestPhone(phone, ben);
    await backUpAndSignOut();

    await signInTestPhone(phone, ada);
    await syncRecords();

    expect(listServerNotes(ada)).toMatchObject([{ text: "Ada's note" }]);
  });
});

test('a response that arrives after another person has signed in does not show', async () => {
  await signInTestPhone(phone, ada);
  await saveNote("Ada's note");
  const releaseResponses = phone.server.delay(syncRoutes.syncCollection);
  const sync = syncRecords(['notes']);
  await waitFor(() => expect(phone.server.requests).toHaveLength(1));

  await signInTestPhone(phone, ben);
  await noteStore.load();
  releaseResponses();
  await sync;

  expect(await listNoteTexts()).toEqual([]);
});

test('a launch and a sync with nothing to do read no note', async () => {
  await signInTestPhone(phone, ada);
  const note = createNoteInput();
  await noteStore.save(note);
  await syncRecords();
  const getItem = jest.spyOn(phone.keyValueStore, 'getItem');
  const multiGet = jest.spyOn(phone.keyValueStore, 'multiGet');

  await restartApp();
  await profileStore.load();
  await syncRecords();

  expect([...getItem.mock.calls, ...multiGet.mock.calls].join()).not.toContain(note.id);
});
