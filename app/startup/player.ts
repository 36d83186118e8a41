import { reportError } from '../services/crashService';
import { loadDownloads } from '../stores/downloads/downloadsStore';
import { watchDownloads } from '../stores/downloads/reconciliation';
import { watchAudioOutput } from '../stores/playback/audioEvents';
import { unloadAudio } from '../stores/playback/audioLoader';
import { restoreCheckpoint, watchProgress } from '../stores/playback/checkpoints';
import { watchPracticeExpiry } from '../stores/playback/practiceExpiry';
import { watchStalls } from '../stores/playback/stallRecovery';
import { useSessionStore } from '../stores/sessionStore';
import { loadTimer } from '../stores/timerStore';
import type { StartupTask } from '../types/startup';
import type { Unsubscribe } from '../types/subscription';
import { combineSubscriptions } from '../utils/subscriptions';

/** The code screen has no player, so audio that played on could not be stopped. */
function watchRevocation(): Unsubscribe {
  return useSessionStore.subscribe(({ access }, previous) => {
    if (previous.access === 'granted' && access !== 'granted') {
      unloadAudio();
    }
  });
}

export const playerStartup: StartupTask = {
  async load() {
    // The app can open without any of these.
    await Promise.all([loadDownloads(), loadTimer(), restoreCheckpoint()]).catch((error: unknown) =>
      reportError(error, 'loadPlayer'),
    );
  },
  start: () =>
    combineSubscriptions(
      // Swiping the app away on Android unmounts it, but can leave its process playing.
      unloadAudio,
      watchAudioOutput(),
      watchProgress(),
      watchStalls(),
      watchPracticeExpiry(),
      watchRevocation(),
      watchDownloads(),
    ),
};
