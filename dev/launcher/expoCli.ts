import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const RELEASE_SETTINGS = { EXPO_PUBLIC_API_URL: 'https://stillpond.example.org' };

/** Runs Expo's CLI with no setting of the developer's own, and returns its standard output. */
export async function runExpo(
  workspace: 'app' | 'dev',
  args: string[],
  settings: Record<string, string> = {},
): Promise<string> {
  const { PATH, HOME, TMPDIR } = process.env;
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(PROJECT_DIRECTORY, workspace),
    env: { PATH, HOME, TMPDIR, ...OFFLINE_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...settings },
  });
  return stdout;
}
