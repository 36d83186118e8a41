import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import { exportWebApp, serveWebApp } from '../../../dev/launcher/webApp';

function buildConsole() {
  return promisify(execFile)('npm', ['run', 'build', '--workspace', 'admin'], {
    cwd: PROJECT_DIRECTORY,
  });
}

/**
 * Builds the app and the console once for the whole run, and serves the app.
 * - `SKIP_BUILD=app`, `console` or `app,console` reuses the previous build.
 * - `APP_URL=http://localhost:8081` uses a running Metro in place of an export.
 */
export default async function globalSetup() {
  const skippedBuilds = process.env.SKIP_BUILD?.split(',') ?? [];
  await Promise.all([
    !process.env.APP_URL && !skippedBuilds.includes('app') && exportWebApp(),
    !skippedBuilds.includes('console') && buildConsole(),
  ]);
  if (process.env.APP_URL) {
    return undefined;
  }

  const appServer = await serveWebApp();
  process.env.APP_URL = appServer.url;
  return appServer.stop;
}
