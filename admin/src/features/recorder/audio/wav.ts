/** Takes and assembled tracks are mono 16-bit PCM at this rate. */
export const SAMPLE_RATE = 24_000;
export const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;

const MAX_SAMPLE_VALUE = 0x7fff;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;

export function encodePcm(samples: Float32Array): Blob {
  return new Blob([Int16Array.from(samples, (sample) => Math.round(sample * MAX_SAMPLE_VALUE))]);
}

export function getPcmDurationSec(pcm: Blob): number {
  return pcm.size / BYTES_PER_SAMPLE / SAMPLE_RATE;
}

/** Puts a WAV header before `pcm`, whose bytes are referenced and not copied. */
export function createWav(pcm: Blob): Blob {
  const format = new Blob([
    Uint16Array.of(PCM_FORMAT_TAG, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BYTES_PER_SAMPLE * 8),
  ]);
  const body = new Blob(['WAVE', createChunk('fmt ', format), createChunk('data', pcm)]);
  return new Blob([createChunk('RIFF', body)], { type: 'audio/wav' });
}

function createChunk(id: string, body: Blob): Blob {
  return new Blob([id, Uint32Array.of(body.size), body]);
}
