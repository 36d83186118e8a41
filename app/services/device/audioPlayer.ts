import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { pauseOnHeadphoneDisconnect } from './headphones';

/** Speech is small, so a whole practice is buffered early and outlasts a dropped connection. */
const FORWARD_BUFFER_SEC = 60 * 60;

/**
 * Creates the one player of a mounted app. Never attach it to a `VideoView` on a phone:
 * on Android, detaching the last view ends background playback.
 */
export function createAudioPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.staysActiveInBackground = true;
  player.keepScreenOnWhilePlaying = false;
  // Keeps audio focus while buffering, so that a call always pauses playback.
  player.audioMixingMode = 'doNotMix';
  player.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_SEC };

  // AVPlayer does this by itself on iOS.
  if (Platform.OS === 'android') {
    pauseOnHeadphoneDisconnect(player);
  }
  return player;
}
