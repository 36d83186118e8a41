import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { OperatorError } from '../../platform/errors';
import type { Server } from '../../platform/server';
import { getProvider } from '../provider/provider';
import { FIELD_EXPORTERS, type ExportLinks } from './exportFields';
import { PACK_FORMAT, PACK_LAYOUT, PACK_TABLES, type PackTable } from './format';
import { loadLibrary, type Library } from './loadLibrary';
import { formatPackFile } from './packFiles';

/** Writes the library into a new or empty directory, and returns the number of records. */
export async function exportPack(
  { db, media }: Pick<Server, 'db' | 'media'>,
  directory: string,
): Promise<number> {
  await assertEmptyDirectory(directory);
  const { rows, slugs } = await loadLibrary(db);
  const mediaKeysByFile = new Map<string, string>();
  const links = createLinks(slugs, mediaKeysByFile);
  const textFiles = PACK_TABLES.flatMap((table) => buildTextFiles(table, rows, links));
  // The manifest comes last, so that an interrupted export cannot be imported.
  const name = `${(await getProvider(db)).name} library`;
  textFiles.push([PACK_LAYOUT.manifest, { format: PACK_FORMAT, name }]);

  for (const [file, key] of mediaKeysByFile) {
    await copyFile(media.getPath(key), await prepareOutputPath(directory, file));
  }
  for (const [file, contents] of textFiles) {
    await writeFile(await prepareOutputPath(directory, file), formatPackFile(contents));
  }
  return Object.values(rows).flat().length;
}

async function assertEmptyDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) {
    throw new OperatorError(`${directory} is not empty: export into a new directory.`);
  }
}

function createLinks(slugs: Library['slugs'], mediaKeysByFile: Map<string, string>): ExportLinks {
  const getSlug = (recordId: string): string => slugs.get(recordId) ?? recordId;
  return {
    getSlug,
    addMedia(key, directory, recordId) {
      const file = `${directory}/${getSlug(recordId)}${path.extname(key)}`;
      mediaKeysByFile.set(file, key);
      return file;
    },
  };
}

function buildTextFiles<Table extends PackTable>(
  table: Table,
  rows: Pick<Library['rows'], Table>,
  links: ExportLinks,
): [file: string, contents: object][] {
  const layout: (typeof PACK_LAYOUT)[PackTable] = PACK_LAYOUT[table];
  const entries = rows[table].map((row) => ({
    slug: links.getSlug(row.id),
    fields: FIELD_EXPORTERS[table](row, links),
  }));
  if (typeof layout === 'string') {
    return [[layout, entries.map(({ slug, fields }) => ({ slug, ...fields }))]];
  }
  return entries.map(({ slug, fields }) => [
    `${layout.directory}/${slug}${layout.extension}`,
    fields,
  ]);
}

async function prepareOutputPath(directory: string, file: string): Promise<string> {
  const filePath = path.join(directory, file);
  await mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}
