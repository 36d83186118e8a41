import type { Transcript } from '@stillpond/contract/records/content';
import { type Provider, providerSchema } from '@stillpond/contract/records/provider';
import {
  CONTENT_LIST_NAMES,
  type ContentItem,
  type ContentListName,
  contentRoutes,
} from '@stillpond/contract/routes/content';
import { z } from 'zod';
import { create } from 'zustand';

import { openCollection, openStoredValue } from '../services/storage/appStorage';
import { type ListCache, openListCache } from '../services/storage/listCache';

export type ContentName = ContentListName | 'provider';

/** Transcripts stay in storage until one is opened. Every other list is held in memory. */
type LoadedListName = Exclude<ContentListName, 'transcripts'>;

type ContentState = { [Name in LoadedListName]: ContentItem<Name>[] } & {
  provider: Provider | null;
  /** The server's version of each list that the phone holds. */
  versions: Partial<Record<ContentName, string>>;
};

const LOADED_LIST_NAMES = CONTENT_LIST_NAMES.filter((name) => name !== 'transcripts');

const providerCache = openListCache('provider', z.array(providerSchema));
const storedTranscripts = openCollection('content/transcripts', z.string());
const storedTranscriptsVersion = openStoredValue('transcriptsVersion', z.string());

export const useContentStore = create<ContentState>(() => ({
  courses: [],
  tracks: [],
  readings: [],
  blog: [],
  wisdom: [],
  events: [],
  resources: [],
  groups: [],
  notices: [],
  provider: null,
  versions: {},
}));

function openContentCache(name: LoadedListName): ListCache<unknown> {
  return openListCache<unknown>(name, contentRoutes[name].response.shape.items);
}

function setContent(
  name: ContentName,
  version: string | undefined,
  content: Partial<ContentState> = {},
): void {
  useContentStore.setState(({ versions }) => ({
    ...content,
    versions: { ...versions, [name]: version },
  }));
}

async function loadList(name: LoadedListName): Promise<void> {
  const { version, items } = await openContentCache(name).read();
  setContent(name, version, { [name]: items });
}

async function loadProvider(): Promise<void> {
  const { version, items } = await providerCache.read();
  setContent('provider', version, { provider: items[0] ?? null });
}

async function loadTranscriptsVersion(): Promise<void> {
  setContent('transcripts', await storedTranscriptsVersion.read());
}

export async function loadContent(): Promise<void> {
  await Promise.all([...LOADED_LIST_NAMES.map(loadList), loadProvider(), loadTranscriptsVersion()]);
}

export function loadTranscript(trackId: string): Promise<string | undefined> {
  return storedTranscripts.read(trackId);
}

// Content is shown before it is stored, so that a phone with no space left still shows it.

export async function saveList<Name extends LoadedListName>(
  name: Name,
  version: string,
  items: ContentItem<Name>[],
): Promise<void> {
  setContent(name, version, { [name]: items });
  await openContentCache(name).write(version, items);
}

export async function saveProvider(version: string, provider: Provider): Promise<void> {
  setContent('provider', version, { provider });
  await providerCache.write(version, [provider]);
}

export async function saveTranscripts(version: string, transcripts: Transcript[]): Promise<void> {
  const textById = new Map(transcripts.map(({ id, text }) => [id, text]));
  const storedIds = await storedTranscripts.listIds();
  await storedTranscripts.remove(storedIds.filter((id) => !textById.has(id)));
  await storedTranscripts.writeMany(textById);
  await storedTranscriptsVersion.write(version);
  setContent('transcripts', version);
}
