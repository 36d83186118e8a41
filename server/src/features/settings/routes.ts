import { type Provider, providerSchema } from '@stillpond/contract/records/provider';
import { type ProviderSettings, settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import type { Selectable } from 'kysely';

import { runChange } from '../../platform/admin/auditLog';
import { updateRecord } from '../../platform/admin/operations';
import { type AdminResource, toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import type { DB } from '../../platform/database/schema';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { DEFAULT_PROVIDER } from '../provider/defaults';

type SettingsRow = Selectable<DB['providerSettings']>;

const settingsResource: AdminResource<SettingsRow, ProviderSettings, Provider> = {
  table: 'providerSettings',
  noun: 'settings',
  getLabel: () => '',
  selectRows: (db) => db.selectFrom('providerSettings').selectAll(),
  searchColumns: [],
  toRecord: toSettings,
  toColumns: (provider) => ({ settings: JSON.stringify(provider) }),
};

export function registerSettingsRoutes(server: Server): void {
  const resource = { ...settingsResource, inputSchema: providerSchema };

  registerRoute(server, settingsRoutes.get, () => getSettings(server.db));
  registerRoute(server, settingsRoutes.update, ({ caller, body }) =>
    runChange(server, caller, async (context) =>
      updateRecord(resource, context, (await getSettings(context.db)).id, body),
    ),
  );
}

async function getSettings(db: Database): Promise<ProviderSettings> {
  return toSettings(await db.selectFrom('providerSettings').selectAll().executeTakeFirstOrThrow());
}

function toSettings(row: SettingsRow): ProviderSettings {
  return { ...DEFAULT_PROVIDER, ...row.settings, ...toAdminRecord(row) };
}
