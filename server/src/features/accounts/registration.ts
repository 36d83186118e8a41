import type { ParticipantCaller } from '../../platform/auth/callers';
import { assertStrongPassword, hashPassword } from '../../platform/auth/passwords';
import type { Database } from '../../platform/database/database';
import { type Challenge, createChallenge, throttleCodeRequest } from './challenges';
import type { AccountContext } from './context';
import { assertDisplayNameAvailable, createMember, type MemberRow } from './members';

interface RegistrationRequest {
  email: string;
  password: string;
  displayName: string;
}

/** Reserves nothing, so an unconfirmed registration can neither block nor reveal an account. */
export async function startRegistration(
  context: AccountContext,
  { email, password, displayName }: RegistrationRequest,
  { code, installId }: ParticipantCaller,
  clientAddress: string,
): Promise<string> {
  await assertDisplayNameAvailable(context.db, displayName);
  await assertStrongPassword(password, [email, displayName]);
  await throttleCodeRequest(context, email, clientAddress);
  const passwordHash = await hashPassword(password);

  return context.db.transaction().execute(async (db) => {
    const now = context.clock.now();
    const challengeId = await createChallenge(db, { purpose: 'register', email }, now);
    await db
      .insertInto('registrations')
      .values({ challengeId, displayName, passwordHash, codeId: code.id, installId })
      .execute();
    return challengeId;
  });
}

export async function completeRegistration(
  db: Database,
  { id, email }: Challenge,
): Promise<{ newMember: MemberRow; installId: string | null }> {
  const { installId, ...fields } = await db
    .selectFrom('registrations')
    .select(['displayName', 'passwordHash', 'codeId', 'installId'])
    .where('challengeId', '=', id)
    .executeTakeFirstOrThrow();
  return { newMember: await createMember(db, { ...fields, email }), installId };
}
