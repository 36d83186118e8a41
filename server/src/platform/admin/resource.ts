import type { AdminRecord, Usage } from '@stillpond/contract/routes/admin/resource';
import type { Expression } from 'kysely';

import type { Database } from '../database/database';
import type { DB } from '../database/schema';
import { ApiError } from '../errors';
import type { ChangeContext } from './auditLog';
import type { Condition } from './listing';

/** A table that has the columns `id`, `version` and `updated_at`. */
export type EditableTable = {
  [Table in keyof DB]: keyof AdminRecord extends keyof DB[Table] ? Table : never;
}[keyof DB];

/** Describes how one kind of console record is stored. */
export interface AdminResource<Row, Item, Input, Query = never, Columns = object> {
  table: EditableTable;
  /** Names the kind of record in messages and in the audit log. */
  noun: string;
  /** Names a record in the audit log. */
  getLabel: (record: Item) => string;
  /** Selects every row. Search, filters and sorting refer to its output columns. */
  selectRows: (db: Database) => Expression<Row>;
  searchColumns: readonly string[];
  /** Orders tied rows, such as those of one import when sorting by `updatedAt`. */
  tieBreakColumn?: string;
  listConditions?: (query: Query, now: Date) => Condition[];
  /** The result must hold every input field, since an update is merged into it. */
  toRecord: (row: Row, now: Date) => Item;
  /** Checks the input's references and returns the columns to write. `current` is null on create. */
  toColumns: (
    input: Input,
    context: ChangeContext,
    current: Item | null,
  ) => Columns | Promise<Columns>;
  /** Writes dependent rows. `previous` is null on create. */
  afterSave?: (record: Item, context: ChangeContext, previous: Item | null) => Promise<void>;
  listUsages?: (record: Item, db: Database) => Promise<Usage[]>;
  beforeDelete?: (record: Item, context: ChangeContext) => Promise<void>;
}

export function toAdminRecord(row: { id: string; version: number; updatedAt: Date }): AdminRecord {
  return { id: row.id, version: row.version, updatedAt: row.updatedAt.toISOString() };
}

/** A refusal that the console shows beside the input for `field`. */
export function createFieldError(field: string, message: string): ApiError {
  return new ApiError('invalid_request', message, { fields: { [field]: message } });
}
