import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { runInBackground } from '../../services/crashService';
import { hasErrorCode } from '../../utils/apiError';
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

/** Calls `send` with the draft's id, then removes the draft unless it has changed meanwhile. */
export async function sendDraft(
  key: string,
  send: (id: string | undefined) => Promise<void>,
): Promise<void> {
  const sentDraft = draftStore.getValue(key);
  try {
    await send(sentDraft?.id);
  } catch (error) {
    if (hasErrorCode(error, 'already_exists')) {
      runInBackground(renewDraftId(key), 'renewDraftId');
    }
    throw error;
  }
  if (shallow(draftStore.getValue(key)?.values, sentDraft?.values)) {
    runInBackground(removeDraft(key), 'removeDraft');
  }
}

/** Makes the draft a new post, once the server can no longer update the one that has its id. */
function renewDraftId(key: string): Promise<void> {
  const draft = draftStore.getValue(key);
  return draftStore.saveValue(key, draft && { ...draft, id: createId() });
}
