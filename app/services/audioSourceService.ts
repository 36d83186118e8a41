import { i18n } from '../configs/i18n';
import type { AudioSource } from '../types/audio';
import type { Playable } from '../types/playback';
import { getPlayableTitle } from '../utils/practice/playable';
import { buildTimerAudio } from '../utils/practice/timerAudio';
import { getServices } from './appServices';
import { createMediaUrl } from './mediaService';

async function resolveUri(playable: Playable): Promise<string> {
  const { downloadStore } = getServices();
  if (playable.kind === 'timer') {
    return downloadStore.writeTimerFile(buildTimerAudio(playable));
  }
  const { audioKey } = playable.track;
  return (await downloadStore.getFileUri(audioKey)) ?? createMediaUrl(audioKey);
}

/** Uses the network only for a track that is not downloaded. */
export async function resolveAudioSource(playable: Playable): Promise<AudioSource> {
  const uri = await resolveUri(playable);
  return { uri, title: getPlayableTitle(playable), artist: i18n.t('appName') };
}
