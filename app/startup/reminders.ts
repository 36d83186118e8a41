import type { StartupTask } from '../types/startup';

export const remindersStartup: StartupTask = {};
