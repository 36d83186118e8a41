import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type BlockerFunction, NavigationType, useBlocker } from 'react-router';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { UnloadGuard } from './UnloadGuard';

/** Options for a `navigate` call that follows a save or a delete. */
export const SKIP_UNSAVED_WARNING = { state: { skipsUnsavedWarning: true } };

const shouldBlock: BlockerFunction = ({ currentLocation, nextLocation, historyAction }) => {
  // History entries keep their state, so it is ignored on Back and Forward.
  const skipsWarning =
    historyAction !== NavigationType.Pop && isEqual(nextLocation.state, SKIP_UNSAVED_WARNING.state);
  return !skipsWarning && currentLocation.pathname !== nextLocation.pathname;
};

/** While mounted, asks before the page is left or the tab is closed. */
export function UnsavedWorkGuard(): ReactElement {
  const blocker = useBlocker(shouldBlock);
  return (
    <>
      <UnloadGuard />
      {blocker.state === 'blocked' && (
        <DiscardChangesDialog onConfirm={() => blocker.proceed()} onClose={() => blocker.reset()} />
      )}
    </>
  );
}
