import type { KeyValueStore } from '@stillpond/app/types/storage';

const MAX_ROW_BYTES = 2 * 1024 * 1024;

/** Refuses rows over 2 MB, which AsyncStorage on Android could never read back. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly rows = new Map<string, string>();
  /** While true, every write rejects. */
  isFull = false;
  /** A read that includes one of these keys rejects. */
  readonly unreadableKeys = new Set<string>();
  private batchedKeys: string[] = [];

  getAllKeys = async () => [...this.rows.keys()];

  getItem = async (key: string) => this.readRow(key);

  /** Like AsyncStorage, merges concurrent calls into one batch, which fails as a whole. */
  multiGet = async (keys: string[]) => {
    const batch = this.batchedKeys;
    keys.forEach((key) => batch.push(key));
    await Promise.resolve();
    this.batchedKeys = [];
    batch.forEach((key) => this.readRow(key));
    return keys.map((key) => [key, this.readRow(key)] as const);
  };

  multiSet = async (rows: [string, string][]) => {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    if (rows.some(([, value]) => Buffer.byteLength(value) > MAX_ROW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    rows.forEach(([key, value]) => this.rows.set(key, value));
  };

  multiRemove = async (keys: string[]) => keys.forEach((key) => this.rows.delete(key));

  private readRow(key: string) {
    if (this.unreadableKeys.has(key)) {
      throw new Error(`Cannot read row "${key}"`);
    }
    return this.rows.get(key) ?? null;
  }
}
