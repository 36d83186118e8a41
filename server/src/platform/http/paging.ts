export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** `rows` is selected with a limit of `pageSize + 1`. The extra row shows that a page follows. */
export function toPage<Row extends { position: number }, Item>(
  rows: Row[],
  pageSize: number,
  toItem: (row: Row) => Item,
): Page<Item> {
  const pageRows = rows.slice(0, pageSize);
  const nextCursor = rows.length > pageSize ? pageRows.at(-1)?.position.toString() : undefined;
  return { items: pageRows.map(toItem), nextCursor };
}
