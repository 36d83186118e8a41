/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (rows: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/**
 * Records of one kind, each under a key of its own. A failed write rejects.
 * A record that cannot be read or parsed is left out of results, and stays in storage.
 */
export interface StoredCollection<Value> {
  listIds: () => Promise<string[]>;
  read: (id: string) => Promise<Value | undefined>;
  readMany: (ids: readonly string[]) => Promise<Map<string, Value>>;
  readAll: () => Promise<Map<string, Value>>;
  write: (id: string, value: Value) => Promise<void>;
  writeMany: (entries: Iterable<readonly [id: string, value: Value]>) => Promise<void>;
  remove: (ids: readonly string[]) => Promise<void>;
  /** Also removes the records that cannot be read. */
  clear: () => Promise<void>;
}

/** One small record, such as the settings. */
export interface StoredValue<Value> {
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
}

/** Converts one format version to the next. It may be interrupted, so it must be idempotent. */
export type StorageMigration = (store: KeyValueStore) => Promise<void>;
