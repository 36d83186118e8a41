import { useState } from 'react';

import { reportError } from '../services/crashService';
import { getErrorMessage } from '../utils/errorMessage';
import { showErrorToast } from '../utils/toast';

export interface AsyncAction<Arguments extends unknown[] = []> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/** Runs `action` for a control, one call at a time, and shows a failure as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  operation: string,
  action: (...args: Arguments) => Promise<void>,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);

  function run(...args: Arguments): void {
    if (isRunning) {
      return;
    }
    setIsRunning(true);
    action(...args)
      .catch((error: unknown) => {
        reportError(error, operation);
        showErrorToast(getErrorMessage(error));
      })
      .finally(() => setIsRunning(false));
  }

  return { run, isRunning };
}
