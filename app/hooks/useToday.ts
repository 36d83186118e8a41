import type { Day } from '@stillpond/contract/fields';

import { useClockStore } from '../stores/clockStore';

/** The phone's calendar day. It rolls over at midnight while the app is open. */
export function useToday(): Day {
  return useClockStore((state) => state.today);
}
