import { accessRoutes } from '@stillpond/contract/routes/access';
import { normalizeAccessCode } from '@stillpond/contract/rules/accessCode';

import { FakeServerError } from '../errors';
import type { FakeServer } from '../FakeServer';
import { getContentVersions, listUnlockedContent } from './content';

export function registerAccessHandlers(server: FakeServer) {
  server.handle(accessRoutes.validateCode, ({ body, caller }) => {
    const code = server.codes.find(
      (candidate) => normalizeAccessCode(candidate.code) === normalizeAccessCode(body.code),
    );
    if (!code || code.isRevoked) {
      throw new FakeServerError('code_not_recognised', 'Code not recognised');
    }
    const member = caller?.member ?? null;
    const token = server.issueToken({ installId: body.installId, code, member });
    const { courses, groups } = listUnlockedContent(server, code);
    return { token, courses, group: groups[0] ?? null };
  });

  server.handle(accessRoutes.getMe, ({ caller }) => ({
    member: caller.member,
    codeUsed: caller.code.code,
    versions: getContentVersions(server, caller.code),
    unreadAnswerCount: server.unreadAnswerCount,
  }));
}
