import type { AdminCode } from '@stillpond/contract/routes/admin/codes';

import { formatCount } from '../../../utils/format';

export function formatPeopleCount({ peopleCount }: AdminCode): string {
  return formatCount(peopleCount, 'person', 'people');
}

/** What revoking or deleting the code does to those who have joined with it. */
export function describeLockout(code: AdminCode): string {
  if (code.peopleCount === 0) {
    return 'Nobody is using this code, so nobody will be locked out.';
  }
  if (!code.active) {
    return `${formatPeopleCount(code)} will stay locked out.`;
  }
  return `${formatPeopleCount(code)} will be locked out until you give them another code.`;
}
