import { stat } from 'node:fs/promises';

import type { InputAudioTrack } from 'mediabunny';

import { readBytes } from '../readBytes';
import { sumMp3Frames } from './mp3Frames';

const DURATION_TOLERANCE_SEC = 0.5;
const MIN_MP3_FRAME_COVERAGE = 0.9;
const MP3_HEADER_SEARCH_BYTES = 2048;
const ID3_HEADER_BYTES = 10;
const RIFF_HEADER_BYTES = 8;

/** Programs that write WAV to a pipe cannot know its size, and declare about 2 or 4 GiB. */
const MIN_RIFF_PLACEHOLDER_SIZE = 0x7fff0000;

interface Measurement {
  /** The duration of the audio that is present, which a header can misstate. */
  durationSec: number;
  /** False for a file that is truncated or partly overwritten. */
  isIntact: boolean;
}

export async function measureM4a(track: InputAudioTrack): Promise<Measurement> {
  const durationSec = await track.computeDuration();
  return { durationSec, isIntact: await reachesDeclaredDuration(track, durationSec) };
}

export async function measureWav(track: InputAudioTrack, filePath: string): Promise<Measurement> {
  const declaredSize = (await readBytes(filePath, 0, RIFF_HEADER_BYTES)).readUInt32LE(4);
  const { size } = await stat(filePath);
  return {
    durationSec: await track.computeDuration(),
    isIntact: declaredSize <= size || declaredSize >= MIN_RIFF_PLACEHOLDER_SIZE,
  };
}

export async function measureMp3(track: InputAudioTrack, filePath: string): Promise<Measurement> {
  const audioOffset = await readId3TagSize(filePath);
  const { bytes, durationSec } = await sumMp3Frames(filePath, audioOffset);
  const firstBytes = await readBytes(filePath, audioOffset, MP3_HEADER_SEARCH_BYTES);
  if (/Xing|Info|VBRI/.test(firstBytes.toString('latin1'))) {
    return { durationSec, isIntact: await reachesDeclaredDuration(track, durationSec) };
  }
  // No header declares a duration, so the test is that valid frames fill the file.
  const { size } = await stat(filePath);
  return { durationSec, isIntact: bytes >= (size - audioOffset) * MIN_MP3_FRAME_COVERAGE };
}

async function reachesDeclaredDuration(
  track: InputAudioTrack,
  durationSec: number,
): Promise<boolean> {
  const declaredSec = (await track.getDurationFromMetadata()) ?? 0;
  return durationSec >= declaredSec - DURATION_TOLERANCE_SEC;
}

async function readId3TagSize(filePath: string): Promise<number> {
  const header = await readBytes(filePath, 0, ID3_HEADER_BYTES);
  if (header.toString('latin1', 0, 3) !== 'ID3') {
    return 0;
  }
  // The last four bytes hold the size, with seven bits in each.
  return ID3_HEADER_BYTES + header.subarray(-4).reduce((size, byte) => size * 128 + byte, 0);
}
