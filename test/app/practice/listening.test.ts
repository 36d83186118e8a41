import { setImmediate } from 'node:timers/promises';

import { beginPractice, endPractice } from '@stillpond/app/stores/playback/activePractice';
import { usePlaybackStore } from '@stillpond/app/stores/playback/playbackStore';
import { resumePlayback, seekPlayback } from '@stillpond/app/stores/playback/transport';
import { removeSession } from '@stillpond/app/stores/practiceHistory';
import { refreshContent } from '@stillpond/app/stores/refreshStore';
import { endMemberSession } from '@stillpond/app/stores/sessionStore';
import { buildTimerAudio } from '@stillpond/app/utils/practice/timerAudio';

import { COURSES, TRACKS } from '../../fakeServer/fixtures';
import { emitAppState } from '../rig/systemEvents';
import { signInTestPhone } from '../rig/testPhone';
import { listSessions, playTrack, setUpHeadlessApp } from './helpers';

const app = setUpHeadlessApp();
const getAudio = () => app.phone.audioOutput;
const getPlayback = usePlaybackStore.getState;

async function playFor(durationSec: number, track = TRACKS.bodyScan) {
  await playTrack(track);
  getAudio().advanceTime(durationSec);
}

async function resumeFor(durationSec: number) {
  resumePlayback();
  await setImmediate();
  getAudio().advanceTime(durationSec);
}

describe('what counts', () => {
  test('10 s and a scrub to the end are 10 s listened, and no completed practice', async () => {
    await playFor(10);
    seekPlayback(TRACKS.bodyScan.durationSec);
    getAudio().setState('ended');

    expect(getPlayback().meter.listenedSec).toBe(10);
    expect(await listSessions()).toEqual([]);
  });

  test('a stop at 23 of 30 minutes logs 23 minutes, not completed', async () => {
    await playFor(23 * 60);
    await endPractice();

    expect(await listSessions()).toMatchObject([{ listenedSec: 23 * 60, completed: false }]);
  });

  test.each([
    { listenedSec: 161, completed: false },
    { listenedSec: 162, completed: true },
  ])('$listenedSec of 180 s, still playing, is completed: $completed', async (expected) => {
    await playFor(expected.listenedSec, TRACKS.breathingSpace);

    expect(await listSessions()).toMatchObject([{ completed: expected.completed }]);
  });

  test('600 s with the screen locked and no time updates is one completed practice', async () => {
    await playTrack(TRACKS.breath);
    emitAppState('background');
    getAudio().advanceTime(600, 600);
    getAudio().setState('ended');

    expect(await listSessions()).toMatchObject([{ listenedSec: 600, completed: true }]);
  });

  test('a session records its track, day, course and week', async () => {
    await playFor(60);

    expect(await listSessions()).toMatchObject([
      {
        trackId: TRACKS.bodyScan.id,
        title: 'Body scan',
        date: '2027-01-20',
        courseId: COURSES.stress.id,
        week: 1,
      },
    ]);
  });

  test('starting another track keeps the minutes of the first', async () => {
    await playFor(95);
    await playTrack(TRACKS.breath);

    expect(await listSessions()).toMatchObject([{ title: 'Body scan', listenedSec: 95 }]);
  });

  test('a session that cannot be saved stays active until it can', async () => {
    await playFor(95);
    await setImmediate();
    app.phone.keyValueStore.isFull = true;
    await endPractice();
    await setImmediate();
    app.phone.keyValueStore.isFull = false;
    await endPractice();

    expect(await listSessions()).toMatchObject([{ listenedSec: 95 }]);
  });
});

