import type { ParticipantCaller } from '../../platform/auth/callers';
import type { Database } from '../../platform/database/database';

export function countUnreadAnswers(_db: Database, _caller: ParticipantCaller): Promise<number> {
  return Promise.resolve(0);
}
