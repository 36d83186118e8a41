import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../platform/database/database';
import { isUniqueViolation } from '../../platform/database/failures';
import type { DB } from '../../platform/database/schema';
import { ApiError } from '../../platform/errors';
import { getProvider } from '../provider/provider';
import { isReservedDisplayName, normalizeDisplayName } from './displayNames';

export type MemberRow = Selectable<DB['members']>;

function createNameError(message = 'Someone has that name already.'): ApiError {
  const fullMessage = `${message} Please try another.`;
  return new ApiError('display_name_taken', fullMessage, { fields: { displayName: fullMessage } });
}

/** Two people can pass `assertDisplayNameAvailable` at once. The unique index then decides. */
function rethrowNameConflict(error: unknown): never {
  throw isUniqueViolation(error, 'members_normalized_display_name_key') ? createNameError() : error;
}

export function findMemberByEmail(db: Database, email: string): Promise<MemberRow | undefined> {
  return db.selectFrom('members').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Makes sign-ins, password changes and deletion take turns. Take it before any other lock. */
export function lockMemberByEmail(db: Database, email: string): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function assertDisplayNameAllowed(db: Database, displayName: string): Promise<void> {
  if (normalizeDisplayName(displayName) === '') {
    throw createNameError('That name has no visible characters.');
  }
  const staff = await db.selectFrom('staff').select('name').execute();
  const officialNames = [...staff, await getProvider(db)].map(({ name }) => name);
  if (isReservedDisplayName(displayName, officialNames)) {
    throw createNameError('That name could be taken for a facilitator or a former member.');
  }
}

export async function assertDisplayNameAvailable(db: Database, displayName: string): Promise<void> {
  await assertDisplayNameAllowed(db, displayName);
  const holder = await db
    .selectFrom('members')
    .select('id')
    .where('normalizedDisplayName', '=', normalizeDisplayName(displayName))
    .executeTakeFirst();
  if (holder) {
    throw createNameError();
  }
}

export function createMember(
  db: Database,
  fields: Omit<Insertable<DB['members']>, 'normalizedDisplayName'>,
): Promise<MemberRow> {
  return db
    .insertInto('members')
    .values({ ...fields, normalizedDisplayName: normalizeDisplayName(fields.displayName) })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(rethrowNameConflict);
}

export async function changeDisplayName(
  db: Database,
  memberId: string,
  displayName: string,
): Promise<void> {
  await assertDisplayNameAllowed(db, displayName);
  await db
    .updateTable('members')
    .set({ displayName, normalizedDisplayName: normalizeDisplayName(displayName) })
    .where('id', '=', memberId)
    .execute()
    .catch(rethrowNameConflict);
}

/** Foreign keys remove or anonymise everything that refers to the member. `db` is a transaction. */
export async function deleteMember(db: Database, email: string): Promise<void> {
  await db.deleteFrom('challenges').where('email', '=', email).execute();
  await db.deleteFrom('members').where('email', '=', email).execute();
}
