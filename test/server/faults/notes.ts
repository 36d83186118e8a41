import { randomUUID } from 'node:crypto';

import { syncRoutes } from '@stillpond/contract/routes/sync';

import type { TestClient } from '../rig/client';

export function buildNote() {
  const createdAt = '2024-01-01T09:00:00.000Z';
  return { id: randomUUID(), createdAt, updatedAt: createdAt, text: 'Sat for ten minutes.' };
}

export function syncNotes(client: TestClient, items: object[], cursor?: string) {
  const request = { params: { collection: 'notes' }, body: { items, cursor } };
  return client.send(syncRoutes.syncCollection, request);
}

export async function listStoredNoteIds(client: TestClient, cursor?: string): Promise<string[]> {
  const { body } = await syncNotes(client, [], cursor);
  const ids = body.items.map(({ id }: { id: string }) => id);
  return body.hasMore ? [...ids, ...(await listStoredNoteIds(client, body.cursor))] : ids;
}
