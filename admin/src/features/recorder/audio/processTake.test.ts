import { expect, test } from 'vitest';

import { measurePeak, processTake } from './processTake';
import { SAMPLE_RATE } from './wav';

/** One second of a tone between two stretches of two silent seconds. */
function createTake(amplitude: number) {
  return Float32Array.from({ length: 5 * SAMPLE_RATE }, (_, index) =>
    Math.floor(index / SAMPLE_RATE) === 2 ? amplitude * Math.sin(index / 10) : 0,
  );
}

test('trims the surrounding silence to a short margin', () => {
  expect(processTake(createTake(0.2))!.length / SAMPLE_RATE).toBeCloseTo(1.5, 1);
});

test('brings a quiet take and a loud take to the same level', () => {
  const quietPeak = measurePeak(processTake(createTake(0.02))!);

  expect(quietPeak).toBeCloseTo(measurePeak(processTake(createTake(0.9))!), 3);
});

test('does not clip a peak in a quiet take', () => {
  const take = createTake(0.02).with(2.5 * SAMPLE_RATE, 0.8);

  expect(measurePeak(processTake(take)!)).toBeLessThan(1);
});

test('rejects a silent take', () => {
  expect(processTake(createTake(0.0005))).toBeNull();
});
