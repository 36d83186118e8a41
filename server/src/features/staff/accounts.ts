import { startCase } from 'es-toolkit';
import type { Selectable } from 'kysely';

import { assertStrongPassword, hashPassword } from '../../platform/auth/passwords';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';

export type StaffRow = Selectable<DB['staff']>;

const MAX_DEFAULT_NAME_LENGTH = 60;

export function findStaffByEmail(db: Database, email: string): Promise<StaffRow | undefined> {
  return db.selectFrom('staff').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Also ends the account's sessions and mailed links. `db` must be a transaction. */
export async function setStaffPassword(
  db: Database,
  { id, email, name }: StaffRow,
  password: string,
): Promise<void> {
  await assertStrongPassword(password, [email, name]);
  const passwordHash = await hashPassword(password);
  await db.updateTable('staff').set({ passwordHash }).where('id', '=', id).execute();
  await db.deleteFrom('staffSessions').where('staffId', '=', id).execute();
  await deletePasswordLinks(db, id);
}

export async function deletePasswordLinks(db: Database, staffId: string): Promise<void> {
  await db.deleteFrom('staffPasswordLinks').where('staffId', '=', staffId).execute();
}

/** Creates an owner, or makes the account with that `email` one. `db` must be a transaction. */
export async function upsertOwner(
  db: Database,
  { email, password, name }: { email: string; password: string; name?: string },
): Promise<StaffRow> {
  const owner = await db
    .insertInto('staff')
    .values({ email, name: name ?? getDefaultName(email), role: 'owner' })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ name, role: 'owner' }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await setStaffPassword(db, owner, password);
  return owner;
}

/** "maya.brook@example.org" gives "Maya Brook". */
function getDefaultName(email: string): string {
  return startCase(email.replace(/[+@].*/, '')).slice(0, MAX_DEFAULT_NAME_LENGTH) || 'Owner';
}
