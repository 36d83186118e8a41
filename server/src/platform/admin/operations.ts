import { isDeepStrictEqual } from 'node:util';

import type { AdminRecord } from '@stillpond/contract/routes/admin/resource';
import { sql } from 'kysely';
import type { z } from 'zod';

import { ApiError } from '../errors';
import { type ChangeContext, writeAuditEntry } from './auditLog';
import { type AdminResource, createFieldError } from './resource';

export async function readRecord<Row, Item, Input>(
  resource: AdminResource<Row, Item, Input>,
  { db, now }: Pick<ChangeContext, 'db' | 'now'>,
  id: string,
): Promise<Item> {
  const query = sql<Row>`select * from ${resource.selectRows(db)} as record where id = ${id}`;
  const [row] = (await query.execute(db)).rows;
  if (row === undefined) {
    throw new ApiError(
      'not_found',
      `We could not find that ${resource.noun}. It may have been deleted.`,
    );
  }
  return resource.toRecord(row, now);
}

export async function createRecord<Row, Item, Input>(
  resource: AdminResource<Row, Item, Input>,
  context: ChangeContext,
  input: Input,
): Promise<Item> {
  const { table, noun } = resource;
  const columns = await resource.toColumns(input, context, null);
  const { id } = await context.db
    .insertInto(table)
    .values({ ...columns, updatedAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();

  await resource.afterSave?.(await readRecord(resource, context, id), context, null);
  const record = await readRecord(resource, context, id);
  await writeAuditEntry(context, { action: 'created', noun, label: resource.getLabel(record) });
  return record;
}

/** Applies `changes` to the stored record. If `version` is given, it must be the stored one. */
export async function updateRecord<Row, Item extends AdminRecord, Input>(
  resource: AdminResource<Row, Item, Input> & { inputSchema: z.ZodType<Input> },
  context: ChangeContext,
  id: string,
  { version, ...changes }: { version?: number },
): Promise<Item> {
  const { table, noun } = resource;
  const { db, now } = context;
  await db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
  const current = await readRecord(resource, context, id);

  const changedFields = listChangedFields(current, changes);
  if (changedFields.length === 0) {
    return current;
  }
  if (version !== undefined && version !== current.version) {
    throw new ApiError(
      'edit_conflict',
      `Someone else has changed this ${noun} since you opened it.`,
    );
  }

  const input = parseInput(resource.inputSchema, { ...current, ...changes });
  const columns = await resource.toColumns(input, context, current);
  await db
    .updateTable(table)
    .set({ ...columns, version: current.version + 1, updatedAt: now })
    .where('id', '=', id)
    .execute();

  await resource.afterSave?.(await readRecord(resource, context, id), context, current);
  const record = await readRecord(resource, context, id);
  const label = resource.getLabel(record);
  await writeAuditEntry(context, { action: 'changed', noun, label, changedFields });
  return record;
}

export async function deleteRecord<Row, Item, Input>(
  resource: AdminResource<Row, Item, Input>,
  context: ChangeContext,
  id: string,
): Promise<void> {
  const { table, noun } = resource;
  const { db } = context;
  // The lock keeps a new reference from appearing between the usage check and the delete.
  await db.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
  const record = await readRecord(resource, context, id);

  const usages = (await resource.listUsages?.(record, db)) ?? [];
  if (usages.length > 0) {
    const labels = usages.map(({ label }) => label).join('; ');
    throw new ApiError('in_use', `This ${noun} is still used here: ${labels}.`);
  }

  await resource.beforeDelete?.(record, context);
  await db.deleteFrom(table).where('id', '=', id).execute();
  await writeAuditEntry(context, { action: 'deleted', noun, label: resource.getLabel(record) });
}

function listChangedFields(current: Record<string, unknown>, changes: object): string[] {
  return Object.entries(changes)
    .filter(([field, value]) => !isDeepStrictEqual(value, current[field]))
    .map(([field]) => field);
}

/** Checks the rules that span several fields, which a partial update alone cannot show. */
function parseInput<Input>(schema: z.ZodType<Input>, values: object): Input {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw issue ? createFieldError(issue.path.join('.'), issue.message) : result.error;
}
