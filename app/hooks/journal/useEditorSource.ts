import { useEffect, useState } from 'react';

import { reportError } from '../../services/crashService';
import type { EditorSource } from '../../types/journal';

interface SourceState<Values> {
  status: 'loading' | 'ready' | 'failed';
  source?: EditorSource<Values>;
}

/** Loads once for each `target`, so that a sync never replaces what the person is typing. */
export function useEditorSource<Target, Values>(
  loadSource: (target: Target) => Promise<EditorSource<Values>>,
  target: Target,
): SourceState<Values> & { reload: () => void } {
  const [result, setResult] = useState<SourceState<Values> & { target: Target }>();
  const isSettled = result !== undefined && result.target === target;

  useEffect(() => {
    if (isSettled) {
      return undefined;
    }
    let isActive = true;
    function settleLoad(state: SourceState<Values>): void {
      if (isActive) {
        setResult({ ...state, target });
      }
    }
    loadSource(target).then(
      (source) => settleLoad({ status: 'ready', source }),
      (error: unknown) => {
        reportError(error, 'loadEditorSource');
        settleLoad({ status: 'failed' });
      },
    );
    return () => {
      isActive = false;
    };
  }, [isSettled, loadSource, target]);

  const reload = (): void => setResult(undefined);
  return isSettled ? { ...result, reload } : { status: 'loading', reload };
}
