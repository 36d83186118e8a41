import type { Member } from '@stillpond/contract/routes/access';
import { accountRoutes } from '@stillpond/contract/routes/accounts';

import { FakeServerError } from '../errors';
import type { FakeCode, FakeServer } from '../FakeServer';
import { createMember, createTestId } from '../fixtures';

export const FAKE_MAILED_CODE = '246810';
export const FAKE_PASSWORD = 'lantern over quiet water';

interface FakeAccount {
  member: Member;
  password: string;
  code: FakeCode;
}

function createFieldError(code: FakeServerError['code'], field: string, message: string) {
  return new FakeServerError(code, message, { [field]: message });
}

/** Returns the state that tests may read and change. */
export function registerAccountHandlers(server: FakeServer) {
  const accountsByEmail = new Map<string, FakeAccount>();
  const accountsByChallenge = new Map<string, FakeAccount | undefined>();

  function createChallenge(account: FakeAccount | undefined) {
    const challengeId = createTestId();
    accountsByChallenge.set(challengeId, account);
    return { challengeId };
  }

  function redeemChallenge({ challengeId, code }: { challengeId: string; code: string }) {
    const account = accountsByChallenge.get(challengeId);
    if (!account || code !== FAKE_MAILED_CODE) {
      throw createFieldError('invalid_challenge', 'code', 'That code is not right.');
    }
    accountsByChallenge.delete(challengeId);
    accountsByEmail.set(account.member.email, account);
    return account;
  }

  function checkPassword(email: string, password: string) {
    const account = accountsByEmail.get(email);
    if (account?.password !== password) {
      throw createFieldError('invalid_credentials', 'password', 'That password does not match.');
    }
    return account;
  }

  function createSession({ member, code }: FakeAccount, installId: string | null = null) {
    return { token: server.issueToken({ installId, code, member }), member, codeUsed: code.code };
  }

  server.handle(accountRoutes.register, ({ body: { password, ...fields }, caller }) => {
    const names = [...accountsByEmail.values()].map(({ member }) => member.displayName);
    if (names.includes(fields.displayName)) {
      throw createFieldError('display_name_taken', 'displayName', 'Someone has that name already.');
    }
    return createChallenge({ member: createMember(fields), password, code: caller.code });
  });
  server.handle(accountRoutes.requestCode, ({ body }) =>
    createChallenge(accountsByEmail.get(body.email)),
  );
  server.handle(accountRoutes.verify, ({ body }) =>
    createSession(redeemChallenge(body), body.installId),
  );
  server.handle(accountRoutes.login, ({ body }) =>
    createSession(checkPassword(body.email, body.password), body.installId),
  );
  server.handle(accountRoutes.resetPassword, ({ body }) => {
    const account = Object.assign(redeemChallenge(body), { password: body.password });
    return createSession(account, body.installId);
  });
  server.handle(accountRoutes.logout, ({ token }) => {
    server.callersByToken.delete(token!);
    return {};
  });
  server.handle(accountRoutes.changeDisplayName, ({ body, caller }) =>
    Object.assign(caller.member!, body),
  );
  server.handle(accountRoutes.changePassword, ({ body, caller }) => {
    checkPassword(caller.member!.email, body.currentPassword).password = body.password;
    return {};
  });
  server.handle(accountRoutes.deleteAccount, ({ body, caller, token }) => {
    accountsByEmail.delete(checkPassword(caller.member!.email, body.password).member.email);
    server.callersByToken.delete(token!);
    return {};
  });

  return {
    accountsByEmail,
    /** Adds an account whose password is `FAKE_PASSWORD`. */
    addMember(member = createMember()) {
      accountsByEmail.set(member.email, {
        member,
        password: FAKE_PASSWORD,
        code: server.codes[0]!,
      });
      return member;
    },
  };
}
