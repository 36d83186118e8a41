import type { Database } from '../../platform/database/database';
import { decryptBytes, deriveKey, encryptBytes, generateKey } from '../../platform/encryption';
import { OperatorError } from '../../platform/errors';

const WRAPPING_PURPOSE = 'data key';

function wrapKey(dataKey: Buffer, secretKey: string): Buffer {
  return encryptBytes(deriveKey(secretKey, WRAPPING_PURPOSE), dataKey);
}

function unwrapKey(wrappedKey: Buffer, secretKey: string): Buffer {
  try {
    return decryptBytes(deriveKey(secretKey, WRAPPING_PURPOSE), wrappedKey);
  } catch {
    throw new OperatorError(
      'SECRET_KEY is not the secret that protects this database. Set it to the one in use. ' +
        'To replace that one, run "npm run admin -- change-secret".',
    );
  }
}

/**
 * Returns the key that encrypts personal records, and creates it on the first start.
 *
 * @throws OperatorError if the stored key was wrapped with another `secretKey`.
 */
export async function loadDataKey(db: Database, secretKey: string): Promise<Buffer> {
  await db
    .insertInto('dataKey')
    .values({ wrappedKey: wrapKey(generateKey(), secretKey) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const row = await db.selectFrom('dataKey').select('wrappedKey').executeTakeFirstOrThrow();
  return unwrapKey(row.wrappedKey, secretKey);
}

/** The data key stays the same, so no record is rewritten and running servers are unaffected. */
export async function rewrapDataKey(
  db: Database,
  secretKey: string,
  newSecretKey: string,
): Promise<void> {
  const wrappedKey = wrapKey(await loadDataKey(db, secretKey), newSecretKey);
  await db.updateTable('dataKey').set({ wrappedKey }).execute();
}
