import { z } from 'zod';

import { openCollection } from './appStorage';

/** At three bytes a character, a page stays far below Android's row limit of 2 MB. */
const PAGE_LENGTH = 150_000;

interface CachedList<Item> {
  /** Undefined when the stored list is incomplete, so that the next refresh fetches it. */
  version: string | undefined;
  items: Item[];
}

export interface ListCache<Item> {
  read: () => Promise<CachedList<Item>>;
  write: (version: string, items: readonly Item[]) => Promise<void>;
}

function splitIntoPages<Item>(items: readonly Item[]): Item[][] {
  let page: Item[] = [];
  let pageLength = 0;
  const pages = [page];
  for (const item of items) {
    if (pageLength >= PAGE_LENGTH) {
      page = [];
      pageLength = 0;
      pages.push(page);
    }
    page.push(item);
    pageLength += JSON.stringify(item).length;
  }
  return pages;
}

/** Stores a server list in pages, since it is only ever read and replaced whole. */
export function openListCache<Item>(name: string, itemsSchema: z.ZodType<Item[]>): ListCache<Item> {
  const pageSchema = z.object({ version: z.string(), pageCount: z.int(), items: itemsSchema });
  const storedPages = openCollection(`content/${name}`, pageSchema);

  return {
    async read() {
      const [firstPage] = (await storedPages.readMany(['0'])).values();
      if (!firstPage) {
        return { version: undefined, items: [] };
      }
      const { version, pageCount } = firstPage;
      const laterIds = Array.from({ length: pageCount - 1 }, (_, index) => String(index + 1));
      const laterPages = await storedPages.readMany(laterIds);
      // An interrupted write can leave pages of two versions.
      const pages = [firstPage, ...laterPages.values()].filter((page) => page.version === version);
      return {
        version: pages.length === pageCount ? version : undefined,
        items: pages.flatMap((page) => page.items),
      };
    },
    async write(version, items) {
      const pages = splitIntoPages(items);
      const pageCount = pages.length;
      await storedPages.writeMany(
        pages.map((page, index) => [String(index), { version, pageCount, items: page }] as const),
      );
      const storedIds = await storedPages.listIds();
      await storedPages.remove(storedIds.filter((id) => Number(id) >= pageCount));
    },
  };
}
