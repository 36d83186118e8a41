import type { Server } from '../../platform/server';

export function registerAccountRoutes(_server: Server): void {}
