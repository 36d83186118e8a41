import type { Provider } from '@stillpond/contract/records/provider';

import type { Database } from '../../platform/database/database';
import { DEFAULT_PROVIDER } from './defaults';

export async function getProvider(db: Database): Promise<Provider> {
  const row = await db.selectFrom('providerSettings').select('settings').executeTakeFirstOrThrow();
  return { ...DEFAULT_PROVIDER, ...row.settings };
}
