import fc from 'fast-check';

import type { AudioState } from '../../types/audio';
import { createListeningMeter, recordSeek, recordSnapshot } from './listeningMeter';

function createSnapshot(state: AudioState, positionSec: number, timeSec: number, playbackRate = 1) {
  return { state, positionSec, playbackRate, timestampMs: timeSec * 1000 };
}

function measureListening(...snapshots: Parameters<typeof createSnapshot>[]) {
  return snapshots
    .map((fields) => createSnapshot(...fields))
    .reduce(recordSnapshot, createListeningMeter(0)).listenedSec;
}

test('counts 600 s that pass between two snapshots', () => {
  expect(measureListening(['playing', 0, 0], ['ended', 600, 600])).toBe(600);
});

test('counts seconds of audio at a higher playback rate', () => {
  expect(measureListening(['playing', 0, 0, 16], ['playing', 160, 10, 16])).toBe(160);
});

test('counts nothing for a skip on the lock screen', () => {
  expect(measureListening(['playing', 0, 0], ['playing', 10.5, 0.5])).toBe(0.5);
});

test('counts nothing for a seek while paused', () => {
  expect(measureListening(['paused', 0, 0], ['paused', 500, 600])).toBe(0);
});

test('counts only the audio played when a pause is reported an hour late', () => {
  expect(measureListening(['playing', 0, 0], ['paused', 300, 3900])).toBe(300);
});

test('counts snapshots that arrive together after JavaScript was blocked', () => {
  const listenedSec = measureListening(
    ['playing', 0, 0],
    ['playing', 2, 6],
    ['playing', 4, 6],
    ['playing', 6, 6],
  );

  expect(listenedSec).toBe(6);
});

describe('any sequence of playing, pausing, stalling and seeking', () => {
  const stepsArbitrary = fc.array(
    fc.record({
      state: fc.constantFrom<AudioState>('playing', 'paused', 'buffering'),
      durationSec: fc.integer({ min: 0, max: 900 }),
      playbackRate: fc.constantFrom(0.5, 1, 2, 16),
      seekTargetSec: fc.option(fc.integer({ min: 0, max: 3600 })),
    }),
    { maxLength: 40 },
  );
  type Steps = typeof stepsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function simulateSteps(steps: Steps, reportsSeeks: boolean) {
    let meter = createListeningMeter(0);
    let [positionSec, timeSec, playedSec] = [0, 0, 0];
    for (const { state, durationSec, playbackRate, seekTargetSec } of steps) {
      if (seekTargetSec !== null) {
        positionSec = seekTargetSec;
        meter = reportsSeeks ? recordSeek(meter, positionSec) : meter;
      }
      meter = recordSnapshot(meter, createSnapshot(state, positionSec, timeSec, playbackRate));

      const advanceSec = state === 'playing' ? durationSec * playbackRate : 0;
      positionSec += advanceSec;
      playedSec += advanceSec;
      timeSec += durationSec;
      meter = recordSnapshot(meter, createSnapshot(state, positionSec, timeSec, playbackRate));
    }
    return { playedSec, listenedSec: meter.listenedSec };
  }

  test('counts exactly the seconds played when the app makes the seeks', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const { playedSec, listenedSec } = simulateSteps(steps, true);
      expect(listenedSec).toBe(playedSec);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('miscounts by at most 1 s a seek when the lock screen makes them', () => {
    const property = fc.property(stepsArbitrary, (steps) => {
      const normalRateSteps = steps.map((step) => ({ ...step, playbackRate: 1 }));
      const seekCount = steps.filter(({ seekTargetSec }) => seekTargetSec !== null).length;
      const { playedSec, listenedSec } = simulateSteps(normalRateSteps, false);
      expect(Math.abs(listenedSec - playedSec)).toBeLessThanOrEqual(seekCount);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
