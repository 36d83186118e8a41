import type { ReactNode } from 'react';

import { useLockStore } from '../../../../stores/journal/lockStore';
import { LockedState } from './LockedState';

/** Unmounts `children` while the journal is locked, which also closes their dialogs and sheets. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  return useLockStore((lock) => lock.isLocked) ? <LockedState /> : children;
}
