import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { RenderJob } from './renderJob';

/** Maps each output name to the hash of the inputs that produced it. */
type Manifest = Record<string, string>;

interface RunJobsOptions {
  outputDirectory: string;
  manifestPath: string;
  onRendered: (outputName: string, summary: string) => void;
}

/** Runs each job whose inputs changed or whose output is missing. Returns how many ran. */
export async function runJobs(jobs: RenderJob[], options: RunJobsOptions): Promise<number> {
  const manifest = await readManifest(options.manifestPath);
  let renderedCount = 0;

  for (const job of jobs) {
    const outputPath = path.join(options.outputDirectory, job.outputName);
    const inputHash = createHash('sha256').update(JSON.stringify(job.inputs)).digest('hex');
    if (manifest[job.outputName] === inputHash && existsSync(outputPath)) {
      continue;
    }

    const summary = await runJob(job, outputPath);
    manifest[job.outputName] = inputHash;
    // Written after every job so that an interrupted run resumes.
    await writeManifest(options.manifestPath, manifest);
    options.onRendered(job.outputName, summary);
    renderedCount += 1;
  }
  return renderedCount;
}

async function runJob(job: RenderJob, outputPath: string): Promise<string> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'stillpond-render-'));
  try {
    const { filePath, summary } = await job.renderOutput(temporaryDirectory);
    await cp(filePath, outputPath);
    return summary;
  } catch (error) {
    throw new Error(`Cannot render ${job.outputName}`, { cause: error });
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  if (!existsSync(manifestPath)) {
    return {};
  }
  return JSON.parse(await readFile(manifestPath, 'utf8')) as Manifest;
}

async function writeManifest(manifestPath: string, manifest: Manifest): Promise<void> {
  const sortedKeys = Object.keys(manifest).sort();
  await writeFile(manifestPath, `${JSON.stringify(manifest, sortedKeys, 2)}\n`);
}
