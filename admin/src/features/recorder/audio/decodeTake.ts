import { UserFacingError } from '../../../api/ApiError';
import { processTake } from './processTake';
import { encodePcm, SAMPLE_RATE } from './wav';

/** The end of a take holds the sound of the key or mouse button that stopped it. */
const STOP_NOISE_SAMPLES = SAMPLE_RATE / 10;
const SILENT_MESSAGE =
  'We could not hear anything. Please check your microphone, and try that line again.';

/** Converts the output of `MediaRecorder` to trimmed, normalised PCM. */
export async function decodeTake(recording: Blob): Promise<Blob> {
  // `decodeAudioData` resamples to the context's rate, and rejects a recording with no frames.
  const context = new OfflineAudioContext({ length: 1, sampleRate: SAMPLE_RATE });
  const audio = await context.decodeAudioData(await recording.arrayBuffer()).catch(() => null);
  const samples = audio && processTake(sumChannels(audio).subarray(0, -STOP_NOISE_SAMPLES));
  if (!samples) {
    throw new UserFacingError(SILENT_MESSAGE);
  }
  return encodePcm(samples);
}

/** A two-input audio interface may carry the microphone on either channel. */
function sumChannels(audio: AudioBuffer): Float32Array {
  const channels = Array.from({ length: audio.numberOfChannels }, (_, index) =>
    audio.getChannelData(index),
  );
  return channels.reduce((sum, channel) =>
    sum.map((sample, index) => sample + (channel[index] ?? 0)),
  );
}
