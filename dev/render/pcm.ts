import { synthesizeBell } from '@stillpond/contract/audio/bell';
import type { ScriptStep } from '@stillpond/contract/audio/script';

import { AUDIO_SETTINGS } from './audioSettings';
import { synthesizeSpeech } from './speech';

const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const sentenceSegmenter = new Intl.Segmenter('en', { granularity: 'sentence' });

/** Yields the audio of `steps` as chunks of mono signed 16-bit little-endian PCM. */
export async function* generatePcm(
  steps: ScriptStep[],
  temporaryDirectory: string,
): AsyncGenerator<Buffer> {
  for (const step of steps) {
    switch (step.type) {
      case 'speech':
        for (const { segment } of sentenceSegmenter.segment(step.text)) {
          yield await synthesizeSpeech(segment.trim(), temporaryDirectory);
          yield createSilence(AUDIO_SETTINGS.sentenceGapSec);
        }
        break;
      case 'pause':
        yield createSilence(step.durationSec);
        break;
      case 'bell':
        yield createBell();
        break;
    }
  }
}

function createSilence(durationSec: number): Buffer {
  return Buffer.alloc(Math.round(durationSec * AUDIO_SETTINGS.sampleRate) * BYTES_PER_SAMPLE);
}

function createBell(): Buffer {
  const samples = synthesizeBell(AUDIO_SETTINGS.sampleRate);
  const pcm = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    const value = Math.round(sample * AUDIO_SETTINGS.bellGain * MAX_SAMPLE_VALUE);
    pcm.writeInt16LE(value, index * BYTES_PER_SAMPLE);
  });
  return pcm;
}
