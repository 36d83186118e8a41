import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parseScript, type ScriptStep } from '@stillpond/contract/audio/script';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

import { AUDIO_SETTINGS } from './audioSettings';
import { encodeAudio, measureAudio } from './ffmpeg';
import { formatMeasurements, validateMeasurements } from './measurements';
import { generatePcm } from './pcm';
import type { RenderJob, RenderResult } from './renderJob';
import { assertVoiceInstalled } from './speech';

const FRONT_MATTER_PATTERN = /^\uFEFF?---\r?\n(.*?)\r?\n---\r?\n/s;

const frontMatterSchema = z.object({
  audio: z.string().regex(/^audio\/[\w-]+\.\w+$/, 'Expected audio/<file name>'),
  syntheticVoice: z.boolean().default(false),
});

export async function loadTrackJobs(trackDirectory: string): Promise<RenderJob[]> {
  const fileNames = (await readdir(trackDirectory)).filter((name) => name.endsWith('.txt'));
  const jobs: RenderJob[] = [];
  for (const fileName of fileNames) {
    try {
      const job = createTrackJob(await readFile(path.join(trackDirectory, fileName), 'utf8'));
      if (job) {
        jobs.push(job);
      }
    } catch (error) {
      throw new Error(`Cannot parse ${fileName}`, { cause: error });
    }
  }
  return jobs;
}

/** Returns null for a track recorded by a person, whose audio must not be overwritten. */
export function createTrackJob(source: string): RenderJob | null {
  const frontMatter = FRONT_MATTER_PATTERN.exec(source)?.[1];
  if (!frontMatter) {
    throw new Error('Expected YAML front matter between two "---" lines.');
  }

  const result = frontMatterSchema.safeParse(parseYaml(frontMatter));
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  if (!result.data.syntheticVoice) {
    return null;
  }

  // Keeping the front matter's line breaks makes error line numbers match the file.
  const script = source.replace(FRONT_MATTER_PATTERN, (match) => match.replace(/[^\n]/g, ''));
  const steps = parseScript(script);
  return {
    outputName: result.data.audio,
    inputs: { steps, settings: AUDIO_SETTINGS },
    renderOutput: (temporaryDirectory) => renderTrack(steps, temporaryDirectory),
  };
}

async function renderTrack(steps: ScriptStep[], temporaryDirectory: string): Promise<RenderResult> {
  assertVoiceInstalled();
  const pcmPath = path.join(temporaryDirectory, 'track.pcm');
  const filePath = path.join(temporaryDirectory, 'track.m4a');
  await writeFile(pcmPath, generatePcm(steps, temporaryDirectory));
  await encodeAudio(pcmPath, filePath);

  const measurements = await measureAudio(filePath);
  validateMeasurements(measurements);
  return { filePath, summary: formatMeasurements(measurements) };
}
