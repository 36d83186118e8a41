import { describe, expect, it } from 'vitest';

import { BELL_DURATION_SEC, synthesizeBell } from './bell';

const SAMPLE_RATE = 24_000;

function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe('synthesizeBell', () => {
  const samples = synthesizeBell(SAMPLE_RATE);

  it.each([24_000, 44_100])('has the same duration at %d Hz', (sampleRate) => {
    expect(synthesizeBell(sampleRate).length / sampleRate).toBe(BELL_DURATION_SEC);
  });

  it('peaks between 0.3 and 0.5', () => {
    expect(getPeak(samples)).toBeGreaterThan(0.3);
    expect(getPeak(samples)).toBeLessThanOrEqual(0.5);
  });

  it('decays below a quarter of its peak within four seconds', () => {
    expect(getPeak(samples.subarray(4 * SAMPLE_RATE))).toBeLessThan(getPeak(samples) / 4);
  });

  it('starts and ends without a discontinuity', () => {
    expect(samples.at(0)).toBe(0);
    expect(samples.at(-1)).toBeCloseTo(0, 4);
  });
});
