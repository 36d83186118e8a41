import type { Track, TrackCover } from '@stillpond/contract/records/content';

import type { Playable } from '../../types/playback';
import { getPlayableDurationSec } from './playable';

/** In order of preference. Other kinds of practice may ask too much of someone in distress. */
const GENTLE_COVERS: TrackCover[] = ['grounding', 'breathingSpace', 'sounds', 'breath'];

const SHORTEST_SIT: Playable = { kind: 'timer', minutes: 1, intervalMinutes: null };

/** What to offer when `current` feels like too much. `tracks` are those that can play now. */
export function findGentlerPractice(current: Playable, tracks: readonly Track[]): Playable {
  const shorterTracks = tracks
    .filter(({ kind }) => kind === 'meditation')
    .filter(({ durationSec }) => durationSec < getPlayableDurationSec(current))
    .sort((a, b) => a.durationSec - b.durationSec);
  const [track] = GENTLE_COVERS.flatMap((gentleCover) =>
    shorterTracks.filter(({ cover }) => cover === gentleCover),
  );
  return track ? { kind: 'track', track } : SHORTEST_SIT;
}
