import { describe, expect, it } from 'vitest';

import { getLengthBand, isSessionCompleted } from './listening';

describe('isSessionCompleted', () => {
  it.each([
    [539, 600, false],
    [540, 600, true],
    [23 * 60, 30 * 60, false],
  ])('for %i s of %i s returns %s', (listenedSec, durationSec, expected) => {
    expect(isSessionCompleted(listenedSec, durationSec)).toBe(expected);
  });
});

describe('getLengthBand', () => {
  it.each([
    [629, 'short'],
    [630, 'medium'],
    [1_529, 'medium'],
    [1_530, 'long'],
  ])('for %i s returns %s', (durationSec, expected) => {
    expect(getLengthBand(durationSec)).toBe(expected);
  });
});
