import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { draftStore } from '../../../stores/community/draftStore';

/** A form reads its draft once, so it mounts only when the drafts have been loaded. */
export function DraftGate({ children }: { children: ReactNode }): ReactNode {
  return useStore(draftStore, ({ isLoaded }) => isLoaded) ? children : null;
}
