import { readdir } from 'node:fs/promises';
import { request } from 'node:http';

import { LIMITS } from '@stillpond/contract/limits';
import { uploadRoutes } from '@stillpond/contract/routes/admin/uploads';
import { describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createWav, uploadFile } from './files';

const server = await setUpServer();
const staff = await signInAsStaff(server);

const MULTIPART_HEADERS = { 'content-type': 'multipart/form-data; boundary=part' };
const PART_START =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
const PART_END = '\r\n--part--\r\n';
const oversizedFile = Buffer.alloc(LIMITS.handoutUploadBytes + 100_000);

async function listMediaFiles() {
  const entries = await readdir(server.media.directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

/** Starts a request with no Content-Length, and sends the start of a file. */
function startChunkedUpload() {
  const headers = { ...staff.headers, ...MULTIPART_HEADERS };
  const upload = request(server.url + uploadRoutes.handout.path, { method: 'POST', headers });
  const outcome = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode)).on('error', resolve);
  });
  upload.write(`${PART_START}%PDF-1.4 ${'.'.repeat(1000)}`);
  return { upload, outcome };
}

describe('no file is left behind by an upload that', () => {
  test('has the wrong contents', async () => {
    expect((await uploadFile(staff, 'handout', 'Plain text')).status).toBe(415);
    expect(await listMediaFiles()).toEqual([]);
  });

  test('declares more than the limit', async () => {
    const { body } = await uploadFile(staff, 'handout', oversizedFile);

    expect(body.error.message).toContain('over 25 MB');
    expect(await listMediaFiles()).toEqual([]);
  });

  test('passes the limit without declaring its size', async () => {
    const { upload, outcome } = startChunkedUpload();
    upload.write(oversizedFile);
    upload.end(PART_END);

    expect(await outcome).toBe(413);
    expect(await listMediaFiles()).toEqual([]);
  });

  test('ends in the middle of the file', async () => {
    const { upload, outcome } = startChunkedUpload();
    upload.end();

    expect(await outcome).toBe(400);
    expect(await listMediaFiles()).toEqual([]);
  });

  test('loses its connection', async () => {
    const { upload } = startChunkedUpload();
    await expect.poll(listMediaFiles).toHaveLength(1);

    upload.destroy();

    await expect.poll(listMediaFiles).toEqual([]);
  });

  test('is cancelled during its compression', async () => {
    const controller = new AbortController();
    const body = new FormData();
    body.append('file', new Blob([await createWav('pcm-s16', 8_000, 1, 600)]));
    const { path } = uploadRoutes.audio;
    const response = staff.fetch(path, { method: 'POST', body, signal: controller.signal });
    await expect.poll(listMediaFiles).toHaveLength(2);

    controller.abort();

    await expect(response).rejects.toThrow();
    await expect.poll(listMediaFiles).toEqual([]);
  });
});

test('a request with no file is refused', async () => {
  expect((await staff.send(uploadRoutes.audio, { body: {} })).errorCode).toBe('invalid_request');
});
