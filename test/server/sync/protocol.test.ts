import { randomUUID } from 'node:crypto';

import { syncRoutes } from '@stillpond/contract/routes/sync';
import { loadDataKey } from '@stillpond/server/features/sync/dataKey';
import { encryptRecord } from '@stillpond/server/features/sync/recordCipher';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';

import { joinAsGuest, signInAsMember } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createNote, EARLIER, LATER, listRecords, putRecords } from './requests';

const server = await setUpServer();
const { db, clock, config } = server;
let member: Awaited<ReturnType<typeof signInAsMember>>;

beforeEach(async () => {
  member = await signInAsMember(server);
});

describe('records without a version vector', () => {
  test('the latest updatedAt wins, in whichever order they arrive', async () => {
    const note = createNote();

    await putRecords(member, [note]);
    await putRecords(member, [{ ...note, text: 'Later', updatedAt: LATER }, note]);
    await putRecords(member, [note]);

    expect(await listRecords(member)).toMatchObject([{ text: 'Later' }]);
  });

  test('a client that loses gets the winner back, though its cursor is past it', async () => {
    const note = createNote();
    const { cursor } = await putRecords(member, [{ ...note, text: 'Later', updatedAt: LATER }]);

    expect((await putRecords(member, [note], { cursor })).items).toMatchObject([{ text: 'Later' }]);
  });

  test('a stamp in the future counts as now', async () => {
    const note = createNote({ updatedAt: '2099-01-01T00:00:00Z' });
    await putRecords(member, [note]);

    clock.advance(1_000);
    await putRecords(member, [{ ...note, text: 'Today', updatedAt: clock.now().toISOString() }]);

    expect(await listRecords(member)).toMatchObject([{ text: 'Today' }]);
  });

  test('a deletion erases the text, even if the client sends it', async () => {
    await putRecords(member, [createNote({ deleted: true, mood: 2 })]);

    expect(await listRecords(member)).toMatchObject([{ deleted: true, text: '', mood: null }]);
  });

  test.each([
    ['notes', { text: 'a\0\uD800', createdAt: EARLIER, updatedAt: LATER, mood: null }],
    ['sessions', { trackId: randomUUID(), startedAt: EARLIER, listenedSec: 60, completed: false }],
    ['surveys', { week: 1, daysPractised: 5, ease: 3, obstacles: ['time'], submittedAt: EARLIER }],
  ])('%s need only their basic fields', async (collection, fields) => {
    await putRecords(member, [{ id: randomUUID(), ...fields }], { collection });

    expect(await listRecords(member, collection)).toMatchObject([fields]);
  });
});

test('invalid records are reported, and do not block the rest', async () => {
  const note = createNote();

  const page = await putRecords(member, [
    null,
    createNote({ mood: 9 }),
    note,
    { startedAt: { toString: 1 } },
  ]);

  expect(page.items).toMatchObject([note]);
  expect(page.rejected).toMatchObject([
    { index: 0 },
    { index: 1, message: expect.stringContaining('mood') },
    { index: 3 },
  ]);
});

