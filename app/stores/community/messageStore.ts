import { type ContactMessage, contactMessageSchema } from '@stillpond/contract/records/contact';
import type { NewContactMessage } from '@stillpond/contract/routes/contact';
import { z } from 'zod';

import { createMessage, fetchMessages, sendReadReceipt } from '../../services/contactService';
import { runInBackground } from '../../services/crashService';
import type { RequestOptions } from '../../types/api';
import { ApiError } from '../../utils/apiError';
import { getToken, setUnreadAnswerCount, useSessionStore } from '../sessionStore';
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

/** A member never falls back to a guest's token, whose messages pass to whoever signs in next. */
async function getRequestOptions(): Promise<RequestOptions> {
  const token = await getToken();
  const { member, isSignInExpired } = useSessionStore.getState();
  if (isSignInExpired) {
    throw new ApiError('unauthenticated');
  }
  return member ? { token } : {};
}

export async function refreshMessages(): Promise<void> {
  const messages = getMessages();
  const newMessages = await guardRequest(getRequestOptions().then(fetchMessages));
  // The response may predate a change that was made while it was in flight.
  if (messages !== getMessages()) {
    return refreshMessages();
  }
  saveMessages(newMessages);
}

export async function sendMessage(newMessage: NewContactMessage): Promise<void> {
  const message = await guardRequest(createMessage(newMessage, await getRequestOptions()));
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
