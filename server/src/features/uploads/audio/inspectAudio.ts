import { LIMITS } from '@stillpond/contract/limits';
import { EncodedPacketSink, type Input, type InputAudioTrack, MP3, MP4, WAVE } from 'mediabunny';

import { ApiError } from '../../../platform/errors';
import { createUnsupportedFileError } from '../preparedFile';
import { INTEGRITY_CHECKS } from './integrity';

const MIN_DURATION_SEC = 0.5;
const MPEG_LAYER_MASK = 0b110;
const MPEG_LAYER_THREE = 0b010;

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

type AudioExtension = keyof typeof INTEGRITY_CHECKS;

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
  if (!(await input.canRead())) throw createUnsupportedFileError(MESSAGES.unknownFormat);
  if (await input.getPrimaryVideoTrack()) throw createUnsupportedFileError(MESSAGES.video);
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw createUnsupportedFileError(MESSAGES.unknownFormat);

  const extension = await getExtension(input, track);
  const isIntact = await INTEGRITY_CHECKS[extension](track, filePath);
  if (!isIntact) throw createUnsupportedFileError(MESSAGES.damaged);

  // Counted from the packets, because the headers of joined or variable-rate MP3s are wrong.
  const durationSec = await track.computeDuration();
  if (durationSec < MIN_DURATION_SEC) throw createUnsupportedFileError(MESSAGES.tooShort);
  if (durationSec > LIMITS.practiceMinutes * 60) throw createUnsupportedFileError(MESSAGES.tooLong);

  const { title } = await input.getMetadataTags();
  return { extension, durationSec: Math.round(durationSec), title };
}

async function getExtension(input: Input, track: InputAudioTrack): Promise<AudioExtension> {
  const format = await input.getFormat();
  if (format === WAVE) return 'wav';
  if (format === MP3 && (await isLayerThree(track))) return 'mp3';
  if (format === MP4 && (await track.getCodec()) === 'aac') return 'm4a';
  throw createUnsupportedFileError(MESSAGES.unplayable);
}

/** The MP3 demuxer also reads MPEG layers I and II, which Android need not support. */
async function isLayerThree(track: InputAudioTrack): Promise<boolean> {
  const frame = await new EncodedPacketSink(track).getFirstPacket();
  return ((frame?.data[1] ?? 0) & MPEG_LAYER_MASK) === MPEG_LAYER_THREE;
}
