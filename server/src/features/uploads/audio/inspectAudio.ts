import { LIMITS } from '@stillpond/contract/limits';
import { type Input, type InputAudioTrack, MP3, MP4, WAVE } from 'mediabunny';

import { ApiError } from '../../../platform/errors';
import { createUnsupportedFileError } from '../preparedFile';
import { measureM4a, measureMp3, measureWav } from './measurements';

const MIN_DURATION_SEC = 0.5;
const MEASURE_BY_EXTENSION = { mp3: measureMp3, m4a: measureM4a, wav: measureWav };

const MESSAGES = {
  unknownFormat: 'This is not a recording that we can read. Please choose an MP3, M4A or WAV file.',
  video: 'This is a video. Please save its sound alone as an MP3, and upload that.',
  unplayable:
    'Some phones could not play this kind of recording. Please save it as an MP3 or WAV, and upload that.',
  damaged:
    'This recording is damaged, or was saved in an unusual way. Please copy it again, or save it as an MP3.',
  tooShort: 'This recording is under a second long. Please check that it is the right file.',
  tooLong: `This recording is over ${LIMITS.practiceMinutes / 60} hours long. Please split it into parts.`,
};

type AudioExtension = keyof typeof MEASURE_BY_EXTENSION;

interface AudioDetails {
  extension: AudioExtension;
  durationSec: number;
  title?: string;
}

/** @throws ApiError unless the contents are a whole recording in a supported format. */
export async function inspectAudio(input: Input, filePath: string): Promise<AudioDetails> {
  try {
    return await readAudioDetails(input, filePath);
  } catch (error) {
    // The demuxers throw plain errors for malformed containers.
    throw error instanceof ApiError ? error : createUnsupportedFileError(MESSAGES.damaged);
  }
}

async function readAudioDetails(input: Input, filePath: string): Promise<AudioDetails> {
  if (!(await input.canRead())) {
    throw createUnsupportedFileError(MESSAGES.unknownFormat);
  }
  if (await input.getPrimaryVideoTrack()) {
    throw createUnsupportedFileError(MESSAGES.video);
  }
  const track = await input.getPrimaryAudioTrack();
  if (!track) {
    throw createUnsupportedFileError(MESSAGES.unknownFormat);
  }

  const extension = await getExtension(input, track);
  const { durationSec, isIntact } = await MEASURE_BY_EXTENSION[extension](track, filePath);
  if (!isIntact) {
    throw createUnsupportedFileError(MESSAGES.damaged);
  }
  if (durationSec < MIN_DURATION_SEC) {
    throw createUnsupportedFileError(MESSAGES.tooShort);
  }
  if (durationSec > LIMITS.practiceMinutes * 60) {
    throw createUnsupportedFileError(MESSAGES.tooLong);
  }

  const { title } = await input.getMetadataTags();
  return { extension, durationSec: Math.round(durationSec), title };
}

async function getExtension(input: Input, track: InputAudioTrack): Promise<AudioExtension> {
  const format = await input.getFormat();
  if (format === WAVE) {
    return 'wav';
  }
  if (format === MP3) {
    return 'mp3';
  }
  if (format === MP4 && (await track.getCodec()) === 'aac') {
    return 'm4a';
  }
  throw createUnsupportedFileError(MESSAGES.unplayable);
}
