import type { Practice } from '@stillpond/contract/records/course';
import type { Selectable } from 'kysely';

import type { DB } from '../../platform/database/schema';
import type { PackFields, PackPractice, PackPublication, PackTable } from './format';

export interface ExportLinks {
  getSlug: (recordId: string) => string;
  /** Adds a media file to the pack, and returns its path there. */
  addMedia: (key: string, directory: string, recordId: string) => string;
}

/** Turns each kind of row into the fields of its pack file. */
export const FIELD_EXPORTERS: {
  [Table in PackTable]: (row: Selectable<DB[Table]>, links: ExportLinks) => PackFields<Table>;
} = {
  courses: ({ name, description, order, weeks, plan }, links) => ({
    name,
    description,
    order,
    weekCount: weeks === plan.length ? undefined : weeks,
    weeks: plan.map(({ theme, assignments, worksheet }) => ({
      theme,
      assignments: assignments.map(({ days, practice, shorter }) => ({
        days,
        practice: exportPractice(practice, links),
        shorter: exportPractice(shorter, links),
      })),
      worksheet,
    })),
  }),
  tracks: (row, { getSlug, addMedia }) => ({
    title: row.title,
    kind: row.kind,
    courses: row.courseIds.map(getSlug),
    topic: row.topic,
    week: row.week,
    cover: row.cover,
    syntheticVoice: row.syntheticVoice,
    audio: addMedia(row.audioKey, 'audio', row.id),
    ...exportPublication(row.publishedAt),
    body: row.script,
  }),
  readings: (row, { getSlug }) => ({
    title: row.title,
    topic: row.topic,
    courses: row.courseIds.map(getSlug),
    week: row.week,
    ...exportPublication(row.publishedAt),
    body: row.bodyMarkdown,
  }),
  blogPosts: (row, { getSlug }) => ({
    title: row.title,
    course: getSlug(row.courseId),
    week: row.week,
    practices: row.practices,
    ...exportPublication(row.publishedAt),
    body: row.bodyMarkdown,
  }),
  wisdomItems: (row, { addMedia }) => ({
    type: row.type,
    text: row.text,
    image: row.imageKey && addMedia(row.imageKey, 'pictures', row.id),
    attribution: row.attribution,
    showOn: row.showOn,
    ...exportPublication(row.publishedAt),
  }),
  resources: ({ category, title, url, note, publishedAt }) => ({
    category,
    title,
    url,
    note,
    ...exportPublication(publishedAt),
  }),
};

function exportPractice(practice: Practice, { getSlug }: ExportLinks): PackPractice {
  return practice.kind === 'track'
    ? { track: getSlug(practice.trackId) }
    : { minutes: practice.minutes };
}

function exportPublication(publishedAt: Date | null): PackPublication {
  return publishedAt ? { publishedAt: publishedAt.toISOString() } : { draft: true };
}
