import type { ContactMessage } from '@stillpond/contract/records/contact';
import { useEffect, useState } from 'react';

import { runInBackground } from '../../services/crashService';
import { markAnswerRead } from '../../stores/community/messageStore';

/** Marks the answers of `messages` as read. Each still counts as new until the caller unmounts. */
export function useNewAnswers(messages: ContactMessage[]): (message: ContactMessage) => boolean {
  const [newAnswerIds, setNewAnswerIds] = useState<string[]>([]);
  const unreadId = messages.find(({ replyUnread }) => replyUnread)?.id;
  if (unreadId !== undefined && !newAnswerIds.includes(unreadId)) {
    setNewAnswerIds([...newAnswerIds, unreadId]);
  }

  useEffect(() => {
    if (unreadId !== undefined) {
      runInBackground(markAnswerRead(unreadId), 'markAnswerRead');
    }
  }, [unreadId]);

  return ({ id, replyUnread }) => replyUnread || newAnswerIds.includes(id);
}
