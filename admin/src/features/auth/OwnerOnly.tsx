import type { ReactNode } from 'react';

import { LoadingState } from '../../components/LoadingState';
import { AccessDeniedPage } from '../../layout/errorPages';
import { useStaffIdentity } from './useStaffIdentity';

/** Explains a page that the server would refuse to a facilitator. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const identity = useStaffIdentity();
  if (!identity) {
    return <LoadingState />;
  }
  return identity.role === 'owner' ? children : <AccessDeniedPage />;
}
