// The orders of events are those of expo-video's Swift and Kotlin sources.
import { setImmediate } from 'node:timers/promises';

import { createAudioOutput } from '@stillpond/app/services/device/audioOutput';
import { createAudioPlayer } from '@stillpond/app/services/device/audioPlayer';
import { createPhoneAudioOutput } from '@stillpond/app/services/device/phoneAudioOutput';
import type { AudioOutput, AudioSnapshot } from '@stillpond/app/types/audio';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { isHeadphonesConnectedSync } from 'react-native-device-info';

import { FakeVideoPlayer } from '../doubles/videoPlayer';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('react-native-device-info', () => ({ isHeadphonesConnectedSync: jest.fn() }));

const SOURCE = {
  uri: 'https://stillpond.test/media/a.m4a',
  title: 'Body scan',
  artist: 'Stillpond',
};

let player: FakeVideoPlayer;
let output: AudioOutput;
let snapshots: AudioSnapshot[];

async function startPlaying(positionSec = 0) {
  await output.start(SOURCE, positionSec);
  player.emitPlaying(true);
  player.emitStatus('readyToPlay');
}

beforeEach(() => {
  player = new FakeVideoPlayer();
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  jest.mocked(isHeadphonesConnectedSync).mockReturnValue(false);
  output = createAudioOutput(createAudioPlayer());
  snapshots = [];
  output.subscribe((snapshot) => snapshots.push(snapshot));
});

describe('start', () => {
  test('plays in the background, with lock-screen controls and the screen free to lock', async () => {
    await output.start(SOURCE, 0);

    expect(player).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
      keepScreenOnWhilePlaying: false,
      audioMixingMode: 'doNotMix',
      timeUpdateEventInterval: 0.5,
    });
  });

  test('gives the lock screen the title', async () => {
    await output.start(SOURCE, 0);

    expect(player.replaceAsync).toHaveBeenCalledWith({
      uri: SOURCE.uri,
      metadata: { title: 'Body scan', artist: 'Stillpond' },
    });
  });

  test('plays from the given position', async () => {
    await output.start(SOURCE, 300);

    expect(player.currentTime).toBe(300);
    expect(player.play).toHaveBeenCalled();
  });

  test.each([0, NaN])('keeps the position while a loading player reports %d', async (time) => {
    await output.start(SOURCE, 300);
    player.emitTime(time);

    expect(snapshots.at(-1)).toMatchObject({ state: 'buffering', positionSec: 300 });
  });

  test('reports an error that arrives before the source is replaced', async () => {
    const start = output.start(SOURCE, 0);
    player.emitStatus('error');
    await start;

    expect(snapshots.at(-1)?.state).toBe('failed');
  });

  test('ignores the end that Android reports for the emptied playlist', async () => {
    const start = output.start(SOURCE, 0);
    player.emit('playToEnd');
    await start;

    expect(snapshots.map(({ state }) => state)).toEqual(['buffering']);
  });
});

describe('stop', () => {
  test('cancels a pending start', async () => {
    player.replaceAsync.mockImplementationOnce(() => output.stop());
    await output.start(SOURCE, 0);

    expect(player.play).not.toHaveBeenCalled();
  });

  test('must finish before the next source loads', async () => {
    player.replaceAsync.mockReturnValueOnce(new Promise(jest.fn()));
    void output.stop();
    void output.start(SOURCE, 0);
    await setImmediate();

    expect(player.replaceAsync.mock.calls).toEqual([[null]]);
  });

  test('removes the lock-screen controls and the time updates', async () => {
    await startPlaying();
    await output.stop();

    expect(player).toMatchObject({ showNowPlayingNotification: false, timeUpdateEventInterval: 0 });
  });
});

describe('during playback', () => {
  beforeEach(() => startPlaying(100));

  test('a call is a pause at the current position', () => {
    player.currentTime = 300;
    player.emitPlaying(false);

    expect(snapshots.at(-1)).toMatchObject({ state: 'paused', positionSec: 300 });
  });

  test('a stall is not a pause', () => {
    player.emitStatus('loading');
    player.emitPlaying(false);

    expect(snapshots.at(-1)?.state).toBe('buffering');
  });

  test('loading while paused is not a stall', () => {
    player.emitPlaying(false);
    player.emitStatus('loading');

    expect(snapshots.at(-1)?.state).toBe('paused');
  });

  test('a position that advances ends a stall', () => {
    player.emitStatus('loading');
    player.emitTime(100.5);

    expect(snapshots.at(-1)).toMatchObject({ state: 'playing', positionSec: 100.5 });
  });

  test('a failure keeps the last position that played', () => {
    player.emitStatus('error');
    player.emitPlaying(false);
    player.emitTime(0);

    expect(snapshots.at(-1)).toMatchObject({ state: 'failed', positionSec: 100 });
  });

  test('the end is not followed by a pause', () => {
    player.currentTime = 600;
    player.emit('playToEnd');
    player.emitPlaying(false);

    expect(snapshots.at(-1)).toMatchObject({ state: 'ended', positionSec: 600 });
  });

  test('disconnecting headphones pauses on Android, and is left to the system on iOS', () => {
    jest.mocked(isHeadphonesConnectedSync).mockReturnValue(true);
    player.emitTime(101);
    jest.mocked(isHeadphonesConnectedSync).mockReturnValue(false);
    player.emitTime(102);

    expect(player.pause).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('headphones that were removed during a pause do not pause it again', () => {
    jest.mocked(isHeadphonesConnectedSync).mockReturnValue(true);
    player.emitPlaying(false);
    jest.mocked(isHeadphonesConnectedSync).mockReturnValue(false);
    player.emitPlaying(true);
    player.emitTime(101);

    expect(player.pause).not.toHaveBeenCalled();
  });
});

describe('after the app is unmounted in a process that lives on', () => {
  let phoneOutput: AudioOutput;

  beforeEach(async () => {
    phoneOutput = createPhoneAudioOutput();
    const unsubscribe = phoneOutput.subscribe(jest.fn());
    await phoneOutput.start(SOURCE, 0);
    unsubscribe();
    await setImmediate();
  });

  test('the player is released', () => {
    expect(player.release).toHaveBeenCalledTimes(1);
  });

  test('the next mount plays on a new player', async () => {
    const newPlayer = new FakeVideoPlayer();
    jest.mocked(createVideoPlayer).mockReturnValue(newPlayer as never);

    phoneOutput.subscribe(jest.fn());
    await phoneOutput.start(SOURCE, 0);

    expect(newPlayer.play).toHaveBeenCalledTimes(1);
  });
});
