import type { Note } from '@stillpond/contract/records/personal';
import { useEffect, useState } from 'react';

import { runInBackground } from '../../services/crashService';
import { searchNotes } from '../../utils/journal/noteSearch';

/** Laying out thousands of matches takes a frame, so it waits for a pause in the typing. */
const DEBOUNCE_MS = 120;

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
    const timer = setTimeout(() => {
      const search = searchNotes(notes, query, controller.signal).then((newMatches) => {
        if (newMatches) {
          setMatches(newMatches);
        }
      });
      runInBackground(search, 'searchNotes');
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [notes, query, hasQuery]);

  return matches;
}
