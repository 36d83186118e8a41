import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import fastify from 'fastify';

import { runExpo } from '../../release/expoCli';

const APP_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

function exportApp() {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', APP_OUTPUT_DIRECTORY];
  return runExpo('dev', args);
}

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
  if (!process.env.APP_URL && !skippedBuilds.includes('app')) {
    await exportApp();
  }
  if (!skippedBuilds.includes('console')) {
    await buildConsole();
  }
  if (process.env.APP_URL) {
    return undefined;
  }

  const appServer = fastify({ forceCloseConnections: true });
  await appServer.register(fastifyStatic, { root: APP_OUTPUT_DIRECTORY });
  appServer.get('/join', (_request, reply) => reply.sendFile('index.html'));
  process.env.APP_URL = await appServer.listen({ host: '127.0.0.1', port: 0 });
  return () => appServer.close();
}
