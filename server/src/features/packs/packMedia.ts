import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '../../platform/errors';
import { storeTemporaryFile, type MediaFile } from '../../platform/media/mediaFiles';
import type { Server } from '../../platform/server';
import type { PreparedFile, UploadPaths } from '../uploads/preparedFile';
import type { Pack } from './format';
import { createPackError, resolvePackFile } from './packFiles';

/** Loaded on first use, because the codecs are large. */
const PREPARERS: Record<'audio' | 'image', (paths: UploadPaths) => Promise<PreparedFile>> = {
  audio: async (paths) => (await import('../uploads/audio/prepareAudio')).prepareAudio(paths),
  image: async (paths) => (await import('./preparePackImage')).preparePackImage(paths),
};

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface MediaReference {
  source: string;
  field: keyof typeof PREPARERS;
  /** The path as the pack writes it. */
  file: string;
}

/**
 * Gives each file the checks of an upload, and stores none unless all pass.
 * Returns the stored files by their path in the pack.
 */
export function importPackMedia(
  context: Pick<Server, 'db' | 'media' | 'clock'>,
  pack: Pack,
  onProgress?: (progress: ImportProgress) => void,
): Promise<Map<string, MediaFile>> {
  const references = listMediaReferences(pack);
  return context.media.withTemporaryFile(async (stagingDirectory) => {
    await mkdir(stagingDirectory);
    const stagedFiles = new Map<string, PreparedFile>();
    for (const [index, reference] of references.entries()) {
      const outputPath = path.join(stagingDirectory, String(index));
      stagedFiles.set(reference.file, await stageFile(pack.directory, reference, outputPath));
      onProgress?.({ completedCount: index + 1, totalCount: references.length });
    }

    const mediaFiles = new Map<string, MediaFile>();
    for (const [file, staged] of stagedFiles) {
      mediaFiles.set(file, await storeTemporaryFile(context, staged.path, staged));
    }
    return mediaFiles;
  });
}

function listMediaReferences({ tracks, wisdomItems }: Pack): MediaReference[] {
  const references: MediaReference[] = [];
  for (const { source, fields } of tracks) {
    references.push({ source, field: 'audio', file: fields.audio });
  }
  for (const { source, fields } of wisdomItems) {
    if (fields.image) {
      references.push({ source, field: 'image', file: fields.image });
    }
  }
  return references;
}

async function stageFile(
  packDirectory: string,
  { source, field, file }: MediaReference,
  outputPath: string,
): Promise<PreparedFile> {
  const inputPath = await resolvePackFile(packDirectory, file);
  if (inputPath === null) {
    throw createPackError(source, field, `The pack has no file "${file}".`);
  }
  try {
    const prepared = await PREPARERS[field]({ inputPath, outputPath });
    if (prepared.path === inputPath) {
      await copyFile(inputPath, outputPath);
    }
    return { ...prepared, path: outputPath };
  } catch (error) {
    throw error instanceof ApiError ? createPackError(source, field, file, error.message) : error;
  }
}
