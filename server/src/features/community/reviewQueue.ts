import { REPORTS_TO_HIDE } from '@stillpond/contract/records/community';

import type { Server } from '../../platform/server';
import { mailStaff, type StaffAlert } from '../staff/mailStaff';
import type { PostRow } from './postRecords';

/** `db` is a transaction. */
export type PostContext = Pick<Server, 'db' | 'clock' | 'config'>;

export const REPORT_QUEUE_PATH = '/reports';

const HIDDEN_POST_ALERTS = {
  reports: {
    subject: 'A community post was hidden after reports',
    text: `${REPORTS_TO_HIDE} members reported a post. It stays hidden until a facilitator reviews it:`,
    consolePath: REPORT_QUEUE_PATH,
  },
  wordList: {
    subject: 'A community post is held for review',
    text: 'A post uses a word on your list. It stays hidden until a facilitator reviews it:',
    consolePath: REPORT_QUEUE_PATH,
  },
} satisfies Record<string, StaffAlert>;

/** Adds a post to the report queue, unless it is there already. */
export async function flagPost({ db, clock }: PostContext, postId: string): Promise<void> {
  await db
    .updateTable('posts')
    .set({ flaggedAt: clock.now() })
    .where('id', '=', postId)
    .where('flaggedAt', 'is', null)
    .execute();
}

/** `post` must be locked, so that concurrent callers mail the facilitators only once. */
export async function hidePost(
  context: PostContext,
  post: PostRow,
  cause: keyof typeof HIDDEN_POST_ALERTS,
): Promise<void> {
  if (post.status === 'hidden') {
    return;
  }
  await context.db
    .updateTable('posts')
    .set({ status: 'hidden' })
    .where('id', '=', post.id)
    .execute();
  await flagPost(context, post.id);
  await mailStaff(context, HIDDEN_POST_ALERTS[cause]);
}
