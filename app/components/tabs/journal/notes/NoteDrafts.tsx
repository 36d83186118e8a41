import type { ReactElement } from 'react';

import { useDrafts } from '../../../../hooks/journal/useDrafts';
import { noteDraftStore } from '../../../../stores/journal/draftStores';
import { createNoteMatcher } from '../../../../utils/journal/noteSearch';
import { NoteRow } from './NoteRow';

/** The drafts that match `query`. It subscribes itself, so that typing never redraws the list. */
export function NoteDrafts({ query }: { query: string }): ReactElement[] {
  const isMatch = createNoteMatcher(query);
  return useDrafts(noteDraftStore)
    .filter(({ values }) => isMatch(values))
    .map(({ id, recordId, values }) => (
      <NoteRow key={id} isDraft noteId={recordId} note={values} />
    ));
}
