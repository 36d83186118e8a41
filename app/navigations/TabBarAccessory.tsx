import type { ReactElement } from 'react';

import { MiniPlayer } from '../components/tabs/practice/player/MiniPlayer';
import { usePlaybackPrompts } from '../hooks/practice/usePlaybackPrompts';

/** Drawn directly above the tab bar, on every tab. */
export function TabBarAccessory(): ReactElement {
  usePlaybackPrompts();
  return <MiniPlayer />;
}
