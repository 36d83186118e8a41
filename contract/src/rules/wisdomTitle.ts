import type { WisdomItem } from '../records/content';

/** Up to 80 code points of the first line. */
const TITLE_PATTERN = /^.{1,80}/u;

/** A wisdom item has no title, so staff know it by the start of its text. */
export function getWisdomTitle({ text }: Pick<WisdomItem, 'text'>): string {
  const trimmedText = text?.trim() ?? '';
  const title = TITLE_PATTERN.exec(trimmedText)?.[0];
  if (title === undefined) return 'Photo';
  return title === trimmedText ? title : `${title.replace(/[\s,.;:]+$/, '')}…`;
}
