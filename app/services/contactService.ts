import type { ContactMessage } from '@stillpond/contract/records/contact';
import { contactRoutes, type NewContactMessage } from '@stillpond/contract/routes/contact';

import type { RequestOptions } from '../types/api';
import { fetchPages } from '../utils/paging';
import { getServices } from './appServices';

export async function fetchMessages(options: RequestOptions): Promise<ContactMessage[]> {
  const { items } = await fetchPages((cursor) =>
    getServices().api.request(contactRoutes.list, { query: { cursor } }, options),
  );
  return items;
}

export function createMessage(
  body: NewContactMessage,
  options: RequestOptions,
): Promise<ContactMessage> {
  return getServices().api.request(contactRoutes.send, { body }, options);
}

export async function sendReadReceipt(messageId: string): Promise<void> {
  await getServices().api.request(contactRoutes.markRead, { params: { id: messageId } });
}
