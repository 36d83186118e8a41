export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** An item can move between pages while they are fetched, so a repeated one is left out. */
export function appendPage<Item extends { id: string }>(
  { items }: Page<Item>,
  nextPage: Page<Item>,
): Page<Item> {
  const knownIds = new Set(items.map(({ id }) => id));
  const newItems = nextPage.items.filter(({ id }) => !knownIds.has(id));
  return { items: [...items, ...newItems], nextCursor: nextPage.nextCursor };
}

/** Fetches the first page, then more until there are `minItemCount` items or no more pages. */
export async function fetchPages<Item extends { id: string }>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  minItemCount = Infinity,
): Promise<Page<Item>> {
  let page = await fetchPage();
  while (page.nextCursor !== undefined && page.items.length < minItemCount) {
    page = appendPage(page, await fetchPage(page.nextCursor));
  }
  return page;
}
