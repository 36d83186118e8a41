import type { ReactElement } from 'react';

/** Drawn directly above the tab bar, on every tab. */
export function TabBarAccessory(): ReactElement | null {
  return null;
}
