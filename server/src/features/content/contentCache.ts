import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Database } from '../../platform/database/database';
import type { Server } from '../../platform/server';

const MAX_ENTRIES = 1_000;
const SCHEDULED_TABLES = [
  'tracks',
  'readings',
  'blogPosts',
  'wisdomItems',
  'events',
  'resources',
  'notices',
];

interface Snapshot<Value> {
  value: Value;
  /** When the next scheduled record becomes visible, which no write announces. */
  expiresAt: Date | null;
}

interface Entry<Value> {
  contentVersion: string;
  /** A clock that is set back past this instant makes some records scheduled again. */
  loadedAt: Date;
  snapshot: Promise<Snapshot<Value>>;
}

/**
 * Holds values derived from content. Each request brings the database's current content version,
 * so a change made through any process is seen at once, with no message between processes.
 */
export class ContentCache<Value> {
  private readonly entries = new LRUCache<string, Entry<Value>>({ max: MAX_ENTRIES });

  constructor(private readonly context: Pick<Server, 'db' | 'clock'>) {}

  /** Concurrent calls for the same key and version share one `load`. */
  async get(
    key: string,
    contentVersion: string,
    load: (now: Date) => Promise<Value>,
  ): Promise<Value> {
    const now = this.context.clock.now();
    const entry = this.entries.get(key);
    if (entry?.contentVersion === contentVersion && entry.loadedAt <= now) {
      const { value, expiresAt } = await entry.snapshot;
      if (expiresAt === null || now < expiresAt) {
        return value;
      }
    }

    const snapshot = this.loadSnapshot(load, now);
    this.entries.set(key, { contentVersion, loadedAt: now, snapshot });
    try {
      return (await snapshot).value;
    } catch (error) {
      this.entries.delete(key);
      throw error;
    }
  }

  private async loadSnapshot(
    load: (now: Date) => Promise<Value>,
    now: Date,
  ): Promise<Snapshot<Value>> {
    return { value: await load(now), expiresAt: await findNextPublication(this.context.db, now) };
  }
}

async function findNextPublication(db: Database, now: Date): Promise<Date | null> {
  const nextByTable = SCHEDULED_TABLES.map(
    (table) => sql`(select min(published_at) from ${sql.table(table)} where published_at > ${now})`,
  );
  const query = sql<{ next: Date | null }>`select least(${sql.join(nextByTable)}) as next`;
  return (await query.execute(db)).rows[0]?.next ?? null;
}
