import { accountRoutes } from '@stillpond/contract/routes/accounts';

import { getClientAddress } from '../../platform/http/clientAddress';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { deleteExpiredChallenges, mailCodeJob, requestCode } from './challenges';
import { runWithCredentials } from './credentials';
import { registerDeletionPage } from './deletionPage';
import { mailCode } from './mailCode';
import { changeDisplayName, deleteMember } from './members';
import { changePassword } from './passwordChange';
import { startRegistration } from './registration';
import { deleteToken } from './sessions';
import { signInWithCode, signInWithNewPassword, signInWithPassword } from './signIn';

export async function registerAccountRoutes(server: Server): Promise<void> {
  const { db, clock, config, jobs } = server;
  registerSignInRoutes(server);
  registerMemberRoutes(server);
  await registerDeletionPage(server);

  jobs.handle(mailCodeJob, ({ challengeId }) =>
    db.transaction().execute((db) => mailCode({ db, clock, config }, challengeId)),
  );
  jobs.addSweep('challenges', () => deleteExpiredChallenges(db, clock.now()));
}

function registerSignInRoutes(server: Server): void {
  registerRoute(server, accountRoutes.register, async ({ body, caller, request }) => ({
    challengeId: await startRegistration(server, body, caller, getClientAddress(request)),
  }));

  registerRoute(server, accountRoutes.requestCode, async ({ body, request }) => ({
    challengeId: await requestCode(server, body, getClientAddress(request)),
  }));

  registerRoute(server, accountRoutes.verify, ({ body }) => signInWithCode(server, body));

  registerRoute(server, accountRoutes.login, ({ body, request }) =>
    signInWithPassword(server, { ...body, clientAddress: getClientAddress(request) }),
  );

  registerRoute(server, accountRoutes.resetPassword, ({ body }) =>
    signInWithNewPassword(server, body),
  );
}

function registerMemberRoutes(server: Server): void {
  registerRoute(server, accountRoutes.logout, async ({ caller }) => {
    await deleteToken(server.db, caller.tokenId);
    return {};
  });

  registerRoute(server, accountRoutes.changeDisplayName, async ({ body, caller }) => {
    await changeDisplayName(server.db, caller.member.id, body.displayName);
    return { ...caller.member, displayName: body.displayName };
  });

  registerRoute(server, accountRoutes.changePassword, async ({ body, caller, request }) => {
    await changePassword(server, caller, { ...body, clientAddress: getClientAddress(request) });
    return {};
  });

  registerRoute(server, accountRoutes.deleteAccount, async ({ body, caller, request }) => {
    const clientAddress = getClientAddress(request);
    const credentials = { email: caller.member.email, password: body.password, clientAddress };
    await runWithCredentials(server, credentials, (db, member) => deleteMember(db, member.email));
    return {};
  });
}
