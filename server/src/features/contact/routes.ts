import type { Server } from '../../platform/server';

export function registerContactRoutes(_server: Server): void {}