describe('after the app is killed', () => {
  test('a practice that a call paused at 300 s continues from 300 s', async () => {
    await playFor(300);
    getAudio().pause();
    await app.killAndRelaunch();
    getAudio().positionSec = 0;
    await resumeFor(0);

    expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 300 });
  });

  test('the seconds played up to the kill are in the history', async () => {
    await playFor(334);
    await app.killAndRelaunch();

    expect(await listSessions()).toMatchObject([{ listenedSec: 334, completed: false }]);
  });

  test('nothing plays until the person asks', async () => {
    await playFor(300);
    await app.killAndRelaunch();

    expect(getAudio().source).toBeNull();
  });

  test('continuing to the end completes the same session', async () => {
    await playFor(300, TRACKS.breath);
    await app.killAndRelaunch();
    await resumeFor(300);
    getAudio().setState('ended');
    await app.killAndRelaunch();

    expect(await listSessions()).toMatchObject([{ listenedSec: 600, completed: true }]);
    expect(getPlayback().practice).toBeNull();
  });

  test('a session that was removed from the history does not return', async () => {
    await playFor(100);
    await removeSession((await listSessions())[0].id);
    await app.killAndRelaunch();

    expect(await listSessions()).toEqual([]);
  });
});

describe('on a later day', () => {
  test('continued minutes count on the day they are played', async () => {
    await playFor(120);
    getAudio().pause();
    app.phone.clock.setTime('2027-01-21T07:00:00Z');
    await resumeFor(1680);

    expect(await listSessions()).toMatchObject([
      { date: '2027-01-20', listenedSec: 120, completed: false },
      { date: '2027-01-21', listenedSec: 1680, completed: true },
    ]);
  });

  test('a short pause across midnight is one practice', async () => {
    app.phone.clock.setTime('2027-01-20T23:55:00Z');
    await playFor(120);
    getAudio().pause();
    app.phone.clock.setTime('2027-01-21T00:05:00Z');
    await resumeFor(1680);

    expect(await listSessions()).toMatchObject([{ date: '2027-01-20', listenedSec: 1800 }]);
  });

  test('the rest of a completed practice is no longer offered', async () => {
    await playFor(590, TRACKS.breath);
    app.phone.clock.setTime('2027-01-21T07:00:00Z');
    await app.killAndRelaunch();

    expect(getPlayback().practice).toBeNull();
    expect(await listSessions()).toMatchObject([{ listenedSec: 590 }]);
  });
});

describe('the timer', () => {
  const timer = { kind: 'timer', minutes: 10, intervalMinutes: null } as const;

  beforeEach(async () => {
    app.phone.network.setOnline(false);
    beginPractice(timer);
    await setImmediate();
    emitAppState('background');
  });

  test('gives the player every bell at the start, offline', () => {
    expect(getAudio().source?.uri).toBe('file:///cache/timer.mp3');
    expect(Buffer.compare(app.phone.downloadStore.timerBytes!, buildTimerAudio(timer))).toBe(0);
  });

  test('logs its length without the closing bell', async () => {
    getAudio().advanceTime(608, 608);
    getAudio().setState('ended');

    expect(await listSessions()).toMatchObject([
      { source: 'timer', listenedSec: 600, completed: true },
    ]);
  });
});

describe('when access changes', () => {
  test('a revoked code stops the audio and keeps the minutes', async () => {
    await playFor(95);
    app.phone.server.revokeCode();
    await Promise.allSettled([refreshContent()]);

    expect(getAudio().source).toBeNull();
    expect(await listSessions()).toMatchObject([{ listenedSec: 95 }]);
  });

  test("a guest's practice carries on through signing in", async () => {
    await playFor(60);
    await setImmediate();
    await signInTestPhone(app.phone);
    await setImmediate();
    getAudio().advanceTime(60);

    expect(await listSessions()).toMatchObject([{ listenedSec: 120 }]);
  });

  test("a member's practice does not pass to the next person", async () => {
    await signInTestPhone(app.phone);
    await playFor(95);
    await setImmediate();
    await endMemberSession();
    await app.killAndRelaunch();

    expect(getPlayback().practice).toBeNull();
    expect(await listSessions()).toEqual([]);
  });
});
