import type { PracticeSession } from '@stillpond/contract/records/personal';
import { useMemo } from 'react';

import { practiceSessionStore } from '../../stores/recordStores';
import { useRecords } from '../useRecords';

interface PracticeHistory extends Omit<ReturnType<typeof useRecords>, 'records'> {
  /** Newest first. */
  sessions: PracticeSession[];
}

function compareNewestFirst(a: PracticeSession, b: PracticeSession): number {
  return (
    Date.parse(b.date) - Date.parse(a.date) || Date.parse(b.startedAt) - Date.parse(a.startedAt)
  );
}

export function usePracticeHistory(): PracticeHistory {
  const { records, status, retry } = useRecords(practiceSessionStore);
  const sessions = useMemo(() => [...records].sort(compareNewestFirst), [records]);
  return { sessions, status, retry };
}
