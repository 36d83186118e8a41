import { createReadStream } from 'node:fs';

const HEADER_BYTES = 4;
const SYNC_AND_LAYER_MASK = 0xffe6;
const SYNC_AND_LAYER_THREE = 0xffe2;

const MPEG_1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];

/** Indexed by a frame header's version bits: MPEG-2.5, reserved, MPEG-2 and MPEG-1. */
const MPEG_VERSIONS = [
  { sampleCount: 576, kbps: MPEG_2_KBPS, sampleRates: [11_025, 12_000, 8_000] },
  undefined,
  { sampleCount: 576, kbps: MPEG_2_KBPS, sampleRates: [22_050, 24_000, 16_000] },
  { sampleCount: 1152, kbps: MPEG_1_KBPS, sampleRates: [44_100, 48_000, 32_000] },
];

interface FrameSpan {
  bytes: number;
  durationSec: number;
}

/**
 * Sums the layer III frames from `startOffset` on, in constant memory. Mediabunny would keep an
 * index entry for every frame, which takes about 90 MB for the largest upload.
 */
export async function sumMp3Frames(filePath: string, startOffset: number): Promise<FrameSpan> {
  const total = { bytes: 0, durationSec: 0 };
  let unread = Buffer.alloc(0);
  let isSynchronized = true;

  for await (const chunk of createReadStream(filePath, { start: startOffset })) {
    const buffer = Buffer.concat([unread, chunk as Buffer]);
    let offset = 0;
    while (offset + HEADER_BYTES <= buffer.length) {
      const frame = parseFrameHeader(buffer.readUInt32BE(offset));
      if (frame && offset + frame.bytes > buffer.length) {
        break;
      }
      // Random bytes can resemble a header, so a frame counts only directly after another.
      if (frame && isSynchronized) {
        total.bytes += frame.bytes;
        total.durationSec += frame.durationSec;
      }
      isSynchronized = frame !== null;
      offset += frame?.bytes ?? 1;
    }
    unread = buffer.subarray(offset);
  }
  return total;
}

function parseFrameHeader(header: number): FrameSpan | null {
  if (((header >>> 16) & SYNC_AND_LAYER_MASK) !== SYNC_AND_LAYER_THREE) {
    return null;
  }
  const version = MPEG_VERSIONS[(header >>> 19) & 0b11];
  const kbps = version?.kbps[(header >>> 12) & 0b1111];
  const sampleRate = version?.sampleRates[(header >>> 10) & 0b11];
  const paddingBytes = (header >>> 9) & 0b1;
  if (!version || !kbps || !sampleRate) {
    return null;
  }
  return {
    bytes: Math.floor((version.sampleCount * kbps * 1000) / 8 / sampleRate) + paddingBytes,
    durationSec: version.sampleCount / sampleRate,
  };
}
