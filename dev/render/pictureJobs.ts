import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { RenderJob, RenderResult } from './renderJob';

const PICTURE_SETTINGS = { width: 1200, quality: 90 } as const;

export async function loadPictureJobs(sourceDirectory: string): Promise<RenderJob[]> {
  const fileNames = (await readdir(sourceDirectory)).filter((name) => name.endsWith('.svg'));
  return Promise.all(fileNames.map((name) => loadPictureJob(path.join(sourceDirectory, name))));
}

async function loadPictureJob(svgPath: string): Promise<RenderJob> {
  // A Windows checkout must produce the same input hash.
  const svg = (await readFile(svgPath, 'utf8')).replaceAll('\r\n', '\n');
  return {
    outputName: `pictures/${path.basename(svgPath, '.svg')}.webp`,
    inputs: { svg, settings: PICTURE_SETTINGS },
    renderOutput: (temporaryDirectory) => renderPicture(svg, temporaryDirectory),
  };
}

async function renderPicture(svg: string, temporaryDirectory: string): Promise<RenderResult> {
  const filePath = path.join(temporaryDirectory, 'picture.webp');
  const { width, height } = await sharp(Buffer.from(svg))
    .resize({ width: PICTURE_SETTINGS.width })
    .webp({ quality: PICTURE_SETTINGS.quality, smartSubsample: true })
    .toFile(filePath);
  return { filePath, summary: `${width} × ${height}` };
}
