import {
  CONTENT_LIST_NAMES,
  type ContentItem,
  type ContentListName,
} from '@stillpond/contract/routes/content';

import type { ParticipantCaller } from '../../platform/auth/callers';
import { serializeResponse, type SerializedResponse } from '../../platform/http/serializedResponse';
import type { Server } from '../../platform/server';
import { getProvider } from '../provider/provider';
import { ContentCache } from './contentCache';
import { CONTENT_QUERIES, type Audience } from './queries';

/** The part of an audience that each list depends on. Audiences that share it share the list. */
const LIST_SCOPES: Record<ContentListName, keyof Audience | null> = {
  courses: 'courseIds',
  tracks: 'courseIds',
  transcripts: 'courseIds',
  readings: 'courseIds',
  blog: 'courseIds',
  wisdom: null,
  resources: null,
  events: 'groupId',
  groups: 'groupId',
  notices: 'groupId',
};

const LISTS_WITH_MEDIA = ['tracks', 'wisdom', 'notices'] as const;

interface SerializedList extends SerializedResponse {
  mediaKeys: Set<string | null>;
}

/** The content that each participant may see, served from memory. */
export class Catalog {
  private readonly lists: ContentCache<SerializedList>;
  private readonly versions: ContentCache<Record<string, string>>;

  constructor(private readonly context: Pick<Server, 'db' | 'clock'>) {
    this.lists = new ContentCache(context);
    this.versions = new ContentCache(context);
  }

  getList(caller: ParticipantCaller, name: ContentListName): Promise<SerializedList> {
    const scope = LIST_SCOPES[name];
    const key = scope === null ? name : `${name}:${String(caller.code[scope])}`;
    return this.lists.get(key, caller.contentVersion, async (now) => {
      const items = await CONTENT_QUERIES[name](this.context.db, caller.code, now);
      const mediaKeys = new Set(items.map(getMediaKey));
      return { ...(await serializeResponse({ items })), mediaKeys };
    });
  }

  /** The ETag of each of the caller's lists, and of the provider's settings. */
  getVersions(caller: ParticipantCaller): Promise<Record<string, string>> {
    const key = JSON.stringify([caller.code.courseIds, caller.code.groupId]);
    return this.versions.get(key, caller.contentVersion, async () => {
      const provider = await serializeResponse(await getProvider(this.context.db));
      const versions: Record<string, string> = { provider: provider.etag };
      for (const name of CONTENT_LIST_NAMES) {
        versions[name] = (await this.getList(caller, name)).etag;
      }
      return versions;
    });
  }

  async includesMedia(caller: ParticipantCaller, mediaKey: string): Promise<boolean> {
    for (const name of LISTS_WITH_MEDIA) {
      const { mediaKeys } = await this.getList(caller, name);
      if (mediaKeys.has(mediaKey)) {
        return true;
      }
    }
    return false;
  }
}

function getMediaKey(item: ContentItem<ContentListName>): string | null {
  if ('audioKey' in item) {
    return item.audioKey;
  }
  if ('imageKey' in item) {
    return item.imageKey;
  }
  return 'handoutKey' in item ? item.handoutKey : null;
}
