import { useBeforeUnload } from 'react-router';

function preventUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, makes the browser ask before the tab is closed or reloaded. */
export function UnloadGuard(): null {
  useBeforeUnload(preventUnload);
  return null;
}
