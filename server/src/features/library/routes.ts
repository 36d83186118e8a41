import type { Server } from '../../platform/server';

export function registerLibraryRoutes(_server: Server): void {}
