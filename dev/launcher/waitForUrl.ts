import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves once `url` answers with a success status. */
export async function waitForUrl(url: string, signal?: AbortSignal): Promise<void> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
