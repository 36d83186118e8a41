import { useEffect } from 'react';
import { useStore } from 'zustand';

import { runInBackground } from '../../services/crashService';
import type { DraftStore } from '../../stores/journal/createDraftStore';
import type { Draft } from '../../types/journal';

/** Newest first. Empty until they have been read. */
export function useDrafts<Values>(draftStore: DraftStore<Values>): readonly Draft<Values>[] {
  const { drafts, isLoaded } = useStore(draftStore);

  useEffect(() => {
    if (!isLoaded) {
      runInBackground(draftStore.load(), 'loadDrafts');
    }
  }, [draftStore, isLoaded]);

  return drafts;
}
