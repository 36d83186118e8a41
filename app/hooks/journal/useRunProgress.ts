import { useMemo } from 'react';

import { useContentStore } from '../../stores/contentStore';
import { reviewDraftStore } from '../../stores/journal/draftStores';
import { surveyStore } from '../../stores/recordStores';
import type { Choice } from '../../types/choice';
import { getRunProgress, type RunProgress } from '../../utils/journal/progress';
import { getCurrentRunWeek, getRunId, getRunLabel, listRuns } from '../../utils/journal/runs';
import { useCurrentCourse } from '../useCurrentCourse';
import { usePracticeHistory } from '../usePracticeHistory';
import { useRecords } from '../useRecords';
import { useDrafts } from './useDrafts';

interface RunSelection {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
  /** The current run, then every other that has a practice, a review or a draft. */
  runChoices: Choice<string>[];
  progress: RunProgress;
}

/** Falls back to the current run when no run has `selectedRunId`. */
export function useRunProgress(selectedRunId: string | null): RunSelection {
  const current = useCurrentCourse();
  const courses = useContentStore((content) => content.courses);
  const { sessions, ...sessionLoad } = usePracticeHistory();
  const { records: reviews, ...reviewLoad } = useRecords(surveyStore);
  const drafts = useDrafts(reviewDraftStore);

  const runs = listRuns([
    ...(current ? [getCurrentRunWeek(current)] : []),
    ...sessions,
    ...reviews,
    ...drafts.map(({ values }) => values),
  ]);
  const selectedRun = runs.find((runKey) => getRunId(runKey) === selectedRunId) ?? runs[0];
  const { courseId, run } = selectedRun ?? { courseId: null, run: 1 };
  const progress = useMemo(
    () => getRunProgress({ courseId, run }, { sessions, reviews, courses, current }),
    [courseId, run, sessions, reviews, courses, current],
  );

  return {
    ...(sessionLoad.status === 'ready' ? reviewLoad : sessionLoad),
    runChoices: runs.map((runKey) => ({
      value: getRunId(runKey),
      label: getRunLabel(runKey, courses),
    })),
    progress,
  };
}
