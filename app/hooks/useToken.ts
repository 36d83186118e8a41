import { useEffect, useState } from 'react';

import { runInBackground } from '../services/crashService';
import { useRefreshStore } from '../stores/refreshStore';
import { getToken } from '../stores/sessionStore';

/** For requests that bypass the API client. Null until the keychain has been read. */
export function useToken(): string | null {
  const [token, setToken] = useState<string | null>(null);
  // A refresh follows every change of session, and may itself renew the token.
  const pendingRefresh = useRefreshStore((state) => state.pending);

  useEffect(() => {
    runInBackground(getToken().then(setToken), 'getToken');
  }, [pendingRefresh]);

  return token;
}
