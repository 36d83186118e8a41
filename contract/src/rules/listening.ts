const COMPLETION_PERCENT = 90;

export const LENGTH_BANDS = ['short', 'medium', 'long'] as const;
export type LengthBand = (typeof LENGTH_BANDS)[number];

/** `listenedSec` counts seconds that were played, never the scrub position. */
export function isSessionCompleted(listenedSec: number, durationSec: number): boolean {
  return listenedSec * 100 >= durationSec * COMPLETION_PERCENT;
}

/** The length that lists show for a track. */
export function getDisplayMinutes(durationSec: number): number {
  return Math.max(1, Math.round(durationSec / 60));
}

/** Bands follow the displayed minutes, so a row that says "10 min" is listed under "≤10 min". */
export function getLengthBand(durationSec: number): LengthBand {
  const minutes = getDisplayMinutes(durationSec);
  if (minutes <= 10) {
    return 'short';
  }
  return minutes <= 25 ? 'medium' : 'long';
}
