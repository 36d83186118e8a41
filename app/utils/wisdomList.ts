import type { Day } from '@stillpond/contract/fields';
import type { WisdomItem } from '@stillpond/contract/records/content';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { selectWisdomForDay } from '@stillpond/contract/rules/wisdom';

/** Bounds what the app fetches without being asked. */
const MAX_OFFLINE_PHOTO_COUNT = 30;

/** Moves the item for `today` to the front. */
export function orderWisdom(items: readonly WisdomItem[], today: Day): WisdomItem[] {
  const todayItem = selectWisdomForDay(items, today);
  return todayItem ? [todayItem, ...items.filter((item) => item !== todayItem)] : [];
}

/** The photos to keep on the phone, starting with those that Home shows in the coming week. */
export function listOfflineImageKeys(items: readonly WisdomItem[], today: Day): string[] {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(today, index));
  const upcomingItems = days.flatMap((day) => selectWisdomForDay(items, day) ?? []);
  const imageKeys = [...upcomingItems, ...items].flatMap(({ imageKey }) => imageKey ?? []);
  return [...new Set(imageKeys)].slice(0, MAX_OFFLINE_PHOTO_COUNT);
}
