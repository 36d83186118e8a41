import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { createWav, downloadFile, readFixture, truncateToHalf, uploadFile } from './files';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator' });
const wav = await createWav();

function uploadAudio(contents: Buffer | string, fileName?: string) {
  return uploadFile(staff, 'audio', contents, fileName);
}

describe('an accepted recording', () => {
  test.each(['tagged.mp3', 'index-first.m4a', 'index-last.m4a'])(
    '%s is stored unchanged',
    async (name) => {
      const { body } = await uploadAudio(readFixture(name));

      expect(await downloadFile(staff, body.key)).toEqual(readFixture(name));
    },
  );

  test('gets its format, title and length from its contents', async () => {
    const { body } = await uploadAudio(readFixture('tagged.mp3'), 'photo.jpg');

    expect(body).toEqual({
      key: expect.stringMatching(/\.mp3$/),
      title: 'Evening sit',
      durationSec: 3,
    });
  });

  test.each([
    ['body_scan-long.m4a', 'Body scan long'],
    ['Méditation for self-care.m4a', 'Méditation for self-care'],
  ])('with no title tag, named %s, is titled "%s"', async (fileName, expected) => {
    expect((await uploadAudio(readFixture('index-last.m4a'), fileName)).body.title).toBe(expected);
  });

  test('has the whole length of two joined MP3s, which the header understates', async () => {
    const joined = Buffer.concat([readFixture('tagged.mp3'), readFixture('tagged.mp3')]);

    expect((await uploadAudio(joined)).body.durationSec).toBe(6);
  });
});

describe('a WAV', () => {
  test.each([
    ['pcm-s16', 44_100, 2, 44_100],
    ['pcm-s24', 96_000, 2, 48_000],
    ['pcm-f32', 24_000, 1, 24_000],
  ] as const)(
    'in %s at %i Hz becomes mono AAC',
    async (codec, sampleRate, channelCount, expectedRate) => {
      const { body } = await uploadAudio(await createWav(codec, sampleRate, channelCount));

      const source = new BufferSource(await downloadFile(staff, body.key));
      const track = await new Input({ source, formats: ALL_FORMATS }).getPrimaryAudioTrack();
      expect(await track!.getDecoderConfig()).toMatchObject({
        codec: 'mp4a.40.2',
        numberOfChannels: 1,
        sampleRate: expectedRate,
      });
      expect(await track!.computeDuration()).toBeCloseTo(2, 0);
    },
  );

  test('gets its index before its audio, so that it streams', async () => {
    const stored = await downloadFile(staff, (await uploadAudio(wav)).body.key);

    expect(stored.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });
});

test.each([
  ['an empty file', '', 'not a recording'],
  ['text', 'Notes for week one.', 'not a recording'],
  ['a playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:3\n#EXTINF:3,\npart.mp3\n', 'not a recording'],
  ['a video', readFixture('video.mp4'), 'This is a video'],
  ['Apple Lossless', readFixture('lossless.m4a'), 'Some phones could not play'],
  ['Ogg', readFixture('opus.ogg'), 'Some phones could not play'],
  ['half an MP3', truncateToHalf(readFixture('tagged.mp3')), 'damaged'],
  [
    'a headerless MP3 that is mostly zeros',
    Buffer.concat([readFixture('tagged.mp3').subarray(-2880), Buffer.alloc(200_000)]),
    'damaged',
  ],
  ['half an M4A with its index', truncateToHalf(readFixture('index-first.m4a')), 'damaged'],
  ['half an M4A without its index', truncateToHalf(readFixture('index-last.m4a')), 'damaged'],
  ['half a WAV', truncateToHalf(wav), 'damaged'],
])('%s is refused with the reason', async (_description, contents, expected) => {
  const { body } = await uploadAudio(contents, 'recording.mp3');

  expect(body.error).toEqual({
    code: 'unsupported_media',
    message: expect.stringContaining(expected),
  });
});
