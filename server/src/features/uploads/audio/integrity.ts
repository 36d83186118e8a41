import { stat } from 'node:fs/promises';

import type { InputAudioTrack } from 'mediabunny';

import { readBytes } from '../readBytes';

const DURATION_TOLERANCE_SEC = 0.5;
const MIN_MP3_FRAME_COVERAGE = 0.9;
const MP3_HEADER_SEARCH_BYTES = 2048;
const ID3_HEADER_BYTES = 10;
const RIFF_HEADER_BYTES = 8;

/** Programs that write WAV to a pipe cannot know its size, and declare about 2 or 4 GiB. */
const MIN_RIFF_PLACEHOLDER_SIZE = 0x7fff0000;

type IntegrityCheck = (track: InputAudioTrack, filePath: string) => Promise<boolean>;

/** Each check resolves to false for a file that is truncated or partly overwritten. */
export const INTEGRITY_CHECKS: Record<'mp3' | 'm4a' | 'wav', IntegrityCheck> = {
  mp3: isMp3Intact,
  m4a: reachesDeclaredDuration,
  wav: (_track, filePath) => reachesDeclaredRiffSize(filePath),
};

async function reachesDeclaredDuration(track: InputAudioTrack): Promise<boolean> {
  const declaredSec = (await track.getDurationFromMetadata()) ?? 0;
  return (await track.computeDuration()) >= declaredSec - DURATION_TOLERANCE_SEC;
}

async function reachesDeclaredRiffSize(filePath: string): Promise<boolean> {
  const declaredSize = (await readBytes(filePath, 0, RIFF_HEADER_BYTES)).readUInt32LE(4);
  const { size } = await stat(filePath);
  return declaredSize <= size || declaredSize >= MIN_RIFF_PLACEHOLDER_SIZE;
}

async function isMp3Intact(track: InputAudioTrack, filePath: string): Promise<boolean> {
  const audioOffset = await readId3TagSize(filePath);
  const firstBytes = await readBytes(filePath, audioOffset, MP3_HEADER_SEARCH_BYTES);
  if (/Xing|Info|VBRI/.test(firstBytes.toString('latin1'))) return reachesDeclaredDuration(track);

  // No header declares a duration, so the test is that valid frames fill the file.
  const { averageBitrate } = await track.computePacketStats();
  const frameBytes = (averageBitrate / 8) * (await track.computeDuration());
  const { size } = await stat(filePath);
  return frameBytes >= (size - audioOffset) * MIN_MP3_FRAME_COVERAGE;
}

async function readId3TagSize(filePath: string): Promise<number> {
  const header = await readBytes(filePath, 0, ID3_HEADER_BYTES);
  if (header.toString('latin1', 0, 3) !== 'ID3') return 0;
  // The last four bytes hold the size, with seven bits in each.
  return ID3_HEADER_BYTES + header.subarray(-4).reduce((size, byte) => size * 128 + byte, 0);
}
