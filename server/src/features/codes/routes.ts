import { codeRoutes } from '@stillpond/contract/routes/admin/codes';

import { runChange } from '../../platform/admin/auditLog';
import { readRecord } from '../../platform/admin/operations';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { createCodeResource } from './codeResource';
import { replaceCode } from './codes';
import { registerJoinPage } from './joinPage';

export function registerCodeRoutes(server: Server): void {
  const codeResource = createCodeResource(server.config.publicUrl);

  registerAdminResource(server, codeRoutes, codeResource);
  registerRoute(server, codeRoutes.replace, ({ caller, params }) =>
    runChange(server, caller, async (context) =>
      readRecord(codeResource, context, await replaceCode(context, params.id)),
    ),
  );
  registerJoinPage(server);
}
