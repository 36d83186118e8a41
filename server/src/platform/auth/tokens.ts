import DataLoader from 'dataloader';
import { CompiledQuery } from 'kysely';

import { addMilliseconds, DAY_MS } from '../clock';
import type { Database } from '../database/database';
import { createSecret, hashSecret } from '../secrets';
import type { Server } from '../server';
import type { TokenCaller } from './callers';

/** A token expires after this long without use. */
const TOKEN_LIFETIME_MS = 180 * DAY_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;

type TokenOwner =
  { installId: string; codeId: string | null } | { installId: string | null; memberId: string };

type StoredToken = TokenCaller & { expiresAt: string };

const tokenLoaders = new WeakMap<Database, DataLoader<string, StoredToken | null>>();

/** Issues a guest's token for a `codeId`, or a member's for a `memberId`. */
export async function issueToken(db: Database, owner: TokenOwner, now: Date): Promise<string> {
  const token = createSecret();
  const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS);
  await db
    .insertInto('tokens')
    .values({ ...owner, tokenHash: hashSecret(token), expiresAt })
    .execute();
  return token;
}

/** Returns null for an unknown or expired token. Costs one query, plus a renewal once a day. */
export async function findTokenCaller(
  { db, clock }: Pick<Server, 'db' | 'clock'>,
  token: string | null,
): Promise<TokenCaller | null> {
  if (token === null) {
    return null;
  }
  const caller = await getTokenLoader(db).load(hashSecret(token));
  if (!caller) {
    return null;
  }

  const now = clock.now();
  const remainingMs = Date.parse(caller.expiresAt) - now.getTime();
  if (remainingMs <= 0) {
    return null;
  }
  if (remainingMs < TOKEN_LIFETIME_MS - RENEWAL_INTERVAL_MS) {
    const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS);
    await db.updateTable('tokens').set({ expiresAt }).where('id', '=', caller.tokenId).execute();
  }
  return caller;
}

export async function deleteExpiredTokens(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('tokens').where('expiresAt', '<=', now).execute();
}

/**
 * Requests that arrive in one turn of the event loop share a query. It starts after they have all
 * arrived and nothing is cached, so none of them misses a revocation.
 */
function getTokenLoader(db: Database): DataLoader<string, StoredToken | null> {
  let loader = tokenLoaders.get(db);
  if (!loader) {
    const options = { cache: false, batchScheduleFn: setImmediate };
    loader = new DataLoader((tokenHashes) => selectTokens(db, tokenHashes), options);
    tokenLoaders.set(db, loader);
  }
  return loader;
}

async function selectTokens(
  db: Database,
  tokenHashes: readonly string[],
): Promise<(StoredToken | null)[]> {
  const query = CompiledQuery.raw('select find_token(unnest($1::text[])) as token', [tokenHashes]);
  const { rows } = await db.executeQuery<{ token: StoredToken | null }>(query);
  return rows.map(({ token }) => token);
}
