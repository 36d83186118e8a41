import { readFileSync } from 'node:fs';

import { type UploadKind, uploadRoutes } from '@stillpond/contract/routes/admin/uploads';
import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat } from 'mediabunny';

import type { TestClient } from '../rig/client';

export function readFixture(name: string) {
  return readFileSync(new URL(`fixtures/${name}`, import.meta.url));
}

/** A steady tone. */
export async function createWav(
  codec: 'pcm-s16' | 'pcm-s24' | 'pcm-f32' = 'pcm-s16',
  sampleRate = 44_100,
  numberOfChannels = 2,
  durationSec = 2,
) {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec });
  output.addAudioTrack(source);
  await output.start();
  const length = durationSec * sampleRate * numberOfChannels;
  const data = Float32Array.from({ length }, (_, index) => Math.sin(index / 40) / 4);
  const sample = new AudioSample({
    data,
    format: 'f32',
    sampleRate,
    numberOfChannels,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export function truncateToHalf(contents: Buffer) {
  return contents.subarray(0, contents.length / 2);
}

export async function uploadFile(
  client: TestClient,
  kind: UploadKind,
  contents: Buffer | string,
  fileName = 'upload',
) {
  const form = new FormData();
  form.append('file', new Blob([contents]), fileName);
  const response = await client.fetch(uploadRoutes[kind].path, { method: 'POST', body: form });
  return { status: response.status, body: await response.json() };
}

export async function downloadFile(client: TestClient, key: string) {
  return Buffer.from(await (await client.fetch(`/media/${key}`)).arrayBuffer());
}
