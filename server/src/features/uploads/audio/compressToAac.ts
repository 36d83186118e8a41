import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { noop } from 'es-toolkit';
import {
  Conversion,
  type ConversionAudioOptions,
  type Input,
  type InputAudioTrack,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import pLimit from 'p-limit';

const BITS_PER_SECOND = 64_000;
const MAX_SAMPLE_RATE = 48_000;
const PHONE_SAMPLE_RATES = [16_000, 22_050, 24_000, 32_000, 44_100, MAX_SAMPLE_RATE];
const WRITE_CHUNK_BYTES = 1024 * 1024;

/** Each conversion starts an encoder thread, so queueing them bounds CPU and memory use. */
const runExclusively = pLimit(1);

registerAacEncoder();

/** Writes `input` as mono AAC in an M4A file whose index precedes the audio. */
export function compressToAac(
  input: Input,
  outputPath: string,
  signal?: AbortSignal,
): Promise<void> {
  return runExclusively(async () => {
    signal?.throwIfAborted();
    const output = new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: await createFileTarget(outputPath),
    });
    const conversion = await Conversion.init({ input, output, audio: getAudioOptions, tags: {} });
    signal?.addEventListener('abort', () => void conversion.cancel().catch(noop));
    await conversion.execute().finally(() => signal?.throwIfAborted());
  });
}

/** Mediabunny's `FilePathTarget` ignores short writes, so a full disk would truncate the file. */
async function createFileTarget(filePath: string): Promise<StreamTarget> {
  await writeFile(filePath, '');
  const writable = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) =>
      pipeline([data], createWriteStream(filePath, { flags: 'r+', start: position })),
  });
  return new StreamTarget(writable, { chunked: true, chunkSize: WRITE_CHUNK_BYTES });
}

async function getAudioOptions(track: InputAudioTrack): Promise<ConversionAudioOptions> {
  // The resampler has no low-pass filter, so a rate that phones can play is left as it is.
  const sampleRate = await track.getSampleRate();
  return {
    codec: 'aac',
    quality: new Quality({ bitrate: BITS_PER_SECOND }),
    numberOfChannels: 1,
    sampleRate: PHONE_SAMPLE_RATES.find((rate) => rate >= sampleRate) ?? MAX_SAMPLE_RATE,
  };
}
