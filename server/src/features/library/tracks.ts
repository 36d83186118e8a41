import type { Usage } from '@stillpond/contract/routes/admin/resource';
import { type AdminTrack, trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import { listAssignedTrackIds } from '@stillpond/contract/rules/coursePlan';
import type { Selectable } from 'kysely';

import { matchArrayElement, matchValue } from '../../platform/admin/listing';
import {
  matchPublishStatus,
  resolvePublishedAt,
  toPublishingFields,
} from '../../platform/admin/publishing';
import { registerAdminResource } from '../../platform/admin/registerAdminResource';
import { createFieldError, toAdminRecord } from '../../platform/admin/resource';
import type { Database } from '../../platform/database/database';
import type { Tracks } from '../../platform/database/schema';
import type { Server } from '../../platform/server';
import { toTrackFields } from '../content/records';
import { requireCourseIds } from './courseReferences';

export function registerTrackRoutes(server: Server): void {
  registerAdminResource(server, trackRoutes, {
    table: 'tracks',
    noun: 'track',
    getLabel: (track) => track.title,
    selectRows: (db) => db.selectFrom('tracks').selectAll(),
    searchColumns: ['title', 'topic'],
    tieBreakColumn: 'title',
    listConditions: (query, now) => [
      matchValue('kind', query.kind),
      matchArrayElement('courseIds', query.courseId),
      matchPublishStatus(query.status, now),
    ],
    toRecord: toAdminTrack,
    toColumns: async (input, { db, now }, current) => {
      const courseIds = await requireCourseIds(db, input.courseIds);
      if (current) {
        await assertAssigningCoursesKept(db, current, courseIds);
      }
      return {
        ...input,
        ...(await readAudioColumns(db, input.audioKey)),
        courseIds,
        publishedAt: resolvePublishedAt(input.publishedAt, now),
      };
    },
    listUsages: (track, db) => listAssigningWeeks(db, track.id),
  });
}

function toAdminTrack(row: Selectable<Tracks>, now: Date): AdminTrack {
  return {
    ...toTrackFields(row),
    ...toAdminRecord(row),
    ...toPublishingFields(row.publishedAt, now),
    script: row.script,
  };
}

/** The synthetic-voice label belongs to the recording, so it goes when the recording is replaced. */
async function readAudioColumns(
  db: Database,
  audioKey: string,
): Promise<{ durationSec: number; syntheticVoice: boolean }> {
  const file = await db
    .selectFrom('mediaFiles')
    .select('durationSec')
    .where('key', '=', audioKey)
    .executeTakeFirst();
  if (!file?.durationSec) {
    throw createFieldError('audioKey', 'We could not find that recording. Please upload it again.');
  }
  const syntheticTrack = await db
    .selectFrom('tracks')
    .select('id')
    .where('audioKey', '=', audioKey)
    .where('syntheticVoice', '=', true)
    .limit(1)
    .executeTakeFirst();
  return { durationSec: file.durationSec, syntheticVoice: syntheticTrack !== undefined };
}

async function listAssigningWeeks(
  db: Database,
  trackId: string,
): Promise<(Usage & { courseId: string })[]> {
  const courses = await db.selectFrom('courses').selectAll().orderBy('order').execute();
  return courses.flatMap(({ id, name, plan }) =>
    plan.flatMap((week, index) =>
      listAssignedTrackIds(week).includes(trackId)
        ? [
            {
              courseId: id,
              label: `${name}, week ${index + 1}`,
              path: `/courses/${id}?week=${index + 1}`,
            },
          ]
        : [],
    ),
  );
}

async function assertAssigningCoursesKept(
  db: Database,
  track: AdminTrack,
  courseIds: string[],
): Promise<void> {
  const removedIds = track.courseIds.filter((id) => !courseIds.includes(id));
  const weeks = await listAssigningWeeks(db, track.id);
  const orphanedWeek = weeks.find(({ courseId }) => removedIds.includes(courseId));
  if (orphanedWeek) {
    const message = `This track is a practice in ${orphanedWeek.label}. Please change that week first.`;
    throw createFieldError('courseIds', message);
  }
}
