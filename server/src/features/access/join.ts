import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';

import type { ActiveCode, TokenCaller } from '../../platform/auth/callers';
import { MINUTE_MS } from '../../platform/clock';
import type { Database } from '../../platform/database/database';
import { ApiError } from '../../platform/errors';
import type { Server } from '../../platform/server';
import { assertAttemptsRemain, consumeAttempt, type Throttle } from '../../platform/throttle';
import { admitInstall, isAdmitted, moveMemberToCode } from './admissions';
import { acceptsNewJoin, type JoinLimits } from './joinRules';

// Both count wrong codes only. One phone is stopped long before it can lock out its class, and
// thirty people behind one address can each mistype five times.
const INSTALL_THROTTLE: Throttle = { name: 'join-install', limit: 15, windowMs: 5 * MINUTE_MS };
const ADDRESS_THROTTLE: Throttle = { name: 'join-address', limit: 180, windowMs: 15 * MINUTE_MS };

type Context = Pick<Server, 'db' | 'clock'>;

interface JoinRequest {
  code: string;
  installSecret: string;
  address: string;
  /** The holder of the request's bearer token, if it had a valid one. */
  caller: TokenCaller | null;
}

interface Admission {
  code: ActiveCode;
  installId: string;
}

/** Admits the install, and moves the caller to the code if they are a member. */
export async function joinWithCode(context: Context, request: JoinRequest): Promise<Admission> {
  const admission = await context.db
    .transaction()
    .execute((db) => tryToJoin({ db, clock: context.clock }, request));
  if (admission) {
    return admission;
  }

  await consumeAttempt(context, INSTALL_THROTTLE, request.installSecret);
  await consumeAttempt(context, ADDRESS_THROTTLE, request.address);
  throw new ApiError('code_not_recognised', 'Code not recognised');
}

async function tryToJoin(context: Context, request: JoinRequest): Promise<Admission | null> {
  const { db, clock } = context;
  const member = request.caller?.member;
  const code = await lockActiveCode(db, request.code);
  if (!code) {
    return null;
  }

  const isOwnCode = Boolean(member) && request.caller?.code?.id === code.id;
  if (!isOwnCode && !(await isAdmitted(db, request.installSecret, code.id))) {
    // A throttled caller gets the same answer for a right guess as for a wrong one.
    await assertAttemptsRemain(context, INSTALL_THROTTLE, request.installSecret);
    await assertAttemptsRemain(context, ADDRESS_THROTTLE, request.address);
    if (!acceptsNewJoin(code, clock.now())) {
      return null;
    }
    await db
      .updateTable('accessCodes')
      .set({ uses: code.uses + 1 })
      .where('id', '=', code.id)
      .execute();
  }

  if (member) {
    await moveMemberToCode(db, member.id, code.id);
  }
  return { code, installId: await admitInstall(db, request.installSecret, code.id) };
}

/** The row lock makes joins to one code take turns, so its last use is counted exactly once. */
function lockActiveCode(
  db: Database,
  code: string,
): Promise<(ActiveCode & JoinLimits) | undefined> {
  return db
    .selectFrom('accessCodes')
    .leftJoin('groups', 'groups.id', 'accessCodes.groupId')
    .selectAll('accessCodes')
    .select('groups.timeZone')
    .where('normalizedCode', '=', normalizeAccessCode(code))
    .where('active', '=', true)
    .forNoKeyUpdate('accessCodes')
    .executeTakeFirst();
}
