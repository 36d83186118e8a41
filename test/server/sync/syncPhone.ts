import { randomUUID } from 'node:crypto';

import { createApiClient } from '@stillpond/app/services/apiClient';
import { createRecordScope } from '@stillpond/app/services/records/recordScope';
import { removeRecord, saveRecord } from '@stillpond/app/services/records/recordService';
import { syncCollections } from '@stillpond/app/services/sync/syncCollections';
import type { ApiClient } from '@stillpond/app/types/api';
import { ApiError } from '@stillpond/app/utils/apiError';
import type { CollectionName } from '@stillpond/contract/records/synced';
import { sql } from 'kysely';

import { FakeKeyValueStore } from '../../app/doubles/keyValueStore';
import { createNoteInput } from '../../fakeServer/personalRecords';
import { signInAsMember } from '../rig/callers';
import type { TestServer } from '../rig/testServer';

/** The app's own record and sync code, on in-memory storage, connected to the real server. */
export class SyncPhone {
  readonly keyValueStore = new FakeKeyValueStore();
  clockOffsetMs = 0;
  /** The limit of a proxy in front of the server. */
  maxRequestLength = Infinity;
  scope = this.openScope();

  constructor(
    private readonly serverUrl: string,
    readonly member: Awaited<ReturnType<typeof signInAsMember>>,
  ) {}

  restart() {
    this.scope = this.openScope();
  }

  save(collection: CollectionName, input: object) {
    return saveRecord(this.scope.replicas[collection] as never, input as never);
  }

  saveNote(id: string, text: string) {
    return this.save('notes', createNoteInput({ id, text }));
  }

  removeNote(id: string) {
    return removeRecord(this.scope.replicas.notes, id);
  }

  /** Includes tombstones. */
  async list(collection: CollectionName = 'notes') {
    const records = await this.scope.replicas[collection].readAll();
    return records.sort((first, second) => first.id.localeCompare(second.id));
  }

  /** `onResponse` runs after the server has handled a request, before the phone sees the result. */
  sync(collection: CollectionName = 'notes', onResponse?: () => unknown) {
    const client = createApiClient({ baseUrl: this.serverUrl });
    const request: ApiClient['request'] = async (...args) => {
      if (JSON.stringify(args[1]).length > this.maxRequestLength) {
        throw new ApiError('network_error', { status: 413 });
      }
      const response = await client.request(...args);
      await onResponse?.();
      return response;
    };
    const { id: memberId, token } = this.member;
    const account = { api: { ...client, request }, scope: this.scope, memberId, token };
    return syncCollections({ ...account, isEnabled: () => true }, [collection]);
  }

  async syncAndLoseResponse(collection?: CollectionName) {
    const timeout = new ApiError('timeout');
    await this.sync(collection, () => Promise.reject(timeout)).catch((error) => {
      if (error !== timeout) {
        throw error;
      }
    });
  }

  private openScope() {
    return createRecordScope('member@example.org', {
      keyValueStore: this.keyValueStore,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      createId: randomUUID,
    });
  }
}

/** Three phones of one new member. */
export async function createPhones(server: TestServer) {
  const member = await signInAsMember(server);
  const createPhone = () => new SyncPhone(server.url, member);
  return [createPhone(), createPhone(), createPhone()] as const;
}

/** Two rounds: the first brings every change to the server, the second to every phone. */
export async function syncAll(phones: readonly SyncPhone[], collection?: CollectionName) {
  for (const phone of [...phones, ...phones]) {
    await phone.sync(collection);
  }
}

/** Returns a function that puts the member's rows, and the change counter, back as they are now. */
export async function backUpServer({ db }: TestServer, memberId: string) {
  const tables = ['personalRecords', 'syncCursors'] as const;
  const sequence = sql`pg_get_serial_sequence('personal_records', 'change_number')`;
  const counter = await sql<{ value: number }>`select nextval(${sequence}) as value`.execute(db);
  const backups = await Promise.all(
    tables.map((table) =>
      db.selectFrom(table).selectAll().where('memberId', '=', memberId).execute(),
    ),
  );
  return async () => {
    for (const [index, table] of tables.entries()) {
      await db.deleteFrom(table).where('memberId', '=', memberId).execute();
      if (backups[index]!.length > 0) {
        await db.insertInto(table).values(backups[index]!).execute();
      }
    }
    await sql`select setval(${sequence}, ${counter.rows[0]!.value})`.execute(db);
  };
}
