import type { ParticipantCaller } from '../../platform/auth/callers';
import type { Database } from '../../platform/database/database';
import { createNotFoundError } from '../../platform/http/errorHandler';
import { matchSender, toSender } from './senders';

export async function countUnreadAnswers(db: Database, caller: ParticipantCaller): Promise<number> {
  const { count } = await db
    .selectFrom('contactMessages')
    .select(db.fn.countAll<number>().as('count'))
    .where(matchSender(toSender(caller)))
    .where('replyUnread', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markAnswerRead(
  db: Database,
  caller: ParticipantCaller,
  messageId: string,
): Promise<void> {
  await db
    .updateTable('contactMessages')
    .set({ replyUnread: false })
    .where('id', '=', messageId)
    .where(matchSender(toSender(caller)))
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
