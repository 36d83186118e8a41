import type { Track } from '@stillpond/contract/records/content';
import type { Practice } from '@stillpond/contract/records/course';

import { i18n } from '../../configs/i18n';
import type { Playable } from '../../types/playback';

export function isSamePractice(first: Practice, second: Practice): boolean {
  return first.kind === 'track'
    ? second.kind === 'track' && first.trackId === second.trackId
    : second.kind === 'unguided' && first.minutes === second.minutes;
}

/** Returns null when `practice` refers to a track that is not in `tracks`. */
export function findPlayable(practice: Practice, tracks: readonly Track[]): Playable | null {
  if (practice.kind === 'unguided') {
    return { kind: 'timer', minutes: practice.minutes, intervalMinutes: null };
  }
  const track = tracks.find(({ id }) => id === practice.trackId);
  return track ? { kind: 'track', track } : null;
}

export function getPractice(playable: Playable): Practice {
  return playable.kind === 'track'
    ? { kind: 'track', trackId: playable.track.id }
    : { kind: 'unguided', minutes: playable.minutes };
}

/** A timer's closing bell rings after this time. */
export function getPlayableDurationSec(playable: Playable): number {
  return playable.kind === 'track' ? playable.track.durationSec : playable.minutes * 60;
}

export function getPlayableTitle(playable: Playable): string {
  return playable.kind === 'track' ? playable.track.title : i18n.t('practice:sources.timer');
}
