import type { Day } from '@stillpond/contract/fields';
import type { CodeStatus } from '@stillpond/contract/routes/admin/codes';
import { getZonedDay } from '@stillpond/contract/rules/timeZones';

export interface JoinLimits {
  active: boolean;
  closed: boolean;
  validFrom: Day | null;
  validTo: Day | null;
  maxUses: number | null;
  uses: number;
  /** The group's time zone. A code with no group follows the server's. */
  timeZone: string | null;
}

/** Both `validFrom` and `validTo` are inclusive. */
export function getCodeStatus(code: JoinLimits, now: Date): CodeStatus {
  const today = getZonedDay(now, code.timeZone ?? undefined);
  if (!code.active) {
    return 'revoked';
  }
  if (code.closed) {
    return 'closed';
  }
  if (code.validTo !== null && code.validTo < today) {
    return 'expired';
  }
  if (code.validFrom !== null && code.validFrom > today) {
    return 'notYetValid';
  }
  return code.maxUses !== null && code.uses >= code.maxUses ? 'full' : 'open';
}

export function acceptsNewJoin(code: JoinLimits, now: Date): boolean {
  return getCodeStatus(code, now) === 'open';
}
