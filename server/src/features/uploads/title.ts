import path from 'node:path';

import { titleSchema } from '@stillpond/contract/fields';
import { LIMITS } from '@stillpond/contract/limits';

/** Returns a valid title from a file's title tag, or else from its name. */
export function deriveTitle(tagTitle: string | undefined, fileName: string): string {
  const baseName = path.parse(fileName).name;
  // In a name that has spaces, a hyphen is punctuation instead of a word separator.
  const words = baseName.replace(baseName.includes(' ') ? /_/g : /[_-]/g, ' ');
  return toTitle(tagTitle ?? '') ?? toTitle(words) ?? 'Untitled';
}

function toTitle(text: string): string | undefined {
  const title = text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(/^./u, (initial) => initial.toUpperCase());
  return titleSchema.safeParse(title.slice(0, LIMITS.titleLength)).data;
}
