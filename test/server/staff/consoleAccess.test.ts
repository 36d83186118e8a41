import { randomUUID } from 'node:crypto';

import { buildPath, type Route } from '@stillpond/contract/route';
import { sessionRoutes } from '@stillpond/contract/routes/admin/session';
import { syncRoutes } from '@stillpond/contract/routes/sync';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { createGroup } from '../groups/helpers';
import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const owner = await signInAsStaff(server);
const facilitator = await signInAsStaff(server, { role: 'facilitator' });
const group = await createGroup(server, owner);
const guest = await joinAsGuest(server, group);
const member = await signInAsMember(server, { codeId: group.codeId });

const consoleRoutes = server.routes.filter(({ path }) => path.startsWith('/admin/'));
const protectedRoutes = consoleRoutes.filter(({ access }) => access !== 'open');

/** Returns the body as text, since not every route answers with JSON. */
async function sendToRoute(client: TestClient, route: Route, id: string = randomUUID()) {
  const params = Object.fromEntries(
    Object.keys(route.params?.shape ?? {}).map((name) => [name, id]),
  );
  const response = await client.fetch(buildPath(route, params), {
    method: route.method,
    ...(route.body && { headers: { 'content-type': 'application/json' }, body: '{}' }),
  });
  return { status: response.status, text: await response.text() };
}

/** Returns the routes that answer with another status, so that a failure names them. */
async function listExceptions(client: TestClient, routes: Route[], expectedStatus: number) {
  const exceptions = [];
  for (const route of routes) {
    const { status } = await sendToRoute(client, route);
    if (status !== expectedStatus) {
      exceptions.push(`${route.method} ${route.path}: ${status}`);
    }
  }
  return exceptions;
}

test('only logging in and the mailed password links are open', () => {
  expect(consoleRoutes.filter(({ access }) => access === 'open')).toEqual([
    sessionRoutes.login,
    sessionRoutes.requestPasswordLink,
    sessionRoutes.checkPasswordLink,
    sessionRoutes.setPassword,
  ]);
});

describe('every other console route', () => {
  test.each([
    { caller: 'a stranger', client: server.stranger },
    { caller: 'a guest', client: guest },
    { caller: 'a member', client: member },
    {
      caller: "a member's token sent as the cookie",
      client: server.stranger.withHeaders({ cookie: `${owner.cookie.name}=${member.token}` }),
    },
  ])('refuses $caller', async ({ client }) => {
    expect(await listExceptions(client, protectedRoutes, 401)).toEqual([]);
  });
});

test('every console route refuses a request from another site', async () => {
  const client = owner.withHeaders({ origin: 'https://example.org' });
  expect(await listExceptions(client, consoleRoutes, 403)).toEqual([]);
});

test('staff, settings and all other owner routes refuse a facilitator', async () => {
  const ownerRoutes = consoleRoutes.filter(
    ({ path, access }) => access === 'owner' || /^\/admin\/api\/(staff|settings)/.test(path),
  );
  expect(ownerRoutes).not.toEqual([]);
  expect(await listExceptions(facilitator, ownerRoutes, 403)).toEqual([]);
});

describe('journal text', () => {
  const MARKER = 'kingfisher-marker';

  async function uploadJournal() {
    const now = server.clock.now().toISOString();
    const note = { id: randomUUID(), createdAt: now, updatedAt: now, text: MARKER };
    const survey = {
      id: note.id,
      week: 1,
      daysPractised: 5,
      ease: 3,
      comment: MARKER,
      submittedAt: now,
    };
    for (const [collection, item] of [
      ['notes', note],
      ['surveys', survey],
    ] as const) {
      const request = { params: { collection }, body: { items: [item] } };
      expect(JSON.stringify(await member.call(syncRoutes.syncCollection, request))).toContain(
        MARKER,
      );
    }
    return note.id;
  }

  /** One id from each table that has any. */
  async function listSampleIds() {
    const ids = [];
    for (const { name, schema, columns } of await server.db.introspection.getTables()) {
      const hasId = columns.some((column) => column.name === 'id' && column.dataType === 'uuid');
      if (schema !== 'public' || !hasId) {
        continue;
      }
      const query = sql<{ id: string }>`select id from ${sql.table(name)} limit 1`;
      ids.push(...(await query.execute(server.db)).rows.map(({ id }) => id));
    }
    return ids;
  }

  test('is returned by no console route, whichever record it is asked for', async () => {
    const ids = [await uploadJournal(), ...(await listSampleIds())];
    const routes = protectedRoutes
      .filter((route) => route !== sessionRoutes.logout)
      .sort((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));

    for (const route of routes) {
      const routeIds = route.params ? ids : [undefined];
      const responses = await Promise.all(routeIds.map((id) => sendToRoute(owner, route, id)));
      expect(
        responses.map(({ status }) => status),
        route.path,
      ).not.toContain(401);
      expect(JSON.stringify(responses), route.path).not.toContain(MARKER);
    }
  });
});
