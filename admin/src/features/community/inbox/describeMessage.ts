import type { ContactCategory } from '@stillpond/contract/records/contact';
import type { InboxMessage } from '@stillpond/contract/routes/admin/inbox';
import { getExcerpt } from '@stillpond/contract/rules/excerpt';

export const CATEGORY_LABELS: Record<ContactCategory, string> = {
  practice: 'Practice',
  experience: 'Experience',
  information: 'Information',
};

export function describeSender({ senderName, groupName }: InboxMessage): string {
  return [senderName ?? 'A guest', groupName].filter(Boolean).join(' · ');
}

/** Joins the lines first, since the first one is often only a greeting. */
export function getMessageExcerpt({ body }: InboxMessage): string {
  return getExcerpt(body.replace(/\s+/g, ' '));
}
