import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createCrashReport } from '@stillpond/app/utils/crashReport';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { createSurveyInput } from '../../fakeServer/personalRecords';
import { signInAsMember } from '../rig/callers';
import { dumpDatabase } from '../rig/databaseDump';
import { setUpServer } from '../rig/setUpServer';
import { createNote, listRecords, putRecords } from './requests';
import { createPhones, syncAll, type SyncPhone } from './syncPhone';

const MARKER = 'zq-private-marker';
const NEW_SECRET = 'a new secret of at least thirty-two characters';

const server = await setUpServer();
const { db } = server;

/** Returns the errors that the phone would hand to its crash reporter. */
async function triggerErrors(phone: SyncPhone) {
  const errors: unknown[] = [];
  const collectError = (error: unknown) => errors.push(error);
  const headers = { 'content-type': 'application/json' };
  await phone.member.fetch(`/sync/notes?q=${MARKER}`, { method: 'PUT', headers, body: MARKER });
  await putRecords(phone.member, [createNote({ text: MARKER, mood: MARKER })], { cursor: MARKER });

  await phone.saveNote('long', MARKER.repeat(1_000)).catch(collectError);
  await phone.saveNote('refused', MARKER);
  await sql`alter table personal_records add constraint fault check (false) not valid`.execute(db);
  await phone.sync().catch(collectError);
  await sql`alter table personal_records drop constraint fault`.execute(db);

  phone.keyValueStore.multiSet = (rows) => Promise.reject(new Error(`${rows}\n    at ${MARKER}`));
  await phone.saveNote('unsaved', MARKER).catch(collectError);
  return errors;
}

test('a marker in a note reaches no log, crash report or database dump', async () => {
  const [phone, otherPhone] = await createPhones(server);
  await phone.save('surveys', createSurveyInput({ comment: MARKER }));
  await phone.sync('surveys');
  await phone.saveNote('note', `${MARKER} here`);
  await otherPhone.saveNote('note', `${MARKER} there`);
  await syncAll([phone, otherPhone]);

  const errors = await triggerErrors(phone);

  expect(JSON.stringify(await listRecords(phone.member))).toContain(MARKER);
  expect([errors.length, server.logLines.join()]).toEqual([3, expect.stringContaining('failed')]);
  expect(server.logLines.join()).not.toContain(MARKER);
  expect(JSON.stringify(errors.map((error) => createCrashReport(error, 'sync')))).not.toContain(
    MARKER,
  );
  expect(await dumpDatabase(server)).not.toContain(MARKER);
});

test('a row moved to another account is not decrypted, and does not block that account', async () => {
  const [owner, otherMember] = [await signInAsMember(server), await signInAsMember(server)];
  await putRecords(owner, [createNote({ text: MARKER })]);
  await putRecords(otherMember, [createNote({ text: 'Their own' })]);

  await db
    .updateTable('personalRecords')
    .set({ memberId: otherMember.id })
    .where('memberId', '=', owner.id)
    .execute();

  expect(await listRecords(otherMember)).toMatchObject([{ text: 'Their own' }]);
});

test('the server refuses to start with the wrong secret', async () => {
  await expect(server.startSibling({ SECRET_KEY: `not ${NEW_SECRET}` })).rejects.toThrow(
    'SECRET_KEY is not the secret that protects this database',
  );
});

test('after change-secret, the new secret reads the old notes', async () => {
  const member = await signInAsMember(server);
  await putRecords(member, [createNote({ text: 'Written before' })]);

  const cliPath = path.join(PROJECT_DIRECTORY, 'server/src/cli.ts');
  const env = { ...process.env, ...server.settings };
  const command = promisify(execFile)(
    process.execPath,
    ['--import=tsx', cliPath, 'change-secret'],
    { env },
  );
  command.child.stdin!.end(`${NEW_SECRET}\r\n`);
  await command;
  await server.restart({ SECRET_KEY: NEW_SECRET });

  expect(await listRecords(member)).toMatchObject([{ text: 'Written before' }]);
});
