import type { Track, TrackCover } from '@stillpond/contract/records/content';

const TITLE_PATTERNS: [RegExp, TrackCover][] = [
  [/\bscan/i, 'bodyScan'],
  [/breathing space/i, 'breathingSpace'],
  [/\bwalk/i, 'walking'],
  [/\b(move|stretch|yoga)/i, 'movement'],
  [/\b(eat|raisin)/i, 'eating'],
  [/\b(kind|compassion)/i, 'kindness'],
  [/\bdifficult/i, 'difficulty'],
  [/\b(ground|mountain)/i, 'grounding'],
  [/\b(night|sleep)/i, 'night'],
  [/\bsound/i, 'sounds'],
  [/\baware/i, 'awareness'],
];

/** Picks a new track's cover, which can be changed afterwards. */
export function suggestCover({ kind, title }: Pick<Track, 'kind' | 'title'>): TrackCover {
  if (kind === 'talk') {
    return 'talk';
  }
  return TITLE_PATTERNS.find(([pattern]) => pattern.test(title))?.[1] ?? 'breath';
}
