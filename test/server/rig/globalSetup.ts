import { migrateDatabase } from '@stillpond/server/migrations/migrate';
import { exitWithError } from '@stillpond/server/platform/exit';
import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../../../dev/launcher/postgres';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Migrates one database, which each test file then copies. */
export async function setup(project: TestProject) {
  const template = await createTemporaryDatabase().catch(exitWithError);
  project.vitest.onClose(template.drop);
  await migrateDatabase(template.url);
  project.provide('templateDatabase', template.name);
}
