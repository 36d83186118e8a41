import { AUDIO_SETTINGS } from './audioSettings';

const LOUDNESS_TOLERANCE_LU = 1;
const MAX_SILENCE_SEC = 180;

export interface AudioMeasurements {
  loudnessLufs: number;
  longestSilenceSec: number;
  /** Formatted as HH:MM:SS. */
  duration: string;
}

/** Parses the stderr of an ffmpeg run with the ebur128 and silencedetect filters. */
export function parseMeasurements(log: string): AudioMeasurements {
  const loudness = /Integrated loudness:\s+I:\s+(-?[\d.]+) LUFS/.exec(log)?.[1];
  const duration = /Duration: (\d+:\d+:\d+)/.exec(log)?.[1];
  if (!loudness || !duration) {
    throw new Error(`ffmpeg reported no loudness or duration:\n${log}`);
  }

  const silences = [...log.matchAll(/silence_duration: ([\d.]+)/g)];
  const longestSilenceSec = Math.max(0, ...silences.map((match) => Number(match[1])));
  return { loudnessLufs: Number(loudness), longestSilenceSec, duration };
}

export function validateMeasurements({ loudnessLufs, longestSilenceSec }: AudioMeasurements): void {
  const { targetLoudnessLufs } = AUDIO_SETTINGS;
  if (Math.abs(loudnessLufs - targetLoudnessLufs) > LOUDNESS_TOLERANCE_LU) {
    throw new Error(
      `Loudness is ${loudnessLufs} LUFS; expected ${targetLoudnessLufs} ± ${LOUDNESS_TOLERANCE_LU}.`,
    );
  }
  if (longestSilenceSec > MAX_SILENCE_SEC) {
    throw new Error(`A silence lasts ${longestSilenceSec} s; the maximum is ${MAX_SILENCE_SEC} s.`);
  }
}

export function formatMeasurements(measurements: AudioMeasurements): string {
  const { duration, loudnessLufs, longestSilenceSec } = measurements;
  return `${duration}, ${loudnessLufs} LUFS, longest silence ${Math.round(longestSilenceSec)} s`;
}
