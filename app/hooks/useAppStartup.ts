import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../types/subscription';

type StartupState = { status: 'starting' | 'started' } | { status: 'failed'; error: unknown };

/** Returns whether the app has started. A failure is thrown to the error boundary, for a retry. */
export function useAppStartup(startApp: () => Promise<Unsubscribe>): boolean {
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    const startup = startApp();
    startup.then(
      () => setState({ status: 'started' }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      startup.then(
        (stopApp) => stopApp(),
        () => undefined,
      );
    };
  }, [startApp]);

  if (state.status === 'failed') {
    throw state.error;
  }
  return state.status === 'started';
}
