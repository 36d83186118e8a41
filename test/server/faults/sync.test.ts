import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { signInAsMember } from '../rig/callers';
import { createDeployment } from '../rig/deployment';
import { lockTable } from '../rig/tableLock';
import { buildNote, listStoredNoteIds, syncNotes } from './notes';

test('a sync that the server is killed during can be repeated, and loses or doubles nothing', async () => {
  const deployment = await createDeployment();
  const server = await deployment.spawnServer().waitUntilHealthy();
  const member = await signInAsMember(deployment);
  const [acknowledgedNote, interruptedNote] = [buildNote(), buildNote()];
  await syncNotes(member, [acknowledgedNote]);
  const lock = await lockTable(deployment.db, 'personal_records');
  const interruption = syncNotes(member, [interruptedNote]).catch((error) => error);
  await lock.waitForWriter();

  await server.stop('SIGKILL');
  await lock.release();
  await deployment.spawnServer().waitUntilHealthy();
  await syncNotes(member, [interruptedNote]);

  expect(await interruption).toBeInstanceOf(Error);
  expect(await listStoredNoteIds(member)).toEqual([acknowledgedNote.id, interruptedNote.id]);
});

describe('when the database connections are cut', () => {
  const WRITER_COUNT = 8;
  const NOTES_PER_WRITER = 20;
  const WRITES_BETWEEN_CUTS = 25;

  async function startCuttableServer() {
    const deployment = await createDeployment();
    await deployment.spawnServer({ PGAPPNAME: 'server-under-test' }).waitUntilHealthy();
    const termination = sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'server-under-test'
    `;
    return { ...deployment, cutConnections: () => termination.execute(deployment.db) };
  }

  /** Each writer retries a note until it is acknowledged, as the app does. */
  async function writeNotesThroughCuts() {
    const deployment = await startCuttableServer();
    const member = await signInAsMember(deployment);
    const acknowledgedIds: string[] = [];
    const statuses = new Set<number>();

    async function writeNote(note: { id: string }) {
      const sendNote = async () => {
        const { status } = await syncNotes(member, [note]);
        statuses.add(status);
        return status;
      };
      await expect.poll(sendNote).toBe(200);
      const acknowledgedCount = acknowledgedIds.push(note.id);
      if (acknowledgedCount % WRITES_BETWEEN_CUTS === 0) {
        await deployment.cutConnections();
      }
    }

    async function runWriter() {
      for (const note of Array.from({ length: NOTES_PER_WRITER }, buildNote)) {
        await writeNote(note);
      }
    }

    await Promise.all(Array.from({ length: WRITER_COUNT }, runWriter));
    return { member, acknowledgedIds, statuses };
  }

  test('under load, every acknowledged note is stored once and the rest are told to retry', async () => {
    const { member, acknowledgedIds, statuses } = await writeNotesThroughCuts();

    expect((await listStoredNoteIds(member)).sort()).toEqual(acknowledgedIds.sort());
    expect([200, 503]).toEqual(expect.arrayContaining([...statuses]));
  });
});
