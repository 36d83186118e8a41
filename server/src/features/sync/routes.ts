import type { Server } from '../../platform/server';

export function registerSyncRoutes(_server: Server): void {}
