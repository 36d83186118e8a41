import type { StartupTask } from '../types/startup';

export const communityStartup: StartupTask = {};
