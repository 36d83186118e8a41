import type { Answer, InboxMessage } from '@stillpond/contract/routes/admin/inbox';
import type { AdminPage } from '@stillpond/contract/routes/admin/list';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type ChangeContext, writeAuditEntry } from '../../platform/admin/auditLog';
import { fetchPage, type ListQuery, matchValue } from '../../platform/admin/listing';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';
import { queueMail } from '../../platform/mail/mailQueue';
import type { Server } from '../../platform/server';
import { type MessageRow, selectMessages, toContactMessage } from './messageRecords';

type InboxRow = MessageRow & Pick<InboxMessage, 'senderName' | 'groupName'>;

const SENDER_NAME = sql<string | null>`(
  select display_name from members where members.id = contact_messages.member_id
)`;

const GROUP_NAME = sql<string | null>`(
  select name from groups where groups.id = contact_messages.group_id
)`;

const ANSWER_MAIL = {
  subject: 'Your message has an answer',
  text: 'A facilitator has answered your message.\n\nTo read it, open Stillpond and choose More, then Contact.',
};

export function listInbox(
  db: Database,
  query: ListQuery & Partial<Pick<InboxMessage, 'status' | 'category'>>,
): Promise<AdminPage<InboxMessage>> {
  const searchColumns = ['body', 'reply', 'senderName', 'groupName'];
  const conditions = [matchValue('status', query.status), matchValue('category', query.category)];
  return fetchPage(db, { rows: selectInbox(db), query, searchColumns, conditions }, toInboxMessage);
}

export async function getInboxMessage(db: Database, messageId: string): Promise<InboxMessage> {
  const query = selectInbox(db).where('id', '=', messageId);
  return toInboxMessage(await query.executeTakeFirstOrThrow(createMissingMessageError));
}

export async function answerMessage(
  context: ChangeContext & Pick<Server, 'config'>,
  messageId: string,
  { reply, version }: Answer,
): Promise<void> {
  const { db, caller, now } = context;
  const message = await lockMessage(db, messageId);
  if (message.reply === reply) {
    return;
  }
  if (version !== undefined && version !== message.version) {
    const advice = 'Please read it again before you send yours.';
    throw new ApiError('edit_conflict', `The message or its answer has just changed. ${advice}`);
  }
  await db
    .updateTable('contactMessages')
    .set({
      reply,
      replyUnread: true,
      status: 'answered',
      staffId: caller.id,
      answeredAt: now,
      version: message.version + 1,
    })
    .where('id', '=', messageId)
    .execute();
  if (message.memberId !== null) {
    await mailMember(context, message.memberId);
  }
  await writeAuditEntry(context, { action: 'answered', noun: 'message', label: '' });
}

export async function setMessageClosed(
  context: ChangeContext,
  messageId: string,
  isClosed: boolean,
): Promise<void> {
  const { reply } = await lockMessage(context.db, messageId);
  const reopenedStatus = reply === null ? 'open' : 'answered';
  await context.db
    .updateTable('contactMessages')
    .set({ status: isClosed ? 'closed' : reopenedStatus })
    .where('id', '=', messageId)
    .execute();
  const action = isClosed ? 'closed' : 'reopened';
  await writeAuditEntry(context, { action, noun: 'message', label: '' });
}

function selectInbox(db: Database): SelectQueryBuilder<DB, 'contactMessages', InboxRow> {
  return selectMessages(db).select([SENDER_NAME.as('senderName'), GROUP_NAME.as('groupName')]);
}

function lockMessage(db: Database, messageId: string): Promise<MessageRow> {
  return selectMessages(db)
    .where('id', '=', messageId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createMissingMessageError);
}

async function mailMember(context: Pick<Server, 'db' | 'config'>, memberId: string): Promise<void> {
  const { email } = await context.db
    .selectFrom('members')
    .select('email')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  await queueMail(context, { ...ANSWER_MAIL, to: email });
}

function toInboxMessage(row: InboxRow): InboxMessage {
  const { version, senderName, groupName } = row;
  return { ...toContactMessage(row), version, senderName, groupName };
}

function createMissingMessageError(): ApiError {
  return new ApiError(
    'not_found',
    'That message has gone. Its sender may have deleted their account.',
  );
}
