// Run after changing a migration: npm run db:types
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { migrateDatabase } from '@stillpond/server/migrations/migrate';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import { exitWithError } from '@stillpond/server/platform/exit';
import { generate, getDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';

import { createTemporaryDatabase } from '../launcher/postgres';

const OUTPUT_FILE = path.join(PROJECT_DIRECTORY, 'server/src/platform/database/schema.ts');

const TYPE_IMPORTS = {
  CourseWeek: '@stillpond/contract/records/course',
  Provider: '@stillpond/contract/records/provider',
  TrackCover: '@stillpond/contract/records/content',
};

/** A `jsonb` column is read as its type and written as a JSON string. */
const COLUMN_TYPES = {
  'courses.plan': 'ColumnType<CourseWeek[], string | undefined, string>',
  'provider_settings.settings': 'ColumnType<Partial<Provider>, string | undefined, string>',
  'tracks.cover': 'Generated<TrackCover>',
};

async function generateSource(databaseUrl: string): Promise<string> {
  await migrateDatabase(databaseUrl);
  const dialect = getDialect('postgres', { dateParser: 'string' });
  const db = await dialect.introspector.connect({ connectionString: databaseUrl, dialect });
  return generate({
    db,
    dialect,
    camelCase: true,
    includePattern: 'public.*',
    customImports: TYPE_IMPORTS,
    overrides: { columns: COLUMN_TYPES },
    typeMapping: { int8: 'number' },
    outFile: null,
  }).finally(() => db.destroy());
}

async function writeDatabaseTypes(): Promise<void> {
  const database = await createTemporaryDatabase();
  const source = await generateSource(database.url).finally(database.drop);
  const options = await resolveConfig(OUTPUT_FILE);
  await writeFile(OUTPUT_FILE, await format(source, { ...options, filepath: OUTPUT_FILE }));
}

writeDatabaseTypes().catch(exitWithError);
