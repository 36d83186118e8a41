import type { Day } from '@stillpond/contract/fields';

export interface JoinLimits {
  closed: boolean;
  validFrom: Day | null;
  validTo: Day | null;
  maxUses: number | null;
  uses: number;
  /** The group's time zone. A code with no group follows the server's. */
  timeZone: string | null;
}

/** Both `validFrom` and `validTo` are inclusive. */
export function acceptsNewJoin(code: JoinLimits, now: Date): boolean {
  // The Swedish locale formats a date as YYYY-MM-DD.
  const today = now.toLocaleDateString('sv', { timeZone: code.timeZone ?? undefined });
  const hasStarted = code.validFrom === null || code.validFrom <= today;
  const hasExpired = code.validTo !== null && code.validTo < today;
  const isFull = code.maxUses !== null && code.uses >= code.maxUses;
  return hasStarted && !hasExpired && !isFull && !code.closed;
}
