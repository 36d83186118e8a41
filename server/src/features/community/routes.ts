import type { Server } from '../../platform/server';

export function registerCommunityRoutes(_server: Server): void {}
