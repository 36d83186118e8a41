import type { Server } from '../../platform/server';

export function registerStaffRoutes(_server: Server): void {}
