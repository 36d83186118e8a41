import type { Server } from '../../platform/server';
import { registerLiveRoute } from './live/route';
import { registerMemberRoutes } from './memberRoutes';
import { registerModerationRoutes } from './moderation/routes';
import { registerStaffThreadRoutes } from './moderation/threadRoutes';

export async function registerCommunityRoutes(server: Server): Promise<void> {
  registerMemberRoutes(server);
  registerStaffThreadRoutes(server);
  registerModerationRoutes(server);
  await registerLiveRoute(server);
}
