/** MPEG-1 Layer III at 48 kHz and 32 kbit/s, mono. With no data after it, a frame is silent. */
const FRAME_HEADER = Buffer.from([0xff, 0xfb, 0x14, 0xc0]);
const FRAME_BYTES = 96;
const FRAME_DURATION_SEC = 1152 / 48_000;

export function createSilentMp3(durationSec: number): Buffer {
  const frame = Buffer.concat([FRAME_HEADER], FRAME_BYTES);
  return Buffer.alloc(Math.ceil(durationSec / FRAME_DURATION_SEC) * FRAME_BYTES, frame);
}
