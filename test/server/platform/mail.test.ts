import { randomUUID } from 'node:crypto';

import { queueMail } from '@stillpond/server/platform/mail/mailQueue';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { setUpServer, waitForJobs } from '../rig/setUpServer';

const server = await setUpServer();
const { db, config, mailbox } = server;

function buildMail(fields = {}) {
  return {
    to: `${randomUUID()}@example.org`,
    subject: 'Your code',
    text: 'It is 123456.',
    ...fields,
  };
}

async function listDeliveries({ to }: { to: string }) {
  await waitForJobs(server);
  return mailbox.mails.filter((mail) => mail.to.includes(to));
}

test('a queued mail arrives by SMTP', async () => {
  const mail = buildMail({ text: 'Grüße, 静かな池' });

  await queueMail(server, mail);

  expect(await listDeliveries(mail)).toMatchObject([
    { subject: 'Your code', text: 'Grüße, 静かな池' },
  ]);
});

test('two processes send a mail once', async () => {
  onTestFinished((await server.startSibling()).stop);
  const mail = buildMail();

  await queueMail(server, mail);

  expect(await listDeliveries(mail)).toHaveLength(1);
});

test('a mail is not sent if its transaction rolls back', async () => {
  const mail = buildMail();
  const transaction = await db.startTransaction().execute();
  await queueMail({ db: transaction, config }, mail);

  await transaction.rollback().execute();

  expect(await listDeliveries(mail)).toEqual([]);
});

test('a mail is not sent after it has expired', async () => {
  const mail = buildMail();

  await queueMail(server, mail, new Date(0));

  expect(await listDeliveries(mail)).toEqual([]);
});

test('a line break in a subject adds no recipient', async () => {
  const mail = buildMail({ subject: 'Hello\r\nBcc: other@example.org' });

  await queueMail(server, mail);

  expect(await listDeliveries(mail)).toMatchObject([
    { to: [mail.to], subject: 'Hello Bcc: other@example.org' },
  ]);
});

describe('while SMTP is down', () => {
  async function queueDuringOutage(mail: ReturnType<typeof buildMail>) {
    const failedJobs = sql`select * from graphile_worker.jobs where last_error is not null`;
    await mailbox.stop();
    await queueMail(server, mail);
    await expect.poll(async () => (await failedJobs.execute(db)).rows).toHaveLength(1);
  }

  async function endOutage() {
    await mailbox.start();
    // Skips the backoff.
    await sql`
      select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())
    `.execute(db);
  }

  test('a mail waits, survives a restart, and then arrives once', async () => {
    const mail = buildMail();
    await queueDuringOutage(mail);

    await endOutage();
    await server.restart();

    expect(await listDeliveries(mail)).toHaveLength(1);
  });

  test('the failure is logged without the recipient', async () => {
    const mail = buildMail();
    onTestFinished(endOutage);

    await queueDuringOutage(mail);

    expect(JSON.parse(server.logLines.at(-1)!)).toMatchObject({
      job: 'send_mail',
      msg: 'Job failed',
    });
    expect(server.logLines.join()).not.toContain(mail.to);
  });
});
