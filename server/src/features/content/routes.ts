import { CONTENT_LIST_NAMES, contentRoutes } from '@stillpond/contract/routes/content';

import { registerRoute } from '../../platform/http/registerRoute';
import { negotiateResponse } from '../../platform/http/serializedResponse';
import type { Server } from '../../platform/server';
import type { Catalog } from './catalog';

export function registerContentRoutes(server: Server, catalog: Catalog): void {
  for (const name of CONTENT_LIST_NAMES) {
    registerRoute(server, contentRoutes[name], async ({ caller, reply }) =>
      negotiateResponse(reply, await catalog.getList(caller, name)),
    );
  }
}
