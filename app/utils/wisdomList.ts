import type { Day } from '@stillpond/contract/fields';
import type { WisdomItem } from '@stillpond/contract/records/content';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { selectWisdomForDay } from '@stillpond/contract/rules/wisdom';

/** Moves the item for `today` to the front. */
export function orderWisdom(items: readonly WisdomItem[], today: Day): WisdomItem[] {
  const todayItem = selectWisdomForDay(items, today);
  return todayItem ? [todayItem, ...items.filter((item) => item !== todayItem)] : [];
}

export function listUpcomingImageKeys(items: readonly WisdomItem[], today: Day): string[] {
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(today, index));
  return [...new Set(days.flatMap((day) => selectWisdomForDay(items, day)?.imageKey ?? []))];
}
