import { trackSchema } from '@stillpond/contract/records/content';
import { practiceSessionSchema } from '@stillpond/contract/records/personal';
import { z } from 'zod';

export const timerSchema = z.object({
  kind: z.literal('timer'),
  minutes: z.int().positive(),
  /** Null rings only the opening and closing bells. */
  intervalMinutes: z.int().positive().nullable(),
});
export type Timer = z.infer<typeof timerSchema>;

const playableSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('track'), track: trackSchema }),
  timerSchema,
]);
export type Playable = z.infer<typeof playableSchema>;

/** A practice that has begun and not ended. */
export const activePracticeSchema = z.object({
  playable: playableSchema,
  /** The fields of its history entry that are fixed at the start. */
  session: practiceSessionSchema.pick({
    id: true,
    startedAt: true,
    date: true,
    courseId: true,
    run: true,
    week: true,
  }),
});
export type ActivePractice = z.infer<typeof activePracticeSchema>;

export type PlaybackStatus = 'paused' | 'buffering' | 'playing';

/** Why audio could not be played or downloaded. */
export type MediaFailure = 'offline' | 'removed' | 'lowStorage' | 'unknown';
