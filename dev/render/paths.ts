import path from 'node:path';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../content');
export const TRACK_DIRECTORY = path.join(CONTENT_DIRECTORY, 'tracks');
export const PICTURE_SOURCE_DIRECTORY = path.join(import.meta.dirname, 'pictures');
export const MANIFEST_PATH = path.join(import.meta.dirname, 'manifest.json');
