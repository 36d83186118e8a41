import type { CourseWeek, Practice } from '@stillpond/contract/records/course';
import type { Insertable } from 'kysely';

import type { DB } from '../../platform/database/schema';
import type { MediaFile } from '../../platform/media/mediaFiles';
import type { PackFields, PackPractice, PackTable, PackWeek } from './format';

/** Ids by slug, without those that a teacher has deleted, and stored files by their pack path. */
export interface ImportLinks {
  courseIds: Map<string, string>;
  trackIds: Map<string, string>;
  mediaFiles: Map<string, MediaFile>;
}

/** Turns the fields of each kind of pack file into the columns of its row. */
export const FIELD_IMPORTERS: {
  [Table in PackTable]: (fields: PackFields<Table>, links: ImportLinks) => Insertable<DB[Table]>;
} = {
  courses: ({ name, description, order, weeks, weekCount = weeks.length }, links) => ({
    name,
    description,
    order,
    weeks: weekCount,
    plan: JSON.stringify(weeks.map((week) => resolveWeek(week, links))),
  }),
  tracks: (fields, links) => ({
    title: fields.title,
    kind: fields.kind,
    courseIds: resolveCourses(fields.courses, links),
    topic: fields.topic,
    week: fields.week,
    cover: fields.cover,
    syntheticVoice: fields.syntheticVoice,
    audioKey: getRequired(links.mediaFiles, fields.audio).key,
    durationSec: getRequired(links.mediaFiles, fields.audio).durationSec ?? 0,
    script: fields.body,
  }),
  readings: ({ title, topic, courses, week, body }, links) => ({
    title,
    topic,
    courseIds: resolveCourses(courses, links),
    week,
    bodyMarkdown: body,
  }),
  blogPosts: ({ title, course, week, practices, body }, links) => ({
    title,
    courseId: getRequired(links.courseIds, course),
    week,
    practices,
    bodyMarkdown: body,
  }),
  wisdomItems: ({ type, text, image, attribution, showOn }, links) => ({
    type,
    text,
    imageKey: image && getRequired(links.mediaFiles, image).key,
    attribution,
    showOn,
  }),
  resources: ({ category, title, url, note }) => ({ category, title, url, note }),
};

function resolveCourses(slugs: string[], { courseIds }: ImportLinks): string[] {
  return slugs.flatMap((slug) => courseIds.get(slug) ?? []);
}

function resolveWeek(week: PackWeek, links: ImportLinks): CourseWeek {
  const assignments = week.assignments.flatMap((assignment) => {
    const practice = resolvePractice(assignment.practice, links);
    const shorter = resolvePractice(assignment.shorter, links);
    return practice ? [{ days: assignment.days, practice, shorter: shorter ?? practice }] : [];
  });
  return { ...week, assignments };
}

function resolvePractice(practice: PackPractice, { trackIds }: ImportLinks): Practice | null {
  if ('minutes' in practice) {
    return { kind: 'unguided', minutes: practice.minutes };
  }
  const trackId = trackIds.get(practice.track);
  return trackId ? { kind: 'track', trackId } : null;
}

function getRequired<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`Pack reference "${key}" was not resolved`);
  }
  return value;
}
