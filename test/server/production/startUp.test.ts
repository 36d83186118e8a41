import { accessRoutes } from '@stillpond/contract/routes/access';
import { expect, onTestFinished, test } from 'vitest';

import { findFreePort } from '../../../dev/launcher/ports';
import { createTemporaryDatabase } from '../../../dev/launcher/postgres';
import { createDeployment } from '../rig/deployment';
import { lockTable } from '../rig/tableLock';

test.each<[string, (settings: Record<string, string>) => Record<string, string>, RegExp]>([
  ['a weak secret', () => ({ SECRET_KEY: 'secret' }), /^SECRET_KEY is not valid\..*\n$/],
  [
    'a database server that is down',
    ({ PORT }) => ({ DATABASE_URL: `postgres://nobody@127.0.0.1:${PORT}/none` }),
    /^PostgreSQL is not answering.*\n$/,
  ],
  [
    'a missing database',
    ({ DATABASE_URL }) => ({ DATABASE_URL: DATABASE_URL.replace('_temp_', '_missing_') }),
    /^The database in DATABASE_URL does not exist.*\n$/,
  ],
  ['a taken port', ({ SMTP_URL }) => ({ PORT: new URL(SMTP_URL).port }), /^.*port is taken.*\n$/],
])('%s stops the server with one line', async (_problem, changeSettings, expectedOutput) => {
  const { spawnServer, settings } = await createDeployment();

  const server = spawnServer(changeSettings(settings));

  expect(await server.exited).toBe(1);
  expect(server.output).toMatch(expectedOutput);
});

test('two processes start and migrate an empty database at once', async () => {
  const emptyDatabase = await createTemporaryDatabase();
  onTestFinished(emptyDatabase.drop);
  const { spawnServer, settings } = await createDeployment();
  const ports = [settings.PORT, String(await findFreePort())];

  const servers = ports.map((PORT) => spawnServer({ DATABASE_URL: emptyDatabase.url, PORT }));

  await expect(
    Promise.all(servers.map((server) => server.waitUntilHealthy())),
  ).resolves.toHaveLength(2);
});

test('SIGTERM finishes a request in progress and then exits cleanly', async () => {
  const { spawnServer, factory, db, stranger } = await createDeployment();
  const server = await spawnServer().waitUntilHealthy();
  const { code } = await factory.createCode();
  const lock = await lockTable(db, 'tokens');
  const response = stranger.send(accessRoutes.validateCode, { body: { code, installId: 'a' } });
  await lock.waitForWriter();

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => server.output).toContain('Finishing the requests');
  await lock.release();

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
  expect(server.output).not.toContain('Stopped before');
});
