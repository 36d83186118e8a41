import type { AudioOutput } from '../../types/audio';
import { runInBackground } from '../crashService';
import { createAudioOutput } from './audioOutput';
import { createAudioPlayer } from './audioPlayer';

/**
 * Creates a player when the app subscribes, and releases it when the app unsubscribes.
 *
 * Swiping the app away on Android unmounts it and destroys the player's media session, but can
 * leave the process alive. Only a new player gets lock-screen controls and a foreground service.
 */
export function createPhoneAudioOutput(): AudioOutput {
  let activeOutput: AudioOutput | undefined;

  return {
    start: async (source, positionSec) => activeOutput?.start(source, positionSec),
    stop: async () => activeOutput?.stop(),
    play: () => activeOutput?.play(),
    pause: () => activeOutput?.pause(),
    seekTo: (positionSec) => activeOutput?.seekTo(positionSec),
    subscribe(listener) {
      const player = createAudioPlayer();
      const output = createAudioOutput(player);
      const unsubscribe = output.subscribe(listener);
      activeOutput = output;

      return () => {
        unsubscribe();
        activeOutput = undefined;
        const release = output.stop().finally(() => player.release());
        runInBackground(release, 'releaseAudioPlayer');
      };
    },
  };
}
