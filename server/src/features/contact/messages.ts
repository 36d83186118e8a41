import { randomUUID } from 'node:crypto';

import type { ContactMessage } from '@stillpond/contract/records/contact';
import type { NewContactMessage } from '@stillpond/contract/routes/contact';

import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import { type Page, toPage } from '../../platform/http/paging';
import type { Server } from '../../platform/server';
import { mailStaff } from '../staff/mailStaff';
import { selectMessages, toContactMessage } from './messageRecords';
import { matchSender, type Sender } from './senders';

const PAGE_SIZE = 50;

export async function listMessages(
  db: Database,
  sender: Sender,
  cursor: string | undefined,
): Promise<Page<ContactMessage>> {
  const rows = await selectMessages(db)
    .where(matchSender(sender))
    .$if(cursor !== undefined, (query) => query.where('position', '<', Number(cursor)))
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, toContactMessage);
}

/** If `sender` has used the message's id before, this updates that message. `db` is a transaction. */
export async function sendMessage(
  { db, clock, config }: Pick<Server, 'db' | 'clock' | 'config'>,
  sender: Sender & { groupId: string | null },
  message: NewContactMessage,
): Promise<ContactMessage> {
  const id = message.id ?? randomUUID();
  const insertedRow = await db
    .insertInto('contactMessages')
    .values({ ...message, ...sender, id, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!insertedRow) {
    return repeatMessage(db, sender, id, message);
  }

  await mailStaff(
    { db, config },
    {
      subject: 'A new message is in your inbox',
      text: 'Someone has written to you through Contact. You can read and answer it here:',
      consolePath: `/inbox/${id}`,
    },
  );
  return toContactMessage({ ...insertedRow, answeredBy: null });
}

/** Handles the retry of a request whose response was lost. The sender may have changed it since. */
async function repeatMessage(
  db: Database,
  sender: Sender,
  messageId: string,
  { category, body }: NewContactMessage,
): Promise<ContactMessage> {
  const row = await selectMessages(db)
    .where('id', '=', messageId)
    .where(matchSender(sender))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (row?.category === category && row.body === body) {
    return toContactMessage(row);
  }
  if (row?.status !== 'open') {
    const advice = 'Sending this again will make it a new message.';
    throw new ApiError(
      'already_exists',
      `Your earlier try did arrive, and has been read. ${advice}`,
    );
  }
  await db
    .updateTable('contactMessages')
    .set({ category, body, version: row.version + 1 })
    .where('id', '=', messageId)
    .execute();
  return toContactMessage({ ...row, category, body });
}
