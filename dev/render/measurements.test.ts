import { describe, expect, it } from 'vitest';

import { parseMeasurements, validateMeasurements } from './measurements';

const FFMPEG_LOG = `
  Duration: 00:09:59.55, start: 0.000000, bitrate: 11 kb/s
[silencedetect @ 0x1] silence_end: 75.5 | silence_duration: 65.25
[silencedetect @ 0x1] silence_end: 90 | silence_duration: 9.5
[Parsed_ebur128_1 @ 0x2] Summary:

  Integrated loudness:
    I:         -19.2 LUFS
    Threshold: -29.7 LUFS
`;
const MEASUREMENTS = { loudnessLufs: -19.2, longestSilenceSec: 65.25, duration: '00:09:59' };

describe('parseMeasurements', () => {
  it('extracts the loudness, the longest silence and the duration', () => {
    expect(parseMeasurements(FFMPEG_LOG)).toEqual(MEASUREMENTS);
  });

  it('rejects a log without a loudness summary', () => {
    expect(() => parseMeasurements('Duration: 00:00:01')).toThrow('no loudness');
  });
});

describe('validateMeasurements', () => {
  it('accepts values at the limits', () => {
    const measurements = { ...MEASUREMENTS, loudnessLufs: -20, longestSilenceSec: 180 };
    expect(() => validateMeasurements(measurements)).not.toThrow();
  });

  it.each([-20.1, -17.9])('rejects a loudness of %d LUFS', (loudnessLufs) => {
    expect(() => validateMeasurements({ ...MEASUREMENTS, loudnessLufs })).toThrow('Loudness');
  });

  it('rejects a silence over three minutes', () => {
    const measurements = { ...MEASUREMENTS, longestSilenceSec: 181 };
    expect(() => validateMeasurements(measurements)).toThrow('181 s');
  });
});
