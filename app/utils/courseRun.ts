import type { PracticeSession, Profile } from '@stillpond/contract/records/personal';

import type { CourseChoice } from './courseChoice';

/** A practice or a review. */
export type HistoryEntry = Pick<PracticeSession, 'courseId' | 'run' | 'week' | 'date'>;

interface RunContext {
  profile: Pick<Profile, 'courseId' | 'run'> | undefined;
  history: readonly HistoryEntry[];
  /** Whether the person asked to take the course again. */
  isRetake: boolean;
}

/** Whether `choice` begins at week 1 after a run that had gone further. */
function isFreshStart(choice: CourseChoice, runHistory: readonly HistoryEntry[]): boolean {
  const { startDate, manualWeek } = choice;
  return (
    startDate !== null &&
    (manualWeek ?? 1) === 1 &&
    runHistory.some(({ week }) => week !== null && week > 1) &&
    runHistory.every(({ date }) => date <= startDate)
  );
}

/** A re-take gets the next run, so that earlier runs keep their history. */
export function getRunForChoice(choice: CourseChoice, context: RunContext): number {
  const { profile, history, isRetake } = context;
  const isSameCourse = profile?.courseId === choice.courseId;
  const courseHistory = history.filter(({ courseId }) => courseId === choice.courseId);
  // The profile holds one course only, so the history tells which run any other had reached.
  const latestRun = courseHistory.reduce(
    (maxRun, { run }) => Math.max(maxRun, run),
    isSameCourse ? profile.run : 1,
  );

  const isRevisit = isSameCourse && choice.mode === 'ownPace';
  const runHistory = courseHistory.filter(({ run }) => run === latestRun);
  return isRetake || (!isRevisit && isFreshStart(choice, runHistory)) ? latestRun + 1 : latestRun;
}
