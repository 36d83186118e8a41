import { restoreConflict } from '@stillpond/app/services/records/recordService';
import { DAY_MS, MINUTE_MS } from '@stillpond/server/platform/clock';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import {
  createNoteInput,
  createProfileInput,
  createSessionInput,
  createSurveyInput,
  createTickInput,
} from '../../fakeServer/personalRecords';
import { setUpServer } from '../rig/setUpServer';
import { createNote, listRecords, putRecords } from './requests';
import { backUpServer, createPhones, syncAll, type SyncPhone } from './syncPhone';

const server = await setUpServer();
let first: SyncPhone;
let second: SyncPhone;
let third: SyncPhone;

beforeEach(async () => {
  [first, second, third] = await createPhones(server);
});

async function saveNotes(phone: SyncPhone, count: number, idPrefix: string, text = 'Calm') {
  for (let index = 0; index < count; index += 1) {
    await phone.saveNote(`${idPrefix}-${index}`, text);
  }
}

test('three practices made offline and synced twice are exactly three', async () => {
  await Promise.all([1, 2, 3].map(() => first.save('sessions', createSessionInput())));

  await first.syncAndLoseResponse('sessions');
  await first.sync('sessions');

  expect(await listRecords(first.member, 'sessions')).toHaveLength(3);
  expect(await first.scope.replicas.sessions.countPending()).toBe(0);
});

test('110 notes of full length all upload at the first sign-in', async () => {
  await saveNotes(first, 110, 'note', '静'.repeat(10_000));

  await first.sync();
  await second.sync();

  expect(await second.list()).toHaveLength(110);
});

test('an edit made while its note is being uploaded goes up too', async () => {
  await first.saveNote('note', 'Before');

  await first.sync(
    'notes',
    vi.fn().mockImplementationOnce(() => first.saveNote('note', 'During')),
  );

  expect(await listRecords(first.member)).toMatchObject([{ text: 'During', conflicts: [] }]);
});

describe('one odd note does not block the rest', () => {
  let key: string;

  beforeEach(async () => {
    await saveNotes(first, 2, 'note');
    key = [...first.keyValueStore.rows.keys()].find((name) => name.endsWith('notes#note-0'))!;
  });

  function saveOversizedNote() {
    first.maxRequestLength = 200_000;
    const entries = Array(30).fill({ prompt: 'And then?', answer: 'a'.repeat(10_000) });
    const worksheet = { kind: 'record', title: 'Moments', entries };
    return first.save('notes', createNoteInput({ id: 'note-0', worksheet }));
  }

  test.each([
    ['damaged', () => first.keyValueStore.rows.set(key, '{"text":')],
    ['unreadable', () => first.keyValueStore.unreadableKeys.add(key)],
    ['too large to send', saveOversizedNote],
  ])('when it is %s', async (_fault, applyFault) => {
    await applyFault();

    await first.sync();

    expect(await listRecords(first.member)).toMatchObject([{ id: 'note-1' }]);
  });
});

describe('a note that two phones have', () => {
  beforeEach(async () => {
    first.clockOffsetMs = -2 * MINUTE_MS;
    await first.saveNote('note', 'Original');
    await syncAll([first, second]);
  });

  test('edited on both: the later wins, and the other text can be restored', async () => {
    const earlierRevision = await first.saveNote('note', 'Earlier');
    await second.saveNote('note', 'Later');

    await syncAll([second, first]);
    expect(await first.list()).toMatchObject([{ text: 'Later' }]);

    await restoreConflict(second.scope.replicas.notes, 'note', earlierRevision!);
    await syncAll([second, first]);
    expect(await first.list()).toMatchObject([{ text: 'Earlier' }]);
  });

  test('edited on both with one stamp: the first upload wins, and both texts stay', async () => {
    first.clockOffsetMs = second.clockOffsetMs = -DAY_MS;
    await first.saveNote('note', 'First');
    await second.saveNote('note', 'Second');

    await syncAll([first, second]);

    expect(await first.list()).toMatchObject([{ text: 'First', conflicts: [{ text: 'Second' }] }]);
  });

  test('deleted on one: its text is erased on the other', async () => {
    await first.removeNote('note');

    await syncAll([first, second]);

    expect([...second.keyValueStore.rows.values()].join()).not.toContain('Original');
  });

  test('edited, then deleted elsewhere: the edit stays restorable', async () => {
    await first.saveNote('note', 'Edited');
    await second.removeNote('note');

    await syncAll([first, second]);

    expect(await first.list()).toMatchObject([{ deleted: true, conflicts: [{ text: 'Edited' }] }]);
  });

  test('deleted, then edited elsewhere: it comes back', async () => {
    await first.removeNote('note');
    await second.saveNote('note', 'Edited');

    await syncAll([first, second]);

    expect(await first.list()).toMatchObject([{ deleted: false, text: 'Edited', conflicts: [] }]);
  });

  test('edited on a slow clock over an edit from a fast one: the knowing edit wins', async () => {
    [first.clockOffsetMs, second.clockOffsetMs] = [DAY_MS, -DAY_MS];
    await first.saveNote('note', 'Fast');
    await first.syncAndLoseResponse();
    await second.sync();

    await second.saveNote('note', 'Slow');
    await syncAll([second, first]);

    expect(await first.list()).toMatchObject([{ text: 'Slow', conflicts: [] }]);
  });

  test('edited later by a client without version vectors: that edit wins', async () => {
    const updatedAt = new Date().toISOString();

    await putRecords(first.member, [createNote({ id: 'note', text: 'From a script', updatedAt })]);
    await first.sync();

    expect(await first.list()).toMatchObject([{ text: 'From a script' }]);
  });
});

describe('a server restored from an older backup', () => {
  beforeEach(async () => {
    await saveNotes(first, 2, 'old');
    await first.sync();
    const restoreServer = await backUpServer(server, first.member.id);
    await saveNotes(first, 3, 'new');
    await first.sync();
    await restoreServer();
  });

  test('gets the five notes on the phone again', async () => {
    await first.sync();

    expect(await first.list()).toHaveLength(5);
    expect(await listRecords(first.member)).toHaveLength(5);
  });

  test('gets them even after another phone has written past the old cursor', async () => {
    await saveNotes(third, 4, 'other');
    await third.sync();

    await first.sync();

    expect(await first.list()).toHaveLength(9);
    expect(await listRecords(first.member)).toHaveLength(9);
  });
});

test.each([false, true])(
  "a new phone's automatic profile loses to the stored one (automatic: %s)",
  async (automatic) => {
    first.clockOffsetMs = -DAY_MS;
    await first.save('profile', createProfileInput({ startDate: '2020-03-01', automatic }));
    await second.save('profile', createProfileInput({ automatic: true }));

    await syncAll([first, second], 'profile');

    expect(await second.list('profile')).toMatchObject([{ startDate: '2020-03-01' }]);
  },
);

test.each([
  ['surveys', createSurveyInput()],
  ['ticks', createTickInput()],
] as const)('%s made on two phones are one record', async (collection, input) => {
  await first.save(collection, input);
  await second.save(collection, input);

  await syncAll([first, second], collection);

  expect(await first.list(collection)).toMatchObject([input]);
});
