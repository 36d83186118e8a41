import type { Instant } from '@stillpond/contract/fields';

/** One row of "Waiting for you". */
export interface WaitingItem {
  /** The badge, such as "Practice" or "Report". */
  kind: string;
  text: string;
  since: Instant;
  /** The console page that deals with it. */
  path: string;
  actionLabel: string;
}

/** The first few items of one kind, with the state of their query. */
export interface WaitingSource {
  /** Undefined until loaded. */
  items: WaitingItem[] | undefined;
  /** The number of waiting items, including those that were not fetched. */
  total: number;
  error: unknown;
  refetch: () => unknown;
}

export const WAITING_ITEMS_PER_SOURCE = 5;
