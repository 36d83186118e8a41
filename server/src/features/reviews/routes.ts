import type { Server } from '../../platform/server';

export function registerReviewRoutes(_server: Server): void {}
