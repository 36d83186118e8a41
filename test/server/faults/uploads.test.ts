import { readdir } from 'node:fs/promises';
import { request } from 'node:http';

import { uploadRoutes } from '@stillpond/contract/routes/admin/uploads';
import { expect, test } from 'vitest';

import { SERVER_COMMAND } from '../../../dev/launcher/serverProcess';
import { createSilentMp3 } from '../../../dev/samples/silentMp3';
import { signInAsStaff } from '../rig/callers';
import type { TestClient } from '../rig/client';
import { createDeployment } from '../rig/deployment';

const LONG_RECORDING = createSilentMp3(120);
const SHORT_RECORDING = createSilentMp3(2);

/** The kernel fails any write past the first few kilobytes of a file, as on a full disk. */
const LIMITED_DISK_COMMAND = ['/bin/sh', '-c', 'ulimit -f 64; exec "$0" "$@"', ...SERVER_COMMAND];

function buildForm(recording: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([recording]), 'sitting.mp3');
  return form;
}

function uploadRecording(staff: TestClient, recording: Buffer) {
  return staff.fetch(uploadRoutes.audio.path, { method: 'POST', body: buildForm(recording) });
}

async function sendHalfOfUpload(staff: TestClient, recording: Buffer) {
  const encodedForm = new Response(buildForm(recording));
  const headers = { ...staff.headers, ...Object.fromEntries(encodedForm.headers) };
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const upload = request(staff.baseUrl + uploadRoutes.audio.path, { method: 'POST', headers });
  upload.on('error', () => upload.destroy()).write(body.subarray(0, body.length / 2));
}

function listMediaFiles({ media }: { media: { directory: string } }) {
  return readdir(media.directory, { recursive: true });
}

test('an upload that the server is killed during stores nothing, and can be repeated', async () => {
  const deployment = await createDeployment();
  const server = await deployment.spawnServer().waitUntilHealthy();
  const staff = await signInAsStaff(deployment);
  await sendHalfOfUpload(staff, LONG_RECORDING);
  await expect.poll(() => listMediaFiles(deployment)).toHaveLength(2);

  await server.stop('SIGKILL');
  await deployment.spawnServer().waitUntilHealthy();
  const { key } = await (await uploadRecording(staff, LONG_RECORDING)).json();

  const storedFiles = await deployment.db.selectFrom('mediaFiles').select('key').execute();
  const servedBytes = await (await staff.fetch(`/media/${key}`)).arrayBuffer();
  expect(storedFiles).toEqual([{ key }]);
  expect(LONG_RECORDING.equals(Buffer.from(servedBytes))).toBe(true);
});

test('an upload that does not fit on the disk says so, leaves nothing, and blocks no other', async () => {
  const deployment = await createDeployment();
  await deployment.spawnServer({}, LIMITED_DISK_COMMAND).waitUntilHealthy();
  const staff = await signInAsStaff(deployment);

  const response = await uploadRecording(staff, LONG_RECORDING);

  expect((await response.json()).error.code).toBe('storage_full');
  expect(await listMediaFiles(deployment)).toEqual(['.incoming']);
  expect((await uploadRecording(staff, SHORT_RECORDING)).status).toBe(200);
});
