/** From very low to bright. */
export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];
