import { sql } from 'kysely';

import type { TestServer } from './testServer';

/** Every row of every table, the job queue's included, as text. Binary columns are decoded. */
export async function dumpDatabase({ db }: Pick<TestServer, 'db'>) {
  const lines: string[] = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const query = sql<{ line: string }>`select t::text as line from ${sql.id(schema!, name)} t`;
    lines.push(...(await query.execute(db)).rows.map(({ line }) => line));
  }
  return lines
    .join('\n')
    .replace(/\\x([\da-f]+)/g, (_match, hex) => Buffer.from(hex, 'hex').toString());
}
