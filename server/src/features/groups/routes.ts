import { eventRoutes } from '@stillpond/contract/routes/admin/events';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';

import { runChange } from '../../platform/admin/auditLog';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { cancelEvent } from './cancelEvent';
import { copyGroup } from './copyGroup';
import { registerEventRoutes } from './events';
import { groupResource } from './groupResource';
import { registerNoticeRoutes } from './notices';

export function registerGroupRoutes(server: Server): void {
  registerAdminResource(server, groupRoutes, groupResource);
  registerRoute(server, groupRoutes.copy, ({ caller, params, body }) =>
    runChange(server, caller, (context) => copyGroup(context, params.id, body)),
  );
  registerEventRoutes(server);
  registerRoute(server, eventRoutes.cancel, async ({ caller, params, body }) => {
    await runChange(server, caller, (context) => cancelEvent(context, params.id, body));
    return {};
  });
  registerNoticeRoutes(server);
}
