import { SAMPLE_RATE } from './wav';

const WINDOW_SAMPLES = SAMPLE_RATE / 50;
/** Keeps soft consonants and the decay of the last word. */
const PADDING_WINDOWS = 12;
const FADE_SAMPLES = SAMPLE_RATE / 20;

/** A take whose loudest window is below this RMS level (-54 dBFS) is treated as silent. */
const MIN_AUDIBLE_LEVEL = 0.002;
/** A window holds speech if it is within 20 dB of the loudest one. */
const SPEECH_LEVEL_RATIO = 0.1;
/** -17.5 dBFS, which for speech is close to the starter library's -19 LUFS. */
const TARGET_SPEECH_LEVEL = 0.133;
const MAX_PEAK = 0.9;

/**
 * Trims the silence around a take, and normalises it so that takes from different sessions match.
 * Returns null if the take is silent.
 */
export function processTake(samples: Float32Array): Float32Array | null {
  const levels = measureWindowLevels(samples);
  const maxLevel = measurePeak(levels);
  if (maxLevel < MIN_AUDIBLE_LEVEL) {
    return null;
  }

  const isSpeech = (level: number): boolean => level >= maxLevel * SPEECH_LEVEL_RATIO;
  const startWindow = Math.max(0, levels.findIndex(isSpeech) - PADDING_WINDOWS);
  const endWindow = levels.findLastIndex(isSpeech) + 1 + PADDING_WINDOWS;
  const trimmed = samples.subarray(startWindow * WINDOW_SAMPLES, endWindow * WINDOW_SAMPLES);

  const gain = Math.min(
    TARGET_SPEECH_LEVEL / measureRms(levels.filter(isSpeech)),
    MAX_PEAK / measurePeak(trimmed),
  );
  return trimmed.map((sample, index) => {
    const distanceToEdge = Math.min(index, trimmed.length - 1 - index);
    return sample * gain * Math.min(1, distanceToEdge / FADE_SAMPLES);
  });
}

export function measurePeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

function measureWindowLevels(samples: Float32Array): Float32Array {
  return Float32Array.from({ length: Math.ceil(samples.length / WINDOW_SAMPLES) }, (_, index) =>
    measureRms(samples.subarray(index * WINDOW_SAMPLES, (index + 1) * WINDOW_SAMPLES)),
  );
}
