import { healthRoutes } from '@stillpond/contract/routes/health';
import { sql } from 'kysely';

import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';

export function registerHealthRoutes(server: Server): void {
  registerRoute(server, healthRoutes.getHealth, async () => {
    await sql`select 1`.execute(server.db);
    return { status: 'ok' as const };
  });
}
