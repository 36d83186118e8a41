import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { RELEASE_SETTINGS, runExpo } from '../../dev/launcher/expoCli';

const MAX_BYTECODE_BYTES = 6_000_000;
const EXPORT_TIMEOUT_MS = 15 * 60_000;

const DEVELOPMENT_SOURCE =
  /^\/(dev|test)\/|\.test\.tsx?$|node_modules\/(expo-notifications|expo-dev-\w+|react-native-web)\//;

/** Hermes publishes no compiler for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'stillpond-export-'));

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function getBundlePath(platform: string) {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

beforeAll(async () => {
  // With source maps, Hermes gets the flags of Gradle's release build and embeds no debug data.
  // With one worker, Metro leaves the other cores to the test files that run beside this one.
  const args = ['export', '--source-maps', '--max-workers', '1', '--output-dir', outputDirectory];
  await runExpo('app', canCompileBytecode ? args : [...args, '--no-bytecode'], RELEASE_SETTINGS);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let sources: string[];

  beforeAll(async () => {
    ({ sources } = await readJson(`${await getBundlePath(platform)}.map`));
  });

  it('is built from the release entry', () => {
    expect(sources).toContain('/app/index.ts');
  });

  it('holds nothing from dev/ or test/', () => {
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });
});

it.runIf(canCompileBytecode)('the Android bytecode is under 6 MB', async ({ annotate }) => {
  const { size } = await stat(await getBundlePath('android'));
  await annotate(`${size} bytes`);

  expect(size).toBeLessThan(MAX_BYTECODE_BYTES);
});
