import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import {
  PACK_LAYOUT,
  PACK_SCHEMAS,
  slugSchema,
  type Pack,
  type PackEntry,
  type PackManifest,
} from './format';
import { createPackError, parseFields, readPackFile } from './packFiles';
import { validatePack } from './validatePack';

/** What file managers and editors leave in a directory. */
const SYSTEM_FILE_PATTERN = /^[.~]|~$|^(thumbs\.db|desktop\.ini)$/i;

const listSchema = z.array(z.looseObject({ slug: slugSchema })).nullable();

export async function readPackManifest(directory: string): Promise<PackManifest> {
  const file = PACK_LAYOUT.manifest;
  return parseFields(PACK_SCHEMAS.manifest, await readPackFile(directory, file), file);
}

/** @throws ApiError `invalid_pack`, naming the file and the field. */
export async function readPack(directory: string): Promise<Pack> {
  const manifest = await readPackManifest(directory);
  await assertExactNames(directory);
  const pack = {
    directory,
    manifest,
    courses: await readDirectory(directory, PACK_LAYOUT.courses, PACK_SCHEMAS.courses),
    tracks: await readDirectory(directory, PACK_LAYOUT.tracks, PACK_SCHEMAS.tracks),
    readings: await readDirectory(directory, PACK_LAYOUT.readings, PACK_SCHEMAS.readings),
    blogPosts: await readDirectory(directory, PACK_LAYOUT.blogPosts, PACK_SCHEMAS.blogPosts),
    wisdomItems: await readList(directory, PACK_LAYOUT.wisdomItems, PACK_SCHEMAS.wisdomItems),
    resources: await readList(directory, PACK_LAYOUT.resources, PACK_SCHEMAS.resources),
  };
  validatePack(pack);
  return pack;
}

/** Every part of a pack is optional, so "Tracks" or "wisdom.yml" would be skipped silently. */
async function assertExactNames(directory: string): Promise<void> {
  const getStem = (name: string): string => name.replace(/\..*/, '').toLowerCase();
  const names = await readdir(directory);
  for (const layout of Object.values(PACK_LAYOUT)) {
    const expectedName = typeof layout === 'string' ? layout : layout.directory;
    const similarName = names.find((name) => getStem(name) === getStem(expectedName));
    if (similarName && !names.includes(expectedName)) {
      throw createPackError(similarName, `Please rename this to ${expectedName}.`);
    }
  }
}

async function readDirectory<Fields>(
  packDirectory: string,
  { directory, extension }: { directory: string; extension: string },
  schema: z.ZodType<Fields>,
): Promise<PackEntry<Fields>[]> {
  const directoryPath = path.join(packDirectory, directory);
  const fileNames = existsSync(directoryPath) ? await readdir(directoryPath) : [];
  const entries: PackEntry<Fields>[] = [];
  for (const fileName of fileNames.filter((name) => !SYSTEM_FILE_PATTERN.test(name)).sort()) {
    const source = `${directory}/${fileName}`;
    const { name, ext } = path.parse(fileName);
    if (ext.toLowerCase() !== extension) {
      throw createPackError(source, `Please end the file's name with ${extension}.`);
    }
    const fields = parseFields(schema, await readPackFile(packDirectory, source), source);
    entries.push({ slug: parseFields(slugSchema, name, `${source}: file name`), source, fields });
  }
  return entries;
}

async function readList<Fields>(
  packDirectory: string,
  file: string,
  schema: z.ZodType<Fields>,
): Promise<PackEntry<Fields>[]> {
  if (!existsSync(path.join(packDirectory, file))) {
    return [];
  }
  const items = parseFields(listSchema, await readPackFile(packDirectory, file), file) ?? [];
  return items.map(({ slug, ...item }) => {
    const source = `${file}: ${slug}`;
    return { slug, source, fields: parseFields(schema, item, source) };
  });
}
