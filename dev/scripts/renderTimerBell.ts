// Encodes the bell from which the app assembles the timer's audio. Needs ffmpeg.
// Run: npm run render:bell
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { synthesizeBell } from '@stillpond/contract/audio/bell';

const OUTPUT_PATH = 'app/assets/audio/timerBell.json';
const SAMPLE_RATE = 24_000;
const BITS_PER_SEC = 24_000;
/** Fixed by MPEG-2 Layer III. */
const SAMPLES_PER_FRAME = 576;

const ffmpegArguments = [
  ['-loglevel', 'error'],
  ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', 'pipe:0'],
  ['-codec:a', 'libmp3lame', '-b:a', `${BITS_PER_SEC}`],
  // Without a bit reservoir or metadata, frames are independent and can be copied anywhere.
  ['-reservoir', '0', '-write_xing', '0', '-id3v2_version', '0'],
  ['-f', 'mp3', 'pipe:1'],
].flat();

const frames = execFileSync('ffmpeg', ffmpegArguments, { input: synthesizeBell(SAMPLE_RATE) });

const timerBell = {
  frameDurationSec: SAMPLES_PER_FRAME / SAMPLE_RATE,
  frameBytes: (SAMPLES_PER_FRAME * BITS_PER_SEC) / SAMPLE_RATE / 8,
  framesBase64: frames.toString('base64'),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(timerBell, null, 2)}\n`);
