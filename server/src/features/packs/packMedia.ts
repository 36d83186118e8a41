import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';

import type { MediaFormat } from '../../platform/media/mediaFiles';
import type { Pack } from './format';
import { createPackError, resolvePackFile } from './packFiles';

const MEDIA_FIELDS = {
  audio: {
    detectFormat: detectAudioFormat,
    advice: 'Please use an undamaged MP3 or AAC (M4A) file.',
  },
  image: { detectFormat: detectImageFormat, advice: 'Please use a JPEG, PNG or WebP file.' },
};

interface MediaReference {
  source: string;
  field: keyof typeof MEDIA_FIELDS;
  /** As the pack writes it. */
  file: string;
}

interface PackMedia {
  file: string;
  filePath: string;
  format: MediaFormat;
}

/** Checks every file that the pack refers to, judging each by its contents. */
export async function inspectPackMedia(directory: string, pack: Pack): Promise<PackMedia[]> {
  const media: PackMedia[] = [];
  for (const { source, field, file } of listMediaReferences(pack)) {
    const filePath = await resolvePackFile(directory, file);
    if (filePath === null) throw createPackError(source, field, `The pack has no file "${file}".`);
    const { detectFormat, advice } = MEDIA_FIELDS[field];
    const format = await detectFormat(filePath).catch(() => null);
    if (!format) throw createPackError(source, field, `Phones cannot open "${file}". ${advice}`);
    media.push({ file, filePath, format });
  }
  return media;
}

function listMediaReferences({ tracks, wisdomItems }: Pack): MediaReference[] {
  return [
    ...tracks.map(({ source, fields }): MediaReference => ({
      source,
      field: 'audio',
      file: fields.audio,
    })),
    ...wisdomItems.flatMap(({ source, fields }): MediaReference[] =>
      fields.image === null ? [] : [{ source, field: 'image', file: fields.image }],
    ),
  ];
}

async function detectAudioFormat(filePath: string): Promise<MediaFormat | null> {
  const { codec = '', duration = 0 } = (await parseFile(filePath, { duration: true })).format;
  const durationSec = Math.round(duration);
  if (durationSec === 0) return null;
  if (codec === 'MPEG-4/AAC') return { extension: 'm4a', durationSec };
  return codec.endsWith('Layer 3') ? { extension: 'mp3', durationSec } : null;
}

async function detectImageFormat(filePath: string): Promise<MediaFormat | null> {
  const extension = (await fileTypeFromFile(filePath))?.ext;
  return extension === 'jpg' || extension === 'png' || extension === 'webp' ? { extension } : null;
}
