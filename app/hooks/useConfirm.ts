import { useCallback, useEffect, useRef } from 'react';

import {
  type ConfirmOptions,
  requestConfirmation,
  resolveConfirmation,
  useConfirmStore,
} from '../stores/confirmStore';

/** Returns a function that shows the confirm dialog. Unmounting the caller cancels its dialog. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const lastOptions = useRef<ConfirmOptions>(null);

  useEffect(
    () => () => {
      if (useConfirmStore.getState().request?.options === lastOptions.current) {
        resolveConfirmation(false);
      }
    },
    [],
  );

  return useCallback((options) => {
    lastOptions.current = options;
    return requestConfirmation(options);
  }, []);
}
