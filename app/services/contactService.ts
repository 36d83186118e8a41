import type { ContactMessage } from '@stillpond/contract/records/contact';
import { contactRoutes, type NewContactMessage } from '@stillpond/contract/routes/contact';

import { fetchPages } from '../utils/paging';
import { getServices } from './appServices';

export async function fetchMessages(): Promise<ContactMessage[]> {
  const { api } = getServices();
  const page = await fetchPages((cursor) => api.request(contactRoutes.list, { query: { cursor } }));
  return page.items;
}

export function createMessage(body: NewContactMessage): Promise<ContactMessage> {
  return getServices().api.request(contactRoutes.send, { body });
}

export async function sendReadReceipt(messageId: string): Promise<void> {
  await getServices().api.request(contactRoutes.markRead, { params: { id: messageId } });
}
