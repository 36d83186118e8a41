import type { Day } from '../fields';
import type { WisdomItem } from '../records/content';
import { countDaysBetween } from './days';

const ROTATION_EPOCH = '1970-01-01';

/** The item whose `showOn` is `day`, or else that day's turn among the items without a date. */
export function selectWisdomForDay(items: readonly WisdomItem[], day: Day): WisdomItem | undefined {
  const datedItem = items.find(({ showOn }) => showOn === day);
  if (datedItem) {
    return datedItem;
  }
  const undatedItems = items.filter(({ showOn }) => showOn === null);
  const rotation = undatedItems.length > 0 ? undatedItems : items;
  return rotation[countDaysBetween(ROTATION_EPOCH, day) % rotation.length];
}
