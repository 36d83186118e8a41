import type { Server } from '../../platform/server';

export function registerGroupRoutes(_server: Server): void {}
