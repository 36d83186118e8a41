import type { CourseWeek, Practice } from '@stillpond/contract/records/course';

import type { MediaFile } from '../../platform/media/mediaFiles';
import type { Pack, PackEntry, PackPractice, PackPublication, PackWeek } from './format';
import type { RecordImporter } from './recordImporter';

type IdsBySlug = Map<string, string>;

/**
 * Turns slugs into ids and file names into media keys. What depends only on a course or track
 * that a teacher has deleted is left out.
 */
export async function importLibrary(
  importer: RecordImporter,
  pack: Pack,
  mediaFiles: Map<string, MediaFile>,
): Promise<void> {
  const courseIds = await importer.resolveIds('courses', pack.courses);
  const resolveCourses = (slugs: string[]): string[] =>
    slugs.flatMap((slug) => courseIds.get(slug) ?? []);
  const hasCourse = ({ fields }: PackEntry<{ courses: string[] }>): boolean =>
    resolveCourses(fields.courses).length > 0;
  const tracks = pack.tracks.filter(hasCourse);
  const trackIds = await importer.resolveIds('tracks', tracks);
  const blogPosts = pack.blogPosts.filter(({ fields }) => courseIds.has(fields.course));

  await importer.importRecords(
    'courses',
    pack.courses.map(({ slug, fields: { weeks, weekCount = weeks.length, ...fields } }) => {
      const plan = JSON.stringify(weeks.map((week) => resolveWeek(week, trackIds)));
      return { slug, values: { ...fields, id: courseIds.get(slug), weeks: weekCount, plan } };
    }),
  );
  await importer.importRecords(
    'tracks',
    buildRecords(tracks, ({ courses, audio, body, ...fields }, slug) => ({
      ...fields,
      id: trackIds.get(slug),
      courseIds: resolveCourses(courses),
      audioKey: getRequired(mediaFiles, audio).key,
      durationSec: getRequired(mediaFiles, audio).durationSec ?? 0,
      script: body,
    })),
  );
  await importer.importRecords(
    'readings',
    buildRecords(pack.readings.filter(hasCourse), ({ courses, body, ...fields }) => ({
      ...fields,
      courseIds: resolveCourses(courses),
      bodyMarkdown: body,
    })),
  );
  await importer.importRecords(
    'blogPosts',
    buildRecords(blogPosts, ({ course, body, ...fields }) => ({
      ...fields,
      courseId: getRequired(courseIds, course),
      bodyMarkdown: body,
    })),
  );
  await importer.importRecords(
    'wisdomItems',
    buildRecords(pack.wisdomItems, ({ image, ...fields }) => ({
      ...fields,
      imageKey: image && getRequired(mediaFiles, image).key,
    })),
  );
  await importer.importRecords(
    'resources',
    buildRecords(pack.resources, (fields) => fields),
  );
}

function buildRecords<Fields extends PackPublication, Values>(
  entries: PackEntry<Fields>[],
  buildValues: (fields: Omit<Fields, keyof PackPublication>, slug: string) => Values,
): { slug: string; values: Values; publication: PackPublication }[] {
  return entries.map(({ slug, fields: { draft, publishedAt, ...fields } }) => ({
    slug,
    values: buildValues(fields, slug),
    publication: { draft, publishedAt },
  }));
}

function resolveWeek(week: PackWeek, trackIds: IdsBySlug): CourseWeek {
  const assignments = week.assignments.flatMap((assignment) => {
    const practice = resolvePractice(assignment.practice, trackIds);
    const shorter = resolvePractice(assignment.shorter, trackIds);
    return practice ? [{ days: assignment.days, practice, shorter: shorter ?? practice }] : [];
  });
  return { ...week, assignments };
}

function resolvePractice(practice: PackPractice, trackIds: IdsBySlug): Practice | null {
  if ('minutes' in practice) return { kind: 'unguided', minutes: practice.minutes };
  const trackId = trackIds.get(practice.track);
  return trackId ? { kind: 'track', trackId } : null;
}

function getRequired<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`Pack reference "${key}" was not resolved`);
  return value;
}
