import type { Server } from '../../platform/server';

export function registerUploadRoutes(_server: Server): void {}
