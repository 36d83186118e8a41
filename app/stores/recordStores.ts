import type { z } from 'zod';

import type { StoredCollection } from '../types/storage';
import { createRecordStore } from './records/createRecordStore';
import { getRecordScope } from './records/recordScopeStore';

export const profileStore = createRecordStore('profile');
export const practiceSessionStore = createRecordStore('sessions');
export const tickStore = createRecordStore('ticks');
export const favouriteStore = createRecordStore('favourites');
export const surveyStore = createRecordStore('surveys');
export const noteStore = createRecordStore('notes');

/**
 * The current person's unsaved text, which is never uploaded. The collection stays bound to that
 * person. Draft ids must be random, because a guest's drafts join the member's at sign-in.
 */
export function openDrafts<Draft>(schema: z.ZodType<Draft>): StoredCollection<Draft> {
  return getRecordScope().openDrafts(schema);
}
