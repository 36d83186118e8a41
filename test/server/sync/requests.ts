import { randomUUID } from 'node:crypto';

import { syncRoutes } from '@stillpond/contract/routes/sync';

import type { TestClient } from '../rig/client';

export const EARLIER = '2020-03-01T09:00:00.000Z';
export const LATER = '2020-03-01T10:00:00.000Z';

/** A note as a client without version vectors sends it. */
export function createNote(fields = {}) {
  return { id: randomUUID(), createdAt: EARLIER, updatedAt: EARLIER, text: 'Calm', ...fields };
}

export async function putRecords(
  client: TestClient,
  items: unknown[],
  { collection = 'notes', ...fields }: Record<string, string> = {},
) {
  const request = { params: { collection }, body: { items, ...fields } };
  return (await client.send(syncRoutes.syncCollection, request)).body;
}

export async function listRecords(client: TestClient, collection = 'notes') {
  return (await putRecords(client, [], { collection })).items;
}
