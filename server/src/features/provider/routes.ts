import { providerRoutes } from '@stillpond/contract/routes/provider';

import { sendPage } from '../../platform/http/page';
import { registerRoute } from '../../platform/http/registerRoute';
import { negotiateResponse, serializeResponse } from '../../platform/http/serializedResponse';
import type { Server } from '../../platform/server';
import { renderPrivacyNotice } from './privacyPage';
import { getProvider } from './provider';

export function registerProviderRoutes(server: Server): void {
  const { db, http } = server;

  registerRoute(server, providerRoutes.getProvider, async ({ reply }) =>
    negotiateResponse(reply, await serializeResponse(await getProvider(db))),
  );

  http.get('/privacy', { config: { access: 'open' } }, async (_request, reply) =>
    sendPage(reply, 'Privacy notice', renderPrivacyNotice(await getProvider(db))),
  );
}
