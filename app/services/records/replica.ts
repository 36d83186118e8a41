import type { PersonalRecord } from '@stillpond/contract/records/personal';
import type { Synced } from '@stillpond/contract/records/synced';
import { z } from 'zod';

import type { KeyValueStore, StoredCollection } from '../../types/storage';
import type { Unsubscribe } from '../../types/subscription';
import { createTaskQueue } from '../../utils/taskQueue';
import { createCollection } from '../storage/collection';
import type { EditContext } from './editRecord';
import { mergeRecords } from './mergeRecords';
import type { Outbox } from './outbox';

const CURSOR_ID = 'cursor';
/** The last group of a UUID: 48 random bits. */
const WRITER_ID_LENGTH = 12;

export interface ReplicaDependencies {
  keyValueStore: KeyValueStore;
  clock: { now: () => Date };
  createId: () => string;
}

export interface ReplicaChange<Content> {
  records: Synced<Content>[];
  origin: 'local' | 'remote';
}

/** Returns the records to write, given the stored ones. */
type UpdateRecords<Content> = (
  storedRecords: ReadonlyMap<string, Synced<Content>>,
  context: EditContext,
) => Synced<Content>[];

/**
 * The phone's copy of one collection of one person's records. Operations run one at a time, and
 * order their writes so that being killed between two of them never hides a record from sync.
 */
export class Replica<Content extends PersonalRecord> {
  private readonly enqueue = createTaskQueue();
  private readonly listeners = new Set<(change: ReplicaChange<Content>) => void>();
  private readonly records: StoredCollection<Synced<Content>>;
  private readonly syncState: StoredCollection<string>;
  /** Never stored, so that a cloned or restored phone cannot issue the same revision twice. */
  private writerId: string | undefined;

  constructor(
    name: string,
    private readonly schema: z.ZodType<Synced<Content>>,
    private readonly outbox: Outbox,
    private readonly dependencies: ReplicaDependencies,
  ) {
    this.records = createCollection(dependencies.keyValueStore, name, schema);
    this.syncState = createCollection(dependencies.keyValueStore, `${name}/sync`, z.string());
  }

  subscribe(listener: (change: ReplicaChange<Content>) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  read(id: string): Promise<Synced<Content> | undefined> {
    return this.enqueue(() => this.records.read(id));
  }

  /** Includes tombstones, and skips a record that storage fails to read. */
  readAll(): Promise<Synced<Content>[]> {
    return this.enqueue(async () => [...(await this.records.readAll()).values()]);
  }

  /** Like `readAll`, but rejects if storage fails to read a record. */
  readAllStrictly(): Promise<Synced<Content>[]> {
    return this.enqueue(async () => {
      const records = await this.readStrictly(await this.records.listIds());
      return [...records.values()];
    });
  }

  listPendingIds(): Promise<string[]> {
    return this.enqueue(async () => [...(await this.outbox.getIds())]);
  }

  countPending(): Promise<number> {
    return this.enqueue(async () => (await this.outbox.getIds()).size);
  }

  /** Also drops an id that a failed save left in the outbox with no record. */
  readPending(id: string): Promise<Synced<Content> | undefined> {
    return this.enqueue(async () => {
      const record = await this.records.read(id);
      if (!record) {
        await this.outbox.removeIds([id]);
      }
      return record;
    });
  }

  readCursor(): Promise<string | undefined> {
    return this.enqueue(() => this.syncState.read(CURSOR_ID));
  }

  /** Changes the records with `ids` on this phone, and marks them for upload. */
  update(ids: string[], updateRecords: UpdateRecords<Content>): Promise<Synced<Content>[]> {
    return this.enqueue(async () => {
      const storedRecords = await this.readStrictly(ids);
      this.writerId ??= this.dependencies.createId().slice(-WRITER_ID_LENGTH);
      const context = { writerId: this.writerId, now: this.dependencies.clock.now() };
      // Storage skips an invalid record on reading, so it must be refused here.
      const records = updateRecords(storedRecords, context).map((item) => this.schema.parse(item));
      await this.outbox.addIds(records.map((record) => record.id));
      await this.write({ records, origin: 'local' });
      return records;
    });
  }

  /** Merges a page from the server. A record leaves the outbox once the server has all of it. */
  applyPage(items: unknown[], cursor: string): Promise<void> {
    const remoteRecords = items.flatMap((item) => this.schema.safeParse(item).data ?? []);
    return this.enqueue(async () => {
      // The server's copy already includes any record that is not pending.
      const pendingIds = await this.outbox.getIds();
      const pendingRecords = await this.readStrictly(
        remoteRecords.map((record) => record.id).filter((id) => pendingIds.has(id)),
      );
      const records = remoteRecords.map((remote) =>
        mergeRecords(pendingRecords.get(remote.id) ?? remote, remote),
      );
      const syncedRecords = records.filter((record, index) => record === remoteRecords[index]);
      await this.write({ records, origin: 'remote' });
      // Only the new cursor can detect that a restored server has lost these records.
      await this.syncState.write(CURSOR_ID, cursor);
      await this.outbox.removeIds(syncedRecords.map((record) => record.id));
    });
  }

  markAllPending(): Promise<void> {
    return this.enqueue(async () => this.outbox.addIds(await this.records.listIds()));
  }

  /** Removes records from this phone only. The next sync fetches the collection from the start. */
  evict(ids: string[]): Promise<void> {
    return this.enqueue(() => this.removeLocally(ids));
  }

  evictSynced(): Promise<void> {
    return this.enqueue(async () => {
      const pendingIds = await this.outbox.getIds();
      const ids = await this.records.listIds();
      await this.removeLocally(ids.filter((id) => !pendingIds.has(id)));
    });
  }

  private async removeLocally(ids: string[]): Promise<void> {
    // This writer's counters leave with the records, so it must not write again.
    this.writerId = undefined;
    await this.syncState.remove([CURSOR_ID]);
    await this.records.remove(ids);
    await this.outbox.removeIds(ids);
  }

  /** Unlike `readMany`, rejects on a failed read, so that it is never taken for a missing record. */
  private async readStrictly(ids: string[]): Promise<Map<string, Synced<Content>>> {
    const records = await Promise.all(ids.map((id) => this.records.read(id)));
    return new Map(records.flatMap((record) => (record ? [[record.id, record]] : [])));
  }

  private async write(change: ReplicaChange<Content>): Promise<void> {
    if (change.records.length > 0) {
      await this.records.writeMany(change.records.map((record) => [record.id, record]));
      this.listeners.forEach((listener) => listener(change));
    }
  }
}
