import type { StaffCaller } from '../auth/callers';
import type { Database } from '../database/database';
import type { Server } from '../server';

/** The transaction, staff account and time of one change. */
export interface ChangeContext {
  db: Database;
  caller: StaffCaller;
  now: Date;
}

/** Reads as a sentence: Ada `action` the `noun` "`label`". It must hold no participant's text. */
interface AuditEntry {
  /** A verb in the past tense, such as "changed". */
  action: string;
  noun: string;
  label: string;
  changedFields?: string[];
}

/** Runs `change` in a transaction, so that it commits together with its audit entry. */
export function runChange<Result>(
  { db, clock }: Pick<Server, 'db' | 'clock'>,
  caller: StaffCaller,
  change: (context: ChangeContext) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute((transaction) => change({ db: transaction, caller, now: clock.now() }));
}

export async function writeAuditEntry(
  { db, caller, now }: ChangeContext,
  entry: AuditEntry,
): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ ...entry, staffId: caller.id, staffName: caller.name, createdAt: now })
    .execute();
}
