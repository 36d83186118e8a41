import { randomUUID } from 'node:crypto';

import type { Group } from '@stillpond/contract/records/group';
import type { SharedReview } from '@stillpond/contract/routes/reviews';
import { admitInstall } from '@stillpond/server/features/access/admissions';
import { shareReview } from '@stillpond/server/features/reviews/shares';
import type { ChangeContext } from '@stillpond/server/platform/admin/auditLog';

export const SAMPLE_PARTICIPANT_COUNT = 14;

type Figures = Pick<SharedReview, 'daysPractised' | 'ease' | 'obstacles'>;

/** Index 0 is week 1. The participants take a week's entries in rotation. */
const FIGURES_BY_WEEK: Figures[][] = [
  [
    { daysPractised: 6, ease: 4, obstacles: ['sleepiness'] },
    { daysPractised: 4, ease: 3, obstacles: ['time', 'forgetting'] },
    { daysPractised: 5, ease: 3, obstacles: ['time', 'sleepiness'] },
  ],
  [
    { daysPractised: 5, ease: 3, obstacles: ['sleepiness', 'time'] },
    { daysPractised: 3, ease: 2, obstacles: ['sleepiness', 'time', 'restlessness'] },
    { daysPractised: 6, ease: 4, obstacles: ['sleepiness'] },
    { daysPractised: 4, ease: 2, obstacles: ['discomfort', 'doubt'] },
  ],
];

/** Adds guests who have shared their first reviews. */
export async function addSampleParticipants(
  { db, now }: ChangeContext,
  { id: groupId, courseId }: Group,
  codeId: string,
): Promise<void> {
  for (let index = 0; index < SAMPLE_PARTICIPANT_COUNT; index += 1) {
    const sharer = { installId: await admitInstall(db, randomUUID(), codeId), memberId: null };
    for (const [weekIndex, entries] of FIGURES_BY_WEEK.entries()) {
      const figures = entries[index % entries.length];
      if (!figures) {
        continue;
      }
      await shareReview(
        { db, now, sharer, groupId },
        { ...figures, courseId, week: weekIndex + 1 },
      );
    }
  }
}
