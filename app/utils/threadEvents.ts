import type { Reply, Thread } from '@stillpond/contract/records/community';
import type { ThreadEvent } from '@stillpond/contract/routes/live';

export interface ThreadContent {
  thread: Thread | undefined;
  /** Oldest first. */
  replies: Reply[];
}

function saveReply(replies: Reply[], savedReply: Reply): Reply[] {
  if (replies.some(({ id }) => id === savedReply.id)) {
    return replies.map((reply) => (reply.id === savedReply.id ? savedReply : reply));
  }
  // A restored reply returns to its own position. Instants in UTC sort as text.
  return [
    ...replies.filter(({ createdAt }) => createdAt <= savedReply.createdAt),
    savedReply,
    ...replies.filter(({ createdAt }) => createdAt > savedReply.createdAt),
  ];
}

export function applyThreadEvent(
  { thread, replies }: ThreadContent,
  event: ThreadEvent,
): ThreadContent {
  switch (event.type) {
    case 'threadSaved':
      return { thread: event.thread, replies };
    case 'replySaved':
      return { thread, replies: saveReply(replies, event.reply) };
    case 'replyRemoved':
      return { thread, replies: replies.filter(({ id }) => id !== event.replyId) };
  }
}
