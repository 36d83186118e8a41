import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useLogout } from 'react-admin';

import { LoadingState } from '../../components/LoadingState';
import { RetryState } from '../../components/RetryState';

/** Signing out is a route, so that the warning about unsaved work precedes it. */
export function SignOutPage(): ReactElement {
  const logout = useLogout();
  const { mutate: signOut, error } = useMutation({ mutationFn: () => logout({}, '/login', false) });
  useEffect(() => signOut(), [signOut]);
  return error ? <RetryState error={error} onRetry={signOut} /> : <LoadingState />;
}
