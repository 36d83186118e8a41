import { BELL_DURATION_SEC, synthesizeBell } from '@stillpond/contract/audio/bell';
import { sumBy } from 'es-toolkit';

import type { RecorderStep } from '../steps';
import { BYTES_PER_SAMPLE, createWav, encodePcm, getPcmDurationSec, SAMPLE_RATE } from './wav';

/** Keeps the assembled WAV under the upload limit. */
export const MAX_TRACK_HOURS = 3;

const GAP_AFTER_LINE_SEC = 0.7;
const SILENCE_BLOCK_SAMPLES = 10 * SAMPLE_RATE;

/**
 * Joins the takes with the script's pauses and bells. The result references the stored takes and
 * one shared block of silence, so memory use does not grow with the length of the track.
 */
export function assembleTrack(steps: RecorderStep[]): Blob {
  const bell = encodePcm(synthesizeBell(SAMPLE_RATE));
  const silenceBlock = new Blob([new Int16Array(SILENCE_BLOCK_SAMPLES)]);

  function createSilence(durationSec: number): Blob {
    const sampleCount = Math.round(durationSec * SAMPLE_RATE);
    const blocks = Array.from(
      { length: Math.ceil(sampleCount / SILENCE_BLOCK_SAMPLES) },
      () => silenceBlock,
    );
    return new Blob(blocks).slice(0, sampleCount * BYTES_PER_SAMPLE);
  }

  const parts = steps.flatMap((step) => {
    if (step.type === 'bell') {
      return [bell];
    }
    if (step.type === 'pause') {
      return [createSilence(step.durationSec)];
    }
    return step.take ? [step.take, createSilence(GAP_AFTER_LINE_SEC)] : [];
  });
  return createWav(new Blob(parts));
}

export function getTrackDurationSec(steps: RecorderStep[]): number {
  return sumBy(steps, (step) => {
    if (step.type === 'bell') {
      return BELL_DURATION_SEC;
    }
    if (step.type === 'pause') {
      return step.durationSec;
    }
    return step.take ? getPcmDurationSec(step.take) + GAP_AFTER_LINE_SEC : 0;
  });
}
