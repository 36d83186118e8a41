import { accessRoutes } from '@stillpond/contract/routes/access';

import { getBearerToken } from '../../platform/auth/authenticate';
import { deleteExpiredStaffSessions } from '../../platform/auth/staffSessions';
import { deleteExpiredTokens, findTokenCaller, issueToken } from '../../platform/auth/tokens';
import { getClientAddress } from '../../platform/http/clientAddress';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { deleteExpiredWindows } from '../../platform/throttle';
import { countUnreadAnswers } from '../contact/unreadAnswers';
import type { Catalog } from '../content/catalog';
import { CONTENT_QUERIES } from '../content/queries';
import { joinWithCode } from './join';

export function registerAccessRoutes(server: Server, catalog: Catalog): void {
  const { db, clock, jobs } = server;

  registerRoute(server, accessRoutes.validateCode, async ({ body, request }) => {
    const bearerToken = getBearerToken(request);
    const caller = await findTokenCaller(server, bearerToken);
    const { code, installId } = await joinWithCode(server, {
      code: body.code,
      installSecret: body.installId,
      address: getClientAddress(request),
      caller,
    });
    const now = clock.now();
    // A member keeps the token that they sent. An install id alone only ever earns a guest's.
    const memberToken = caller?.member ? bearerToken : null;
    const [group = null] = await CONTENT_QUERIES.groups(db, code, now);
    return {
      token: memberToken ?? (await issueToken(db, { installId, codeId: code.id }, now)),
      courses: await CONTENT_QUERIES.courses(db, code, now),
      group,
    };
  });

  registerRoute(server, accessRoutes.getMe, async ({ caller }) => ({
    member: caller.member,
    codeUsed: caller.code.code,
    versions: await catalog.getVersions(caller),
    unreadAnswerCount: await countUnreadAnswers(db, caller),
  }));

  jobs.addSweep('tokens', () => deleteExpiredTokens(db, clock.now()));
  jobs.addSweep('staff_sessions', () => deleteExpiredStaffSessions(db, clock.now()));
  jobs.addSweep('throttle_windows', () => deleteExpiredWindows(db, clock.now()));
}
