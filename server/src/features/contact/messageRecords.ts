import type { ContactMessage } from '@stillpond/contract/records/contact';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';

export type MessageRow = Selectable<DB['contactMessages']> & { answeredBy: string | null };

const ANSWERED_BY = sql<string | null>`(
  select name from staff where staff.id = contact_messages.staff_id
)`;

export function selectMessages(
  db: Database,
): SelectQueryBuilder<DB, 'contactMessages', MessageRow> {
  return db.selectFrom('contactMessages').selectAll().select(ANSWERED_BY.as('answeredBy'));
}

export function toContactMessage(row: MessageRow): ContactMessage {
  return {
    id: row.id,
    userId: row.memberId,
    category: row.category,
    body: row.body,
    createdAt: row.createdAt.toISOString(),
    status: row.status,
    reply: row.reply,
    answeredAt: row.answeredAt?.toISOString() ?? null,
    answeredBy: row.answeredBy,
    replyUnread: row.replyUnread,
  };
}
