import { sql, type Selectable } from 'kysely';

import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import type { PackTable } from './format';
import { assignSlugs } from './slugs';

export interface Library {
  rows: { [Table in PackTable]: (Selectable<DB[Table]> & { id: string })[] };
  /** The slug of every row, by its id. */
  slugs: Map<string, string>;
}

/** Reads the whole library, drafts included, as it was at one instant. */
export function loadLibrary(db: Database): Promise<Library> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      await sql`lock table pack_entries in exclusive mode`.execute(transaction);
      const rows = await selectRows(transaction);
      return { rows, slugs: await assignAllSlugs(transaction, rows) };
    });
}

async function selectRows(db: Database): Promise<Library['rows']> {
  return {
    courses: await db.selectFrom('courses').selectAll().execute(),
    tracks: await db.selectFrom('tracks').selectAll().execute(),
    readings: await db.selectFrom('readings').selectAll().execute(),
    blogPosts: await db.selectFrom('blogPosts').selectAll().execute(),
    wisdomItems: await db.selectFrom('wisdomItems').selectAll().orderBy('position').execute(),
    resources: await db.selectFrom('resources').selectAll().orderBy('position').execute(),
  };
}

async function assignAllSlugs(db: Database, rows: Library['rows']): Promise<Map<string, string>> {
  const courses = rows.courses.map(({ id, name }) => ({ id, title: name }));
  const wisdomItems = rows.wisdomItems.map(({ id, text, type }) => ({ id, title: text ?? type }));
  return new Map([
    ...(await assignSlugs(db, 'courses', courses)),
    ...(await assignSlugs(db, 'tracks', rows.tracks)),
    ...(await assignSlugs(db, 'readings', rows.readings)),
    ...(await assignSlugs(db, 'blogPosts', rows.blogPosts)),
    ...(await assignSlugs(db, 'wisdomItems', wisdomItems)),
    ...(await assignSlugs(db, 'resources', rows.resources)),
  ]);
}
