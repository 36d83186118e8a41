import { type ContactMessage, contactMessageSchema } from '@stillpond/contract/records/contact';
import type { NewContactMessage } from '@stillpond/contract/routes/contact';
import { z } from 'zod';

import { createMessage, fetchMessages, sendReadReceipt } from '../../services/contactService';
import { runInBackground } from '../../services/crashService';
import { setUnreadAnswerCount } from '../sessionStore';
import { createOwnedStore } from './createOwnedStore';
import { guardRequest } from './memberAccess';

export const MESSAGES_KEY = 'sent';

/** Keeps the stored list under Android's row limit, however long its messages are. */
const STORED_MESSAGE_COUNT = 50;

/** The Contact messages of the person who is using the phone, newest first. */
export const messageStore = createOwnedStore(
  'messages',
  z.array(contactMessageSchema),
  (messages) => messages.slice(0, STORED_MESSAGE_COUNT),
);

function getMessages(): ContactMessage[] | undefined {
  return messageStore.getValue(MESSAGES_KEY);
}

function saveMessages(messages: ContactMessage[]): void {
  runInBackground(messageStore.saveValue(MESSAGES_KEY, messages), 'saveMessages');
  setUnreadAnswerCount(messages.filter(({ replyUnread }) => replyUnread).length);
}

export async function refreshMessages(): Promise<void> {
  const messages = getMessages();
  const newMessages = await guardRequest(fetchMessages());
  // The response may predate a change that was made while it was in flight.
  if (messages !== getMessages()) {
    return refreshMessages();
  }
  saveMessages(newMessages);
}

export async function sendMessage(newMessage: NewContactMessage): Promise<void> {
  const message = await guardRequest(createMessage(newMessage));
  saveMessages([message, ...(getMessages() ?? []).filter(({ id }) => id !== message.id)]);
}

export async function markAnswerRead(messageId: string): Promise<void> {
  await guardRequest(sendReadReceipt(messageId));
  saveMessages(
    (getMessages() ?? []).map((message) =>
      message.id === messageId ? { ...message, replyUnread: false } : message,
    ),
  );
}
