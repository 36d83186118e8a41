export interface Section<Item> {
  title: string;
  items: Item[];
}

/** Keeps the order of `items`. Titles that differ only in case share a section. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): Section<Item>[] {
  const sections = new Map<string, Section<Item>>();
  for (const item of items) {
    const title = getTitle(item);
    const section = sections.get(title.toLowerCase()) ?? { title, items: [] };
    section.items.push(item);
    sections.set(title.toLowerCase(), section);
  }
  return [...sections.values()];
}
