import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { PROJECT_DIRECTORY } from '@stillpond/server/paths';
import fastify from 'fastify';

import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist');

export async function exportWebApp(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  await runExpo('dev', args);
}

/** Serves the latest export on a free loopback port. */
export async function serveWebApp(): Promise<{ url: string; stop: () => Promise<void> }> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY });
  server.get('/join', (_request, reply) => reply.sendFile('index.html'));
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), stop: () => server.close() };
}
