import { BELL_DURATION_SEC } from '@stillpond/contract/audio/bell';
import { expect, test } from 'vitest';

import type { RecorderStep } from '../steps';
import { assembleTrack, getTrackDurationSec } from './assembleTrack';
import { SAMPLE_RATE } from './wav';

const WAV_HEADER_BYTES = 44;
const TAKE_SAMPLE = 1234;

const take = new Blob([new Int16Array(SAMPLE_RATE).fill(TAKE_SAMPLE)]);
const steps: RecorderStep[] = [
  { type: 'bell' },
  { type: 'pause', durationSec: 12.5 },
  { type: 'speech', text: 'Arrive.', index: 0, takeKey: 'key', take },
];
const samples = new Int16Array(await assembleTrack(steps).arrayBuffer(), WAV_HEADER_BYTES);

test('rings the bell', () => {
  expect(Math.max(...samples.subarray(0, SAMPLE_RATE))).toBeGreaterThan(10_000);
});

test('starts a take exactly at the end of the pause before it', () => {
  const afterBell = samples.subarray(BELL_DURATION_SEC * SAMPLE_RATE);

  expect(afterBell.findIndex((sample) => sample !== 0)).toBe(12.5 * SAMPLE_RATE);
});

test('is as long as the duration that the console shows', () => {
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(getTrackDurationSec(steps));
});
