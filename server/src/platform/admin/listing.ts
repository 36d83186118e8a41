import type { AdminPage, AdminPageQuery } from '@stillpond/contract/routes/admin/list';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../database/database';

export type ListQuery = AdminPageQuery & { sort: string };

export type Condition = Expression<SqlBool>;
export const MATCH_ALL: Condition = sql`true`;

interface PageRequest<Row> {
  /** A select query with an `id` column. The other options refer to its output columns. */
  rows: Expression<Row>;
  query: ListQuery;
  searchColumns: readonly string[];
  conditions?: Condition[];
  /** Orders rows that the requested sort leaves tied, ascending. */
  tieBreakColumn?: string;
}

/** Searches, filters and sorts `rows`, and returns one page with the total count. */
export async function fetchPage<Row, Item>(
  db: Database,
  { rows, query, searchColumns, conditions = [], tieBreakColumn }: PageRequest<Row>,
  toItem: (row: Row) => Item,
): Promise<AdminPage<Item>> {
  const { q = '', sort, order, cursor, limit } = query;
  const where = [MATCH_ALL, ...conditions, ...listSearchConditions(q, searchColumns)];
  const matches = sql`${rows} as record where ${sql.join(where, sql` and `)}`;
  const isTextSort = searchColumns.includes(sort);
  const sortKey = isTextSort ? sql`lower(${sql.ref(sort)})` : sql.ref(sort);
  const direction = order === 'asc' ? sql`asc` : sql`desc`;
  const tieBreak = tieBreakColumn ? sql`${sql.ref(tieBreakColumn)}, id` : sql`id ${direction}`;

  const page = await sql<Row>`
    select * from ${matches}
    order by ${sortKey} ${direction}, ${tieBreak}
    limit ${limit} offset ${cursor}
  `.execute(db);
  const count = await sql<{ total: number }>`select count(*) as total from ${matches}`.execute(db);

  const total = count.rows[0]?.total ?? 0;
  const nextCursor = cursor + limit < total ? String(cursor + limit) : undefined;
  return { items: page.rows.map(toItem), total, nextCursor };
}

/** Matches every row when `value` is undefined. */
export function matchValue(column: string, value: unknown): Condition {
  return value === undefined ? MATCH_ALL : sql`${sql.ref(column)} = ${value}`;
}

/** Matches every row when `element` is undefined. */
export function matchArrayElement(column: string, element: unknown): Condition {
  return element === undefined ? MATCH_ALL : sql`${element} = any(${sql.ref(column)})`;
}

function listSearchConditions(searchText: string, columns: readonly string[]): Condition[] {
  if (columns.length === 0) {
    return [];
  }
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const terms = searchText.match(/\S+/g) ?? [];
  return terms.map((term) => sql`${text} ilike ${toLikePattern(term)}`);
}

/** Escapes wildcards, and lets a straight quotation mark match a curly one. */
function toLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&').replace(/['‘’"“”]/g, '_')}%`;
}
