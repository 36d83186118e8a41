import { loadDataKey } from '@stillpond/server/features/sync/dataKey';
import { migrateDatabase } from '@stillpond/server/migrations/migrate';
import type { Config } from '@stillpond/server/platform/config';
import { createDatabase } from '@stillpond/server/platform/database/database';
import { getErrorCode, OperatorError } from '@stillpond/server/platform/errors';

import { addSampleData } from '../samples/addSampleData';
import { createDatabaseIfMissing, dropDatabase } from './postgres';

const UNDEFINED_TABLE = '42P01';

export async function prepareDevDatabase(
  config: Config,
  { reset }: { reset?: boolean },
): Promise<void> {
  await createDatabaseIfMissing(config.databaseUrl);
  await assertNotProduction(config);
  if (reset) {
    await dropDatabase(config.databaseUrl);
    await createDatabaseIfMissing(config.databaseUrl);
  }
  await migrateDatabase(config.databaseUrl);
  await addSampleData(config);
}

/** A checkout's .env may name a live database, which must get neither sample logins nor a reset. */
async function assertNotProduction({ databaseUrl, secretKey }: Config): Promise<void> {
  const db = createDatabase(databaseUrl);
  try {
    await loadDataKey(db, secretKey);
  } catch (error) {
    if (error instanceof OperatorError) {
      throw new OperatorError(
        'A server with a real SECRET_KEY has used this database: set DATABASE_URL to another for development.',
      );
    }
    if (getErrorCode(error) !== UNDEFINED_TABLE) {
      throw error;
    }
  } finally {
    await db.destroy();
  }
}
