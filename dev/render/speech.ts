import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AUDIO_SETTINGS } from './audioSettings';
import { runProgram } from './runProgram';

const VOICE_DIRECTORIES = ['/usr/share/RHVoice/voices', '/usr/local/share/RHVoice/voices'];
const WAV_HEADER_BYTES = 44;

/** RHVoice substitutes another voice and exits with status 0 when the requested one is missing. */
export function assertVoiceInstalled(): void {
  const { voice } = AUDIO_SETTINGS;
  if (!VOICE_DIRECTORIES.some((directory) => existsSync(path.join(directory, voice)))) {
    throw new Error(
      `The RHVoice voice "${voice}" is not installed. See "Requirements" in docs/recordings.md.`,
    );
  }
}

/** Returns `text` as mono signed 16-bit little-endian PCM. */
export async function synthesizeSpeech(text: string, temporaryDirectory: string): Promise<Buffer> {
  const textPath = path.join(temporaryDirectory, 'speech.txt');
  const wavPath = path.join(temporaryDirectory, 'speech.wav');
  await writeFile(textPath, text);
  await runProgram('RHVoice-test', [
    ...['--profile', AUDIO_SETTINGS.voice],
    ...['--rate', String(AUDIO_SETTINGS.speechRatePercent)],
    ...['--quality', 'max'],
    ...['--input', textPath],
    ...['--output', wavPath],
  ]);
  const wav = await readFile(wavPath);
  return wav.subarray(WAV_HEADER_BYTES);
}
