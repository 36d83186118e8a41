import { useMemo } from 'react';

import { useContentStore } from '../../stores/contentStore';
import { reviewDraftStore } from '../../stores/journal/draftStores';
import { surveyStore } from '../../stores/recordStores';
import type { RunKey } from '../../types/journal';
import { getRunProgress, type RunProgress } from '../../utils/journal/progress';
import { getCurrentRunWeek, listRuns } from '../../utils/journal/runs';
import { usePracticeHistory } from '../practice/usePracticeHistory';
import { useCurrentCourse } from '../useCurrentCourse';
import { useRecords } from '../useRecords';
import { useDrafts } from './useDrafts';

interface RunSelection {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
  /** The current run, then every other that has a practice, a review or a draft. */
  runs: RunKey[];
  progress: RunProgress;
}

/** A null `selectedRun` follows the current run. */
export function useRunProgress(selectedRun: RunKey | null): RunSelection {
  const current = useCurrentCourse();
  const courses = useContentStore((content) => content.courses);
  const { sessions, ...sessionLoad } = usePracticeHistory();
  const { records: reviews, ...reviewLoad } = useRecords(surveyStore);
  const drafts = useDrafts(reviewDraftStore);

  const progress = useMemo(() => {
    const runKey = selectedRun ?? getCurrentRunWeek(current);
    return getRunProgress(runKey, { sessions, reviews, courses, current });
  }, [selectedRun, sessions, reviews, courses, current]);

  const runs = listRuns([
    getCurrentRunWeek(current),
    ...sessions,
    ...reviews,
    ...drafts.map(({ values }) => values),
    // The selected run stays listed after its last record is removed.
    progress.runKey,
  ]);

  return { ...(sessionLoad.status === 'ready' ? reviewLoad : sessionLoad), runs, progress };
}
