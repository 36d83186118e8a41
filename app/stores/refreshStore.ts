import { CONTENT_LIST_NAMES } from '@stillpond/contract/routes/content';
import { create } from 'zustand';

import { fetchMe } from '../services/accessService';
import { fetchContentList, fetchProvider } from '../services/contentService';
import {
  type ContentName,
  saveList,
  saveProvider,
  saveTranscripts,
  useContentStore,
} from './contentStore';
import { applyOnlineCheck, useSessionStore } from './sessionStore';

/** For content that arrived without a version. The next online check replaces it. */
export const UNKNOWN_VERSION = 'unknown';

const CONTENT_NAMES: ContentName[] = [...CONTENT_LIST_NAMES, 'provider'];

interface RefreshState {
  pending: { generation: number; promise: Promise<void> } | null;
  /** Why the latest refresh failed, or null if it succeeded. */
  error: unknown;
}

export const useRefreshStore = create<RefreshState>(() => ({ pending: null, error: null }));

function isCurrentGeneration(generation: number): boolean {
  return useSessionStore.getState().generation === generation;
}

/** Returns the function that saves what was fetched. */
async function fetchContent(name: ContentName, version: string): Promise<() => Promise<void>> {
  if (name === 'provider') {
    const provider = await fetchProvider();
    return () => saveProvider(version, provider);
  }
  if (name === 'transcripts') {
    const transcripts = await fetchContentList(name);
    return () => saveTranscripts(version, transcripts);
  }
  const items = await fetchContentList(name);
  return () => saveList(name, version, items);
}

async function fetchChanges(generation: number): Promise<void> {
  if (useSessionStore.getState().access === 'none') {
    // The help screen shows the provider's crisis lines before any code.
    await saveProvider(UNKNOWN_VERSION, await fetchProvider());
    return;
  }

  const me = await fetchMe();
  if (!isCurrentGeneration(generation)) {
    return;
  }
  await applyOnlineCheck(me);

  const storedVersions = useContentStore.getState().versions;
  const changedNames = CONTENT_NAMES.filter((name) => me.versions[name] !== storedVersions[name]);
  const updates = changedNames.map(async (name) => {
    const saveContent = await fetchContent(name, me.versions[name] ?? UNKNOWN_VERSION);
    if (isCurrentGeneration(generation)) {
      await saveContent();
    }
  });
  // One failed list must not end the refresh while the others are still arriving.
  await Promise.allSettled(updates);
  await Promise.all(updates);
}

function finishRefresh(generation: number, error: unknown): void {
  if (useRefreshStore.getState().pending?.generation === generation) {
    useRefreshStore.setState({ pending: null, error });
  }
}

/** Checks access and fetches the lists that changed. Concurrent calls share one refresh. */
export function refreshContent(): Promise<void> {
  const { generation } = useSessionStore.getState();
  const { pending } = useRefreshStore.getState();
  if (pending?.generation === generation) {
    return pending.promise;
  }

  const promise = fetchChanges(generation);
  useRefreshStore.setState({ pending: { generation, promise } });
  promise.then(
    () => finishRefresh(generation, null),
    (error: unknown) => finishRefresh(generation, error),
  );
  return promise;
}
