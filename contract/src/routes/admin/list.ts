import { z } from 'zod';

import { createListSchema, createTextSchema } from '../../fields';
import { LIMITS } from '../../limits';

export const ADMIN_API_PATH = '/admin/api';
export const MAX_ADMIN_PAGE_SIZE = 1000;

export type StaffAccess = 'staff' | 'owner';

const pageQuerySchema = z.object({
  /** Search terms. A record matches when it contains all of them. */
  q: createTextSchema(LIMITS.labelLength).optional(),
  order: z.enum(['asc', 'desc']).default('desc'),
  /** The offset of the page's first row. */
  cursor: z.coerce.number<number>().pipe(z.int32().min(0)).default(0),
  limit: z.coerce.number<number>().int().min(1).max(MAX_ADMIN_PAGE_SIZE).default(100),
});
export type AdminPageQuery = z.output<typeof pageQuerySchema>;

export interface AdminPage<Item> {
  items: Item[];
  nextCursor?: string;
  /** The number of matching records on all pages. */
  total: number;
}

export interface AdminListOptions<Item, Filters, SortField> {
  /** The path segment after `ADMIN_API_PATH`, and the console's name for the resource. */
  name: string;
  access: StaffAccess;
  record: Item;
  /** Optional query parameters. */
  filters: Filters;
  /** The first one is the default. */
  sortFields: readonly [SortField, ...SortField[]];
}

export interface AdminListRoute<
  Item extends z.ZodType,
  Filters extends z.ZodRawShape,
  SortField extends string,
> {
  method: 'GET';
  path: string;
  summary: string;
  access: StaffAccess;
  query: z.ZodObject<
    typeof pageQuerySchema.shape & Filters & { sort: z.ZodDefault<z.ZodType<SortField, SortField>> }
  >;
  response: z.ZodType<AdminPage<z.output<Item>>>;
}

/** Defines a paged console list with search, filters and sorting. */
export function defineAdminList<
  Item extends z.ZodType,
  Filters extends z.ZodRawShape,
  const SortField extends string,
>(options: AdminListOptions<Item, Filters, SortField>): AdminListRoute<Item, Filters, SortField> {
  const { name, access, record, filters, sortFields } = options;
  const sort = z._default(
    z.literal(sortFields),
    () => sortFields[0] as z.util.NoUndefined<SortField>,
  );
  return {
    method: 'GET',
    path: `${ADMIN_API_PATH}/${name}`,
    summary: `Search, filter and sort the ${name} list`,
    access,
    query: z.object({ ...pageQuerySchema.shape, ...filters, sort }),
    response: createListSchema(record).extend({ total: z.int() }),
  };
}