describe('cursors', () => {
  test('return only what has changed', async () => {
    const { cursor } = await putRecords(member, [createNote()]);
    await putRecords(member, [createNote({ text: 'New' })]);

    expect((await putRecords(member, [], { cursor })).items).toMatchObject([{ text: 'New' }]);
  });

  test('page through records that share one stamp', async () => {
    const notes = Array.from({ length: 501 }, () => createNote());
    await putRecords(member, notes.slice(1));

    const first = await putRecords(member, notes.slice(0, 1));
    const second = await putRecords(member, [], { cursor: first.cursor });

    expect([first, second].map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
      [500, true],
      [1, false],
    ]);
  });

  test("read only the uploaded record, not the member's others", async () => {
    const notes = Array.from({ length: 400 }, () => createNote());
    const { cursor } = await putRecords(member, notes);
    const countReads = sql<{ count: number }>`
      select seq_tup_read + idx_tup_fetch as count
      from pg_stat_xact_user_tables where relname = 'personal_records'
    `;

    const readCount = await db.transaction().execute(async (transaction) => {
      const before = await countReads.execute(transaction);
      await sql`select read_changes(${member.id}, 'notes', ${cursor}, ${[notes.at(-1)!.id]}, 500, 1000)`.execute(
        transaction,
      );
      return (await countReads.execute(transaction)).rows[0]!.count - before.rows[0]!.count;
    });

    expect(readCount).toBe(1);
  });

  test.each(['not a cursor', randomUUID()])('start again when unknown (%#)', async (cursor) => {
    await putRecords(member, [createNote()]);

    expect(await putRecords(member, [], { cursor })).toMatchObject({ reset: true, items: [{}] });
  });

  test('cannot pass a write that commits late', async () => {
    const [slowNote, fastNote] = [createNote(), createNote()];
    const dataKey = await loadDataKey(db, config.secretKey);
    const owner = { memberId: member.id, collection: 'notes' } as const;
    const uploads = JSON.stringify([
      encryptRecord(dataKey, owner, { ...slowNote, versionVector: {} } as never),
    ]);
    const transaction = await db.startTransaction().execute();
    await sql`select write_records(${member.id}, 'notes', ${uploads})`.execute(transaction);

    const page = putRecords(member, [fastNote]);
    const listWaiters = sql`
      select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
    `;
    try {
      await expect.poll(async () => (await listWaiters.execute(db)).rows).toHaveLength(1);
    } finally {
      await transaction.commit().execute();
    }

    expect((await page).items).toMatchObject([slowNote, fastNote]);
  });
});

describe('clearing a collection', () => {
  const clearNotes = (client: typeof member, cursor: string) =>
    client.send(syncRoutes.clearCollection, { params: { collection: 'notes' }, body: { cursor } });

  test('removes only the records that the caller has downloaded', async () => {
    const { cursor } = await putRecords(member, [createNote()]);
    await putRecords(member, [createNote({ text: 'Newer' })]);

    await clearNotes(member, cursor);

    expect(await listRecords(member)).toMatchObject([{ text: 'Newer' }]);
  });

  test('tells each phone that its records are no longer backed up', async () => {
    const { cursor } = await putRecords(member, [createNote()]);

    await clearNotes(member, cursor);

    expect(await putRecords(member, [], { cursor })).toMatchObject({ reset: true });
  });

  test("leaves another member's records", async () => {
    await putRecords(member, [createNote()]);
    const otherMember = await signInAsMember(server);
    const { cursor } = await putRecords(otherMember, [createNote()]);

    await clearNotes(otherMember, cursor);

    expect(await listRecords(member)).toHaveLength(1);
  });
});

describe('access', () => {
  test("one member can neither read nor replace another's record", async () => {
    const note = createNote({ text: 'Mine' });
    const { cursor } = await putRecords(member, [note]);
    const otherMember = await signInAsMember(server);

    const page = await putRecords(otherMember, [{ ...note, text: 'Theirs', updatedAt: LATER }], {
      cursor,
    });

    expect(page.items).toMatchObject([{ text: 'Theirs' }]);
    expect(await listRecords(member)).toMatchObject([{ text: 'Mine' }]);
  });

  test("records that name another member are refused under this member's token", async () => {
    const { error } = await putRecords(member, [createNote()], { memberId: randomUUID() });

    expect([error.code, await listRecords(member)]).toEqual(['unauthenticated', []]);
  });

  test('a guest cannot sync', async () => {
    expect((await putRecords(await joinAsGuest(server), [])).error.code).toBe(
      'membership_required',
    );
  });

  test('a member whose code is revoked can', async () => {
    await db
      .updateTable('accessCodes')
      .set({ active: false })
      .where('id', '=', member.codeId)
      .execute();

    expect((await putRecords(member, [createNote()])).items).toHaveLength(1);
  });
});
