import { AUDIO_SETTINGS } from './audioSettings';
import { type AudioMeasurements, parseMeasurements } from './measurements';
import { runProgram } from './runProgram';

const PCM_FORMAT_ARGS = ['-f', 's16le', '-ar', String(AUDIO_SETTINGS.sampleRate), '-ac', '1'];

/** `formatArgs` describes an input that has no container. */
export async function measureAudio(
  filePath: string,
  formatArgs: string[] = [],
): Promise<AudioMeasurements> {
  const log = await runFfmpeg([
    ...formatArgs,
    ...['-i', filePath],
    ...['-af', 'silencedetect=noise=-60dB:duration=1,ebur128=framelog=verbose'],
    ...['-f', 'null', '-'],
  ]);
  return parseMeasurements(log);
}

/** Encodes raw PCM as AAC at the target loudness, with one constant gain and a peak limiter. */
export async function encodeAudio(pcmPath: string, outputPath: string): Promise<void> {
  const { loudnessLufs } = await measureAudio(pcmPath, PCM_FORMAT_ARGS);
  const gainDb = (AUDIO_SETTINGS.targetLoudnessLufs - loudnessLufs).toFixed(1);
  await runFfmpeg([
    ...PCM_FORMAT_ARGS,
    ...['-i', pcmPath],
    ...['-af', `volume=${gainDb}dB,alimiter=limit=${AUDIO_SETTINGS.peakLimit}:level=false`],
    ...['-c:a', 'aac', '-b:a', AUDIO_SETTINGS.bitrate],
    ...['-movflags', '+faststart'],
    outputPath,
  ]);
}

function runFfmpeg(args: string[]): Promise<string> {
  return runProgram('ffmpeg', ['-hide_banner', '-nostdin', '-nostats', ...args]);
}
