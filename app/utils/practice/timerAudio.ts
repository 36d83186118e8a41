import timerBell from '../../assets/audio/timerBell.json';
import type { Timer } from '../../types/playback';

const FRAME_HEADER_BYTES = 4;

/** The opening bell, any interval bells and the closing bell. */
function listBellTimesSec({ minutes, intervalMinutes }: Timer): number[] {
  const stepMinutes = intervalMinutes ?? minutes;
  const bellCount = Math.ceil(minutes / stepMinutes);
  const timesSec = Array.from({ length: bellCount }, (_, index) => index * stepMinutes * 60);
  return [...timesSec, minutes * 60];
}

function getByteOffset(timeSec: number): number {
  return Math.round(timeSec / timerBell.frameDurationSec) * timerBell.frameBytes;
}

/**
 * Assembles a whole sit, silence and bells, as one constant-bitrate MP3 file.
 *
 * With the screen locked, Android stops JavaScript timers and iOS suspends an app that is not
 * playing. A single file needs neither: the native player keeps the time and rings every bell.
 */
export function buildTimerAudio(timer: Timer): Uint8Array<ArrayBuffer> {
  const bell = Uint8Array.from(atob(timerBell.framesBase64), (byte) => byte.charCodeAt(0));
  const audio = new Uint8Array(getByteOffset(timer.minutes * 60) + bell.length);

  // A frame header followed by zeros decodes as silence. Each copy doubles the filled length.
  audio.set(bell.subarray(0, FRAME_HEADER_BYTES));
  for (let filledBytes = timerBell.frameBytes; filledBytes < audio.length; filledBytes *= 2) {
    audio.set(audio.subarray(0, Math.min(filledBytes, audio.length - filledBytes)), filledBytes);
  }

  for (const timeSec of listBellTimesSec(timer)) {
    audio.set(bell, getByteOffset(timeSec));
  }
  return audio;
}
