import type { StartupTask } from '../types/startup';

export const playerStartup: StartupTask = {};
