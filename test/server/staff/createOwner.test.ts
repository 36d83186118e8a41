import { expect, test } from 'vitest';

import { runAdminCommand } from '../rig/adminCommand';
import { setUpServer } from '../rig/setUpServer';
import { logIn, PASSWORD } from './helpers';

const server = await setUpServer();

test('create-owner does not overwrite an existing account', async () => {
  const { email } = await server.factory.createStaff();
  await expect(
    runAdminCommand(server.settings, ['create-owner', email], PASSWORD),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has an account'),
  });
});

test('create-owner --reset accepts a password from a file saved on Windows', async () => {
  const { email } = await server.factory.createStaff({ role: 'facilitator', name: 'Tom Reed' });
  const args = ['create-owner', email.toUpperCase(), '--reset'];
  await runAdminCommand(server.settings, args, `\uFEFF${PASSWORD}\r\n`);
  expect((await logIn(server, email)).body).toMatchObject({ role: 'owner', name: 'Tom Reed' });
});
