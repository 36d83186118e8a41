import type { z } from 'zod';

import type { KeyValueStore, StoredCollection } from '../../types/storage';
import { StorageError } from '../../utils/storageError';

type Row = readonly [key: string, json: string | null];

function parseRecord<Value>(json: string | null, schema: z.ZodType<Value>): Value | undefined {
  if (json === null) {
    return undefined;
  }
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** On Android one unreadable row fails a whole batch, so a failed batch is read row by row. */
async function readRows(store: KeyValueStore, keys: string[]): Promise<readonly Row[]> {
  try {
    return await store.multiGet(keys);
  } catch (error) {
    // Not `multiGet`, because AsyncStorage merges concurrent calls of it into one batch again.
    const reads = keys.map(async (key): Promise<Row> => [key, await store.getItem(key)]);
    const results = await Promise.allSettled(reads);
    const rows = results
      .filter((result) => result.status === 'fulfilled')
      .map(({ value }) => value);
    const isStoreUnreadable = keys.length > 1 && rows.length === 0;
    if (isStoreUnreadable) {
      throw error;
    }
    return rows;
  }
}

/** Keys are `<name>#<id>`, so `name` must not contain `#`. */
export function createCollection<Value>(
  store: KeyValueStore,
  name: string,
  schema: z.ZodType<Value>,
): StoredCollection<Value> {
  const keyPrefix = `${name}#`;
  const getKey = (id: string): string => keyPrefix + id;
  const getId = (key: string): string => key.slice(keyPrefix.length);

  function throwStorageError(cause: unknown): never {
    throw new StorageError(`Failed to write to collection "${name}"`, { cause });
  }

  const collection: StoredCollection<Value> = {
    async listIds() {
      const keys = await store.getAllKeys();
      return keys.filter((key) => key.startsWith(keyPrefix)).map(getId);
    },
    read: async (id) => parseRecord(await store.getItem(getKey(id)), schema),
    async readMany(ids) {
      const records = new Map<string, Value>();
      const rows = ids.length > 0 ? await readRows(store, ids.map(getKey)) : [];
      for (const [key, json] of rows) {
        const record = parseRecord(json, schema);
        if (record !== undefined) {
          records.set(getId(key), record);
        }
      }
      return records;
    },
    readAll: async () => collection.readMany(await collection.listIds()),
    write: (id, value) => collection.writeMany([[id, value]]),
    async writeMany(entries) {
      const rows = Array.from(entries, ([id, value]): [string, string] => [
        getKey(id),
        JSON.stringify(value),
      ]);
      // AsyncStorage rejects an empty batch.
      if (rows.length > 0) {
        await store.multiSet(rows).catch(throwStorageError);
      }
    },
    async remove(ids) {
      if (ids.length > 0) {
        await store.multiRemove(ids.map(getKey)).catch(throwStorageError);
      }
    },
    clear: async () => collection.remove(await collection.listIds()),
  };
  return collection;
}
