import { BELL_DURATION_SEC } from '@stillpond/contract/audio/bell';

import timerBell from '../../assets/audio/timerBell.json';
import { buildTimerAudio } from './timerAudio';

const { frameBytes, frameDurationSec } = timerBell;

function buildFrames(minutes: number, intervalMinutes: number | null = null) {
  const audio = Buffer.from(buildTimerAudio({ kind: 'timer', minutes, intervalMinutes }));
  return Array.from({ length: Math.ceil(audio.length / frameBytes) }, (_, index) =>
    audio.toString('hex', index * frameBytes, (index + 1) * frameBytes),
  );
}

function listBellTimesSec(frames: string[]) {
  const isAudible = (frame = '') => /[^0]/.test(frame.slice(8));
  return frames.flatMap((frame, index) =>
    isAudible(frame) && !isAudible(frames[index - 1]) ? [index * frameDurationSec] : [],
  );
}

test.each([
  { minutes: 10, intervalMinutes: null, expectedTimesSec: [0, 600] },
  { minutes: 10, intervalMinutes: 5, expectedTimesSec: [0, 300, 600] },
  { minutes: 7, intervalMinutes: 5, expectedTimesSec: [0, 300, 420] },
  { minutes: 1, intervalMinutes: 5, expectedTimesSec: [0, 60] },
])(
  '$minutes minutes with interval $intervalMinutes has bells at $expectedTimesSec',
  ({ minutes, intervalMinutes, expectedTimesSec }) => {
    expect(listBellTimesSec(buildFrames(minutes, intervalMinutes))).toEqual(expectedTimesSec);
  },
);

test('lasts until the closing bell has faded', () => {
  expect(buildFrames(2).length * frameDurationSec).toBeCloseTo(120 + BELL_DURATION_SEC, 0);
});

test('consists of whole MPEG-2 Layer III frames of one bitrate', () => {
  const framePattern = new RegExp(`^fff334.{${(frameBytes - 3) * 2}}$`);

  expect(buildFrames(3).filter((frame) => !framePattern.test(frame))).toEqual([]);
});
