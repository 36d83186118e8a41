import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import type { RenderJob } from './renderJob';
import { runJobs } from './runJobs';

const OUTPUT_NAME = 'audio/rest.m4a';

function createJob(text: string): RenderJob {
  return {
    outputName: OUTPUT_NAME,
    inputs: text,
    renderOutput: async (temporaryDirectory) => {
      const filePath = path.join(temporaryDirectory, 'output');
      await writeFile(filePath, text);
      return { filePath, summary: text };
    },
  };
}

describe('runJobs', () => {
  let outputDirectory: string;

  function runSingleJob(job: RenderJob) {
    const manifestPath = path.join(outputDirectory, 'manifest.json');
    return runJobs([job], { outputDirectory, manifestPath, onRendered: vi.fn() });
  }

  function readOutput() {
    return readFile(path.join(outputDirectory, OUTPUT_NAME), 'utf8');
  }

  beforeEach(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'stillpond-render-test-'));
    await runSingleJob(createJob('original'));
  });

  afterEach(() => rm(outputDirectory, { recursive: true }));

  it('skips a job whose inputs are unchanged', async () => {
    expect(await runSingleJob(createJob('original'))).toBe(0);
  });

  it('replaces the output when the inputs change', async () => {
    await runSingleJob(createJob('edited'));
    expect(await readOutput()).toBe('edited');
  });

  it('restores a deleted output', async () => {
    await rm(path.join(outputDirectory, OUTPUT_NAME));
    await runSingleJob(createJob('original'));
    expect(await readOutput()).toBe('original');
  });

  it('keeps the previous output when a job fails', async () => {
    const failingJob = { ...createJob('edited'), renderOutput: () => Promise.reject(new Error()) };
    await expect(runSingleJob(failingJob)).rejects.toThrow(OUTPUT_NAME);
    expect(await readOutput()).toBe('original');
  });
});
