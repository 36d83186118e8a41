import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { addMilliseconds, DAY_MS } from '../clock';
import type { Config } from '../config';
import type { Database } from '../database/database';
import { createSecret, hashSecret } from '../secrets';
import type { Server } from '../server';
import type { StaffCaller } from './callers';

export const STAFF_COOKIE_NAME = 'stillpond_staff';
const SESSION_LIFETIME_MS = 14 * DAY_MS;

/** Returns the value for the session cookie. */
export async function createStaffSession(
  db: Database,
  staffId: string,
  now: Date,
): Promise<string> {
  const token = createSecret();
  const expiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  await db
    .insertInto('staffSessions')
    .values({ tokenHash: hashSecret(token), staffId, expiresAt })
    .execute();
  return token;
}

export async function signInStaff(
  { db, clock, config }: Pick<Server, 'db' | 'clock' | 'config'>,
  reply: FastifyReply,
  staffId: string,
): Promise<void> {
  const token = await createStaffSession(db, staffId, clock.now());
  const maxAge = SESSION_LIFETIME_MS / 1000;
  reply.setCookie(STAFF_COOKIE_NAME, token, { ...getCookieOptions(config), maxAge });
}

export async function signOutStaff(
  { db, config }: Pick<Server, 'db' | 'config'>,
  reply: FastifyReply,
): Promise<void> {
  const tokenHash = hashSecret(reply.request.cookies[STAFF_COOKIE_NAME] ?? '');
  await db.deleteFrom('staffSessions').where('tokenHash', '=', tokenHash).execute();
  reply.clearCookie(STAFF_COOKIE_NAME, getCookieOptions(config));
}

export async function findStaffCaller(
  { db, clock }: Pick<Server, 'db' | 'clock'>,
  request: FastifyRequest,
): Promise<StaffCaller | null> {
  const token = request.cookies[STAFF_COOKIE_NAME];
  if (!token) {
    return null;
  }
  const staff = await db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
    .select(['staff.id', 'staff.email', 'staff.name', 'staff.role'])
    .where('staffSessions.tokenHash', '=', hashSecret(token))
    .where('staffSessions.expiresAt', '>', clock.now())
    .executeTakeFirst();
  return staff ?? null;
}

export async function deleteExpiredStaffSessions(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('staffSessions').where('expiresAt', '<=', now).execute();
}

function getCookieOptions(config: Config): CookieSerializeOptions {
  // The path is the root because the console also plays files from /media.
  const secure = config.publicUrl.startsWith('https:');
  return { path: '/', httpOnly: true, sameSite: 'strict', secure };
}
