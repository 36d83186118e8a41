import { formatClockDuration, formatDuration, formatSpokenDuration } from './durationFormat';

test.each([
  [0, '0 min'],
  [45, '45 s'],
  [59.6, '1 min'],
  [1203, '20 min'],
  [3590, '1 h'],
  [22_200, '6 h 10 min'],
])('formatDuration(%d) is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [-1, '00:00'],
  [456.9, '07:36'],
  [4056, '1:07:36'],
])('formatClockDuration(%d) is "%s"', (durationSec, expected) => {
  expect(formatClockDuration(durationSec)).toBe(expected);
});

test.each([
  [1, '1 second'],
  [60, '1 minute'],
  [456, '7 minutes 36 seconds'],
])('formatSpokenDuration(%d) is "%s"', (durationSec, expected) => {
  expect(formatSpokenDuration(durationSec)).toBe(expected);
});
