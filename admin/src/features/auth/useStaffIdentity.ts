import type { StaffIdentity } from '@stillpond/contract/routes/admin/session';
import { useGetIdentity } from 'react-admin';

/** The signed-in staff account, or undefined while it loads. */
export function useStaffIdentity(): StaffIdentity | undefined {
  return useGetIdentity().identity as StaffIdentity | undefined;
}
