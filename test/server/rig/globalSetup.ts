import { migrateDatabase } from '@stillpond/server/migrations/migrate';
import { exitWithError } from '@stillpond/server/platform/exit';
import type { TestProject } from 'vitest/node';

import { createTemporaryDatabase } from '../../../dev/launcher/postgres';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabase: string;
  }
}

/** Builds the server for the process tests, and migrates the database that each test file copies. */
export async function setup(project: TestProject) {
  await import('../../../server/build');
  const template = await createTemporaryDatabase().catch(exitWithError);
  project.vitest.onClose(template.drop);
  await migrateDatabase(template.url);
  project.provide('templateDatabase', template.name);
}
