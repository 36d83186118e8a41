import type { Note } from '@stillpond/contract/records/personal';
import { useEffect, useState } from 'react';

import { runInBackground } from '../../services/crashService';
import { searchNotes } from '../../utils/journal/noteSearch';

/** Null while nothing is searched for. The previous matches remain until the next are found. */
export function useNoteSearch(notes: readonly Note[], query: string): readonly Note[] | null {
  const [matches, setMatches] = useState<readonly Note[] | null>(null);
  const hasQuery = query.trim() !== '';

  if (!hasQuery && matches !== null) {
    setMatches(null);
  }

  useEffect(() => {
    if (!hasQuery) {
      return undefined;
    }
    const controller = new AbortController();
    const search = searchNotes(notes, query, controller.signal).then((newMatches) => {
      if (newMatches) {
        setMatches(newMatches);
      }
    });
    runInBackground(search, 'searchNotes');
    return () => controller.abort();
  }, [notes, query, hasQuery]);

  return matches;
}
