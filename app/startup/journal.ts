import type { StartupTask } from '../types/startup';

export const journalStartup: StartupTask = {};
