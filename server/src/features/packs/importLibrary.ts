import { union } from 'es-toolkit';

import type { MediaFile } from '../../platform/media/mediaFiles';
import {
  PACK_TABLES,
  type PackEntries,
  type PackEntry,
  type PackPublication,
  type PackTable,
} from './format';
import { FIELD_IMPORTERS, type ImportLinks } from './importFields';
import type { PackRecord, RecordImporter } from './recordImporter';
import { listTrackReferences } from './validatePack';

export async function importLibrary(
  importer: RecordImporter,
  pack: PackEntries,
  mediaFiles: Map<string, MediaFile>,
): Promise<void> {
  // Courses and tracks refer to each other, so their ids are settled before either is written.
  const courseIds = await importer.resolveIds('courses', pack.courses);
  const entries = omitOrphans(linkAssignedTracks(pack), courseIds);
  const trackIds = await importer.resolveIds('tracks', entries.tracks);
  const links = { courseIds, trackIds, mediaFiles };
  for (const table of PACK_TABLES) {
    await importer.importRecords(table, buildRecords(table, entries, links));
  }
}

/** Adds each course to the tracks that its plan assigns, so that its participants can play them. */
function linkAssignedTracks(pack: PackEntries): PackEntries {
  const courseSlugsByTrack = new Map<string, string[]>();
  for (const course of pack.courses) {
    for (const { slug } of listTrackReferences(course)) {
      courseSlugsByTrack.set(slug, union(courseSlugsByTrack.get(slug) ?? [], [course.slug]));
    }
  }
  const tracks = pack.tracks.map((track) => {
    const courses = union(track.fields.courses, courseSlugsByTrack.get(track.slug) ?? []);
    return { ...track, fields: { ...track.fields, courses } };
  });
  return { ...pack, tracks };
}

/** Leaves out what belongs only to courses that a teacher has deleted. */
function omitOrphans(pack: PackEntries, courseIds: Map<string, string>): PackEntries {
  const hasCourse = ({ fields }: PackEntry<{ courses: string[] }>): boolean =>
    fields.courses.some((slug) => courseIds.has(slug));
  return {
    ...pack,
    tracks: pack.tracks.filter(hasCourse),
    readings: pack.readings.filter(hasCourse),
    blogPosts: pack.blogPosts.filter(({ fields }) => courseIds.has(fields.course)),
  };
}

function buildRecords<Table extends PackTable>(
  table: Table,
  entries: PackEntries,
  links: ImportLinks,
): PackRecord<Table>[] {
  const settledIds: Partial<Record<PackTable, Map<string, string>>> = {
    courses: links.courseIds,
    tracks: links.trackIds,
  };
  return entries[table].map(({ slug, fields }) => {
    const { draft, publishedAt } = fields as PackPublication;
    return {
      slug,
      values: { ...FIELD_IMPORTERS[table](fields, links), id: settledIds[table]?.get(slug) },
      publication: table === 'courses' ? undefined : { draft, publishedAt },
    };
  });
}
