import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle in server/dist are at the same depth, so the paths hold for both.
export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const CONSOLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'admin', 'dist');
export const STARTER_PACK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const PUBLIC_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server', 'public');
