import { randomUUID } from 'node:crypto';

import type { Access } from '@stillpond/contract/route';
import { expect, test } from 'vitest';

import { joinAsGuest, signInAsMember } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const revokedCode = await server.factory.createCode({ active: false });

const CALLERS = {
  'a stranger': server.stranger,
  'a guest': await joinAsGuest(server),
  'a member whose code is revoked': await signInAsMember(server, { codeId: revokedCode.id }),
};

test('outside the console, only these routes are open', () => {
  const openPaths = server.routes
    .filter(({ access, path }) => access === 'open' && !path.startsWith('/admin/'))
    .map(({ path }) => path);

  expect(openPaths.sort()).toEqual([
    '/auth/code',
    '/auth/login',
    '/auth/reset',
    '/auth/verify',
    '/codes/validate',
    '/health',
    '/provider',
  ]);
});

test.each<[keyof typeof CALLERS, string, Access[]]>([
  ['a stranger', 'unauthenticated', ['participant', 'member', 'account']],
  ['a guest', 'membership_required', ['member', 'account']],
  ['a member whose code is revoked', 'code_revoked', ['participant', 'member']],
])('%s gets %s from every route of the levels %j', async (caller, expectedCode, levels) => {
  const routes = server.routes.filter(({ access }) => levels.includes(access));

  const responses = await Promise.all(
    routes.map((route) =>
      CALLERS[caller].send({ ...route, path: route.path.replace(/:\w+/g, randomUUID()) }),
    ),
  );

  expect(new Set(responses.map(({ errorCode }) => errorCode))).toEqual(new Set([expectedCode]));
});
