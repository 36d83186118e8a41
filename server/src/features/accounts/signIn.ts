import type { MemberSession } from '@stillpond/contract/routes/accounts';

import type { Credentials } from '../../platform/auth/passwordThrottle';
import { type ChallengeAnswer, createInvalidCodeError, redeemChallenge } from './challenges';
import type { AccountContext } from './context';
import { runWithCredentials } from './credentials';
import { replacePassword } from './passwordChange';
import { completeRegistration } from './registration';
import { createMemberSession } from './sessions';

interface SignInRequest {
  installId?: string | null;
}

export function signInWithPassword(
  context: AccountContext,
  request: Credentials & SignInRequest,
): Promise<MemberSession> {
  return runWithCredentials(context, request, (db, member) =>
    createMemberSession(db, member, { secret: request.installId }, context.clock.now()),
  );
}

export function signInWithCode(
  context: AccountContext,
  request: ChallengeAnswer & SignInRequest,
): Promise<MemberSession> {
  const secret = request.installId;
  return redeemChallenge(
    context,
    request,
    ['register', 'signIn'],
    async (db, challenge, member) => {
      const now = context.clock.now();
      if (challenge.purpose === 'register') {
        const { newMember, installId } = await completeRegistration(db, challenge);
        return createMemberSession(db, newMember, { secret, rowId: installId }, now);
      }
      if (!member) {
        throw createInvalidCodeError();
      }
      return createMemberSession(db, member, { secret }, now);
    },
  );
}

export function signInWithNewPassword(
  context: AccountContext,
  request: ChallengeAnswer & SignInRequest & { password: string },
): Promise<MemberSession> {
  return redeemChallenge(context, request, ['resetPassword'], async (db, _challenge, member) => {
    if (!member) {
      throw createInvalidCodeError();
    }
    await replacePassword({ ...context, db }, member, request.password, null);
    return createMemberSession(db, member, { secret: request.installId }, context.clock.now());
  });
}
