import { queueMail } from '@stillpond/server/platform/mail/mailQueue';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { db, config, mailbox } = server;

function buildMail(subject: string) {
  return { to: 'heron@example.org', subject, text: 'Hello.' };
}

async function takeSubject() {
  return (await mailbox.takeMail('heron@example.org')).subject;
}

test('mail resumes after the connection is cut while a sent mail is being recorded', async () => {
  await sql`
    create function cut_connection() returns trigger language plpgsql as $$
      begin perform pg_terminate_backend(pg_backend_pid()); return null; end
    $$;
    create trigger cut_connection before delete on graphile_worker._private_jobs
      execute function cut_connection()
  `.execute(db);
  await queueMail(server, buildMail('Before the cut'));
  await takeSubject();
  await expect.poll(() => server.logLines.join()).toContain('Job runner stopped');
  await sql`drop function cut_connection cascade`.execute(db);

  await queueMail(server, buildMail('After the cut'));

  expect(await takeSubject()).toBe('After the cut');
});

test('a mail that a killed process had claimed is sent by the queue repair', async () => {
  await db.transaction().execute(async (transaction) => {
    await queueMail({ db: transaction, config }, buildMail('Abandoned'));
    await sql`
      update graphile_worker._private_jobs
      set locked_by = 'killed-process', locked_at = now() - interval '10 minutes'
      where created_at = now()
    `.execute(transaction);
  });

  await sql`select graphile_worker.add_job('repair_queue')`.execute(db);

  expect(await takeSubject()).toBe('Abandoned');
});
