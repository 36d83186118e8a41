import { z } from 'zod';

import { createId } from '../../utils/ids';
import { createOwnedStore } from './createOwnedStore';

const draftSchema = z.object({
  /** Becomes the id of the post or message, so that sending the draft again cannot double it. */
  id: z.string(),
  values: z.record(z.string(), z.unknown()),
});
export type Draft = z.infer<typeof draftSchema>;

/** Unsent posts and messages, by form. They share no storage with the journal, and never sync. */
export const draftStore = createOwnedStore('drafts', draftSchema);

export function saveDraft(key: string, values: Draft['values']): Promise<void> {
  const id = draftStore.getValue(key)?.id ?? createId();
  return draftStore.saveValue(key, { id, values: { ...values } });
}

export function removeDraft(key: string): Promise<void> {
  return draftStore.saveValue(key, undefined);
}

/** Makes the draft a new post, once the server can no longer update the one that has its id. */
export function renewDraftId(key: string): Promise<void> {
  const draft = draftStore.getValue(key);
  return draftStore.saveValue(key, draft && { ...draft, id: createId() });
}
