import { readdir } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { SERVER_COMMAND } from '../../../dev/launcher/serverProcess';
import { signInAsStaff } from '../rig/callers';
import { createDeployment } from '../rig/deployment';
import { createWav, uploadFile } from './files';

/** Limits each file to 5 KB. At this sample rate a WAV fits, and its AAC copy does not. */
const LIMITED_DISK_COMMAND = ['/bin/sh', '-c', 'ulimit -f 10; exec "$0" "$@"', ...SERVER_COMMAND];
const SAMPLE_RATE = 1_000;

test('a disk that fills while a WAV is compressed stores no truncated track', async () => {
  const deployment = await createDeployment();
  await deployment.spawnServer({}, LIMITED_DISK_COMMAND).waitUntilHealthy();
  const staff = await signInAsStaff(deployment);

  const { body } = await uploadFile(staff, 'audio', await createWav('pcm-s16', SAMPLE_RATE, 1));

  expect(body.error.code).toBe('storage_full');
  expect(await readdir(deployment.media.directory, { recursive: true })).toEqual(['.incoming']);
});
