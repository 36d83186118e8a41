import { setImmediate } from 'node:timers/promises';

import { usePlaybackStore } from '@stillpond/app/stores/playback/playbackStore';
import { pausePlayback } from '@stillpond/app/stores/playback/transport';
import { mediaRoutes } from '@stillpond/contract/routes/media';

import { TRACKS } from '../../fakeServer/fixtures';
import { playTrack, setUpHeadlessApp } from './helpers';

const app = setUpHeadlessApp();
const getAudio = () => app.phone.audioOutput;
const getPlayback = usePlaybackStore.getState;

function countLinkRequests() {
  return app.phone.server.requests.filter(({ path }) => path.endsWith('/link')).length;
}

/** As on a locked Android phone: time updates arrive, and no JavaScript timer fires. */
async function advanceTime(durationSec: number) {
  app.phone.clock.advanceTime(durationSec * 1000);
  getAudio().advanceTime(durationSec);
  await setImmediate();
}

async function failStream() {
  getAudio().setState('failed');
  await setImmediate();
}

describe('a stream that has played for 300 s', () => {
  beforeEach(async () => {
    await playTrack(TRACKS.bodyScan);
    await advanceTime(300);
  });

  test('resumes at 300 s with a new link when it fails', async () => {
    await failStream();

    expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 300 });
    expect(countLinkRequests()).toBe(2);
  });

  test('resumes at 300 s when the connection returns', async () => {
    app.phone.network.setOnline(false);
    await failStream();
    await advanceTime(40);
    app.phone.network.setOnline(true);
    await setImmediate();

    expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 300 });
    expect(getPlayback().meter.listenedSec).toBe(300);
  });

  test('is reloaded after 15 s of buffering without an error', async () => {
    getAudio().setState('buffering');
    await advanceTime(15);

    expect(getAudio()).toMatchObject({ state: 'playing', positionSec: 300 });
  });

  test('stays paused when the connection returns after more than two minutes', async () => {
    app.phone.network.setOnline(false);
    await failStream();
    await advanceTime(120);
    app.phone.network.setOnline(true);
    await setImmediate();

    expect(getPlayback()).toMatchObject({ status: 'paused', failure: 'offline', positionSec: 300 });
  });

  test('is not reloaded in a loop when it fails again without playing', async () => {
    await failStream();
    await failStream();

    expect(countLinkRequests()).toBe(2);
  });

  test('stays paused when it fails during a pause', async () => {
    pausePlayback();
    await failStream();

    expect(getPlayback()).toMatchObject({ status: 'paused', failure: null });
    expect(getAudio().source).toBeNull();
  });
});

describe('a stream that is starting', () => {
  test.each([
    ['network_error', 'offline'],
    ['not_found', 'removed'],
    ['internal_error', 'unknown'],
  ] as const)('reports %s as %s', async (serverFailure, failure) => {
    app.phone.server.fail(mediaRoutes.createLink, serverFailure);
    await playTrack(TRACKS.bodyScan);

    expect(getPlayback()).toMatchObject({ status: 'paused', failure });
  });

  test('stays silent when it is paused before its link arrives', async () => {
    const releaseRequests = app.phone.server.delay(mediaRoutes.createLink);
    await playTrack(TRACKS.bodyScan);
    pausePlayback();
    releaseRequests();
    await setImmediate();

    expect(getAudio().source).toBeNull();
  });

  test('does not replace a track that was chosen after it', async () => {
    app.phone.downloadStore.files.set(TRACKS.breath.audioKey, 1000);
    const releaseRequests = app.phone.server.delay(mediaRoutes.createLink);
    await playTrack(TRACKS.bodyScan);
    await playTrack(TRACKS.breath);
    releaseRequests();
    await setImmediate();

    expect(getAudio().source?.title).toBe(TRACKS.breath.title);
  });
});
