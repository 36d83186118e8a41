import type { StartupTask } from '../types/startup';

export const syncStartup: StartupTask = {};
