import { reportPost } from '@stillpond/server/features/community/reports';
import { addWords } from '@stillpond/server/features/community/wordList';
import { addMilliseconds, HOUR_MS } from '@stillpond/server/platform/clock';
import type { Server } from '@stillpond/server/platform/server';

import {
  SAMPLE_AUTHORS,
  SAMPLE_MESSAGES,
  SAMPLE_THREADS,
  SAMPLE_WORD_LIST,
  type SamplePost,
  type SampleThread,
} from './communityTexts';
import { Factory } from './factory';

type Context = Pick<Server, 'db' | 'media' | 'clock' | 'config'>;

interface People {
  memberIdsByName: Map<string, string>;
  staffId: string;
  groupId: string | null;
}

interface Placement {
  hoursAgo: number;
  groupId: string | null;
  threadId?: string;
  title?: string;
  pinned?: boolean;
}

/** Adds members of the sample group, who cannot sign in, with their posts and messages. */
export async function addSampleCommunity(context: Context): Promise<void> {
  const people = await addPeople(context);
  for (const thread of SAMPLE_THREADS) {
    await addThread(context, people, thread);
  }
  for (const { sender, hoursAgo, ...fields } of SAMPLE_MESSAGES) {
    await new Factory(context).createContactMessage({
      ...fields,
      memberId: people.memberIdsByName.get(sender),
      groupId: people.groupId,
      createdAt: getPastInstant(context, hoursAgo),
    });
  }
  await addWords(context.db, SAMPLE_WORD_LIST);
}

async function addPeople(context: Context): Promise<People> {
  const { db } = context;
  const { id: staffId } = await db.selectFrom('staff').select('id').executeTakeFirstOrThrow();
  const { id: codeId, groupId } = await db
    .selectFrom('accessCodes')
    .select(['id', 'groupId'])
    .where('groupId', 'is not', null)
    .executeTakeFirstOrThrow();
  const memberIdsByName = new Map<string, string>();
  for (const displayName of SAMPLE_AUTHORS) {
    const member = await new Factory(context).createMember({ displayName, codeId });
    memberIdsByName.set(displayName, member.id);
  }
  return { memberIdsByName, staffId, groupId };
}

async function addThread(context: Context, people: People, thread: SampleThread): Promise<void> {
  const { title, pinned, hoursAgo } = thread;
  const groupId = thread.isForGroup ? people.groupId : null;
  const threadId = await addPost(context, people, thread, { title, pinned, groupId, hoursAgo });
  for (const [index, reply] of thread.replies.entries()) {
    await addPost(context, people, reply, {
      threadId,
      groupId,
      hoursAgo: hoursAgo - 5 * (index + 1),
    });
  }
}

async function addPost(
  context: Context,
  people: People,
  { author, body, reportReasons = [] }: SamplePost,
  { hoursAgo, ...columns }: Placement,
): Promise<string> {
  const createdAt = getPastInstant(context, hoursAgo);
  const byFacilitator = author === 'facilitator';
  const authorId = people.memberIdsByName.get(author);
  const staffId = byFacilitator ? people.staffId : null;
  const { id } = await context.db
    .insertInto('posts')
    .values({ ...columns, body, createdAt, authorId, staffId, byFacilitator })
    .returning('id')
    .executeTakeFirstOrThrow();

  const reporterIds = [...people.memberIdsByName.values()].slice(0, reportReasons.length);
  for (const [index, memberId] of reporterIds.entries()) {
    await reportPost(
      { ...context, clock: { now: () => createdAt } },
      { memberId, groupId: people.groupId },
      {
        targetType: columns.threadId ? 'reply' : 'thread',
        targetId: id,
        reason: reportReasons[index],
      },
    );
  }
  return id;
}

function getPastInstant({ clock }: Context, hoursAgo: number): Date {
  return addMilliseconds(clock.now(), -hoursAgo * HOUR_MS);
}
