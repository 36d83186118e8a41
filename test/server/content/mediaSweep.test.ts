import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { DAY_MS } from '@stillpond/server/platform/clock';
import { expect, test } from 'vitest';

import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { factory, clock, media } = server;

async function isKeptAfter(durationMs: number, key: string) {
  clock.advance(durationMs);
  await server.runSweeps();
  return existsSync(media.getPath(key));
}

test('deletes a file that has been unused for a day', async () => {
  const { key } = await factory.createMediaFile();
  await factory.createWisdomItem({ imageKey: null });

  expect(await isKeptAfter(2 * DAY_MS, key)).toBe(false);
});

test('keeps a new upload whose form is not saved yet', async () => {
  const { key } = await factory.createMediaFile();

  expect(await isKeptAfter(DAY_MS / 2, key)).toBe(true);
});

test('keeps an old unused file that has just been uploaded again', async () => {
  await factory.createMediaFile(Buffer.from('again'));
  clock.advance(2 * DAY_MS);
  const { key } = await factory.createMediaFile(Buffer.from('again'));

  expect(await isKeptAfter(0, key)).toBe(true);
});

test.each([
  ['a draft track', (audioKey: string) => factory.createTrack({ audioKey, publishedAt: null })],
  ['a wisdom item', (imageKey: string) => factory.createWisdomItem({ imageKey })],
  ['a notice', (handoutKey: string) => factory.createNotice({ handoutKey })],
])('keeps the file of %s', async (_description, useFile) => {
  const { key } = await factory.createMediaFile();
  await useFile(key);

  expect(await isKeptAfter(2 * DAY_MS, key)).toBe(true);
});

test('keeps a file that the database does not know, as during a restore', async () => {
  await writeFile(media.getPath('restored.m4a'), 'audio');

  expect(await isKeptAfter(2 * DAY_MS, 'restored.m4a')).toBe(true);
});

test('deletes a temporary file that a killed process left', async () => {
  await writeFile(media.getPath('.incoming/abandoned'), 'aud');

  expect(await isKeptAfter(DAY_MS, '.incoming/abandoned')).toBe(false);
});
