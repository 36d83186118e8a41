import { Migrator, sql, type Migration } from 'kysely';

import { createDatabase } from '../platform/database/database';
import { migrateJobQueue } from '../platform/jobs/worker';
import { createAccessTables } from './access';
import { createAccountTables } from './accounts';
import { createCommunityTables } from './community';
import { createContactTables } from './contact';
import { createEditingTables } from './editing';
import { createLibraryTables } from './library';
import { createReviewTables } from './reviews';
import { createStaffTables } from './staff';
import { createSyncTables } from './sync';
import { createTeachingTables } from './teaching';
import { createThrottleTables } from './throttle';

/** Run in the order of their names. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-throttle': { up: createThrottleTables },
  '0002-library': { up: createLibraryTables },
  '0003-teaching': { up: createTeachingTables },
  '0004-access': { up: createAccessTables },
  '0005-staff': { up: createStaffTables },
  '0006-editing': { up: createEditingTables },
  '0007-accounts': { up: createAccountTables },
  '0008-sync': { up: createSyncTables },
  '0009-reviews': { up: createReviewTables },
  '0010-community': { up: createCommunityTables },
  '0011-contact': { up: createContactTables },
};

/** Safe to call from several processes at once: they take turns on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const db = createDatabase(databaseUrl);
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  try {
    await db.transaction().execute(async (lockTransaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('migrate'))`.execute(lockTransaction);
      await migrateJobQueue(databaseUrl);
      const { error } = await new Migrator({ db, provider }).migrateToLatest();
      if (error instanceof Error) {
        throw error;
      }
    });
  } finally {
    await db.destroy();
  }
}
