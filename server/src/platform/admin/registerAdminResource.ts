import type { idParamsSchema } from '@stillpond/contract/fields';
import type { Route } from '@stillpond/contract/route';
import type { AdminPage, StaffAccess } from '@stillpond/contract/routes/admin/list';
import type { AdminRecord, Usage } from '@stillpond/contract/routes/admin/resource';
import type { Insertable } from 'kysely';
import type { z } from 'zod';

import type { DB } from '../database/schema';
import { registerRoute } from '../http/registerRoute';
import type { Server } from '../server';
import { runChange } from './auditLog';
import { fetchPage, type ListQuery } from './listing';
import { createRecord, deleteRecord, readRecord, updateRecord } from './operations';
import type { AdminResource, EditableTable } from './resource';

interface StaffRoute<Response> extends Pick<Route, 'method' | 'path' | 'summary'> {
  access: StaffAccess;
  response: z.ZodType<Response>;
}

interface RecordRoute<Response> extends StaffRoute<Response> {
  params: typeof idParamsSchema;
}

/** The result of the contract's `defineAdminResource`, by the types of its parsed values. */
interface ResourceRoutes<Item, Input, Query> {
  list: StaffRoute<AdminPage<Item>> & { query: z.ZodObject & z.ZodType<Query> };
  get: RecordRoute<Item>;
  create: StaffRoute<Item> & { body: z.ZodType<Input> };
  update: RecordRoute<Item> & { body: z.ZodType<{ version?: number }> };
  listUsages: RecordRoute<{ items: Usage[] }>;
  remove: RecordRoute<object>;
}

/** An `AdminResource` whose columns are checked against its table. */
interface TableResource<Table extends EditableTable, Row, Item, Input, Query> extends AdminResource<
  Row,
  Item,
  Input,
  Query,
  Insertable<DB[Table]>
> {
  table: Table;
}

/** Serves the list, read, create, update, usage and delete routes of one kind of record. */
export function registerAdminResource<
  Table extends EditableTable,
  Row,
  Item extends AdminRecord,
  Input,
  Query extends ListQuery,
>(
  server: Server,
  routes: ResourceRoutes<Item, Input, Query>,
  storage: TableResource<Table, Row, NoInfer<Item>, NoInfer<Input>, NoInfer<Query>>,
): void {
  const { db, clock } = server;
  const resource = { ...storage, inputSchema: routes.create.body };

  registerRoute(server, routes.list, ({ query }) => {
    const now = clock.now();
    const request = {
      rows: resource.selectRows(db),
      query,
      searchColumns: resource.searchColumns,
      tieBreakColumn: resource.tieBreakColumn,
      conditions: resource.listConditions?.(query, now),
    };
    return fetchPage(db, request, (row) => resource.toRecord(row, now));
  });

  registerRoute(server, routes.get, ({ params }) =>
    readRecord(resource, { db, now: clock.now() }, params.id),
  );

  registerRoute(server, routes.create, ({ caller, body }) =>
    runChange(server, caller, (context) => createRecord(resource, context, body)),
  );

  registerRoute(server, routes.update, ({ caller, params, body }) =>
    runChange(server, caller, (context) => updateRecord(resource, context, params.id, body)),
  );

  registerRoute(server, routes.listUsages, async ({ params }) => {
    const record = await readRecord(resource, { db, now: clock.now() }, params.id);
    return { items: (await resource.listUsages?.(record, db)) ?? [] };
  });

  registerRoute(server, routes.remove, async ({ caller, params }) => {
    await runChange(server, caller, (context) => deleteRecord(resource, context, params.id));
    return {};
  });
}
