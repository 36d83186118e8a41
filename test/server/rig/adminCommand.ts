import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

/** Runs `npm run admin -- …args` with `input` on standard input. Rejects on a non-zero exit. */
export function runAdminCommand(settings: Record<string, string>, args: string[], input = '') {
  const command = promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...settings, NODE_ENV: 'production' },
  });
  command.child.stdin!.end(input);
  return command;
}
