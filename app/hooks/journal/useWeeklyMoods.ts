import { useMemo } from 'react';

import { noteStore } from '../../stores/recordStores';
import type { RunKey } from '../../types/journal';
import { getWeeklyMoods } from '../../utils/journal/moods';
import { usePracticeHistory } from '../practice/usePracticeHistory';
import { useCurrentCourse } from '../useCurrentCourse';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useWeeklyMoods(runKey: RunKey): ReadonlyMap<number, number> {
  const { records: notes } = useRecords(noteStore);
  const { sessions } = usePracticeHistory();
  const current = useCurrentCourse();
  const today = useToday();
  return useMemo(
    () => getWeeklyMoods(runKey, { notes, sessions, current, today }),
    [runKey, notes, sessions, current, today],
  );
}
