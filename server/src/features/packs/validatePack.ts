import { parseScript, ScriptSyntaxError } from '@stillpond/contract/audio/script';

import type { Pack, PackEntry, PackFields } from './format';
import { createPackError } from './packFiles';

interface Reference {
  source: string;
  field: string;
  slug: string;
}

/** Checks what no single file's schema can: unique slugs, references, and the scripts' cues. */
export function validatePack(pack: Pack): void {
  const { courses, tracks, readings, blogPosts, wisdomItems, resources } = pack;
  [courses, tracks, readings, blogPosts, wisdomItems, resources].forEach(assertUniqueSlugs);
  assertReferencesExist(listCourseReferences(pack), courses, 'course');
  assertReferencesExist(courses.flatMap(listTrackReferences), tracks, 'track');
  tracks.forEach(assertValidScript);
}

function assertUniqueSlugs(entries: PackEntry<unknown>[]): void {
  const slugs = new Set<string>();
  for (const { slug, source } of entries) {
    if (slugs.has(slug)) {
      throw createPackError(source, 'slug', 'This is used twice.');
    }
    slugs.add(slug);
  }
}

function assertReferencesExist(
  references: Reference[],
  targets: PackEntry<unknown>[],
  targetName: string,
): void {
  const slugs = new Set(targets.map(({ slug }) => slug));
  for (const { source, field, slug } of references) {
    if (slugs.has(slug)) {
      continue;
    }
    throw createPackError(source, field, `The pack has no ${targetName} called "${slug}".`);
  }
}

function listCourseReferences({ tracks, readings, blogPosts }: Pack): Reference[] {
  return [
    ...[...tracks, ...readings].flatMap(({ source, fields }) =>
      fields.courses.map((slug) => ({ source, field: 'courses', slug })),
    ),
    ...blogPosts.map(({ source, fields }) => ({ source, field: 'course', slug: fields.course })),
  ];
}

export function listTrackReferences({
  source,
  fields,
}: PackEntry<PackFields<'courses'>>): Reference[] {
  return fields.weeks.flatMap(({ assignments }, weekIndex) =>
    assignments
      .flatMap(({ practice, shorter }) => [practice, shorter])
      .filter((practice) => 'track' in practice)
      .map(({ track }) => ({ source, field: `weeks.${weekIndex + 1}.assignments`, slug: track })),
  );
}

function assertValidScript({ source, fields }: PackEntry<PackFields<'tracks'>>): void {
  try {
    parseScript(fields.body);
  } catch (error) {
    throw error instanceof ScriptSyntaxError
      ? createPackError(source, 'script', error.message)
      : error;
  }
}
