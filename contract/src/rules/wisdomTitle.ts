import type { WisdomItem } from '../records/content';
import { getExcerpt } from './excerpt';

/** A wisdom item has no title, so staff know it by the start of its text. */
export function getWisdomTitle({ text }: Pick<WisdomItem, 'text'>): string {
  return getExcerpt(text ?? '') || 'Photo';
}
