import { LIMITS } from '@stillpond/contract/limits';
import type { Course } from '@stillpond/contract/records/course';
import type { PracticeSession, SurveyResponse } from '@stillpond/contract/records/personal';
import type { Synced } from '@stillpond/contract/records/synced';
import { DAYS_PER_WEEK } from '@stillpond/contract/rules/days';

import type { RunKey, RunWeek } from '../../types/journal';
import type { CurrentCourse } from '../currentCourse';
import { isCurrentRun, isInRunWeek, isSameRun } from './runs';

export interface WeekProgress {
  runWeek: RunWeek;
  /** `ending` is the current week on its last day. `skipped` applies only at one's own pace. */
  status: 'past' | 'skipped' | 'ending' | 'current' | 'unreached';
  minutes: number;
  loggedDayCount: number;
  review: Synced<SurveyResponse> | undefined;
}

export interface RunProgress {
  runKey: RunKey;
  isCurrent: boolean;
  weeks: WeekProgress[];
  sessions: PracticeSession[];
  dayCount: number;
  reviewCount: number;
  totalSec: number;
  /** The part of `totalSec` from before the first week or after the last. */
  outsideWeeksSec: number;
}

interface ProgressSources {
  sessions: readonly PracticeSession[];
  reviews: readonly Synced<SurveyResponse>[];
  courses: readonly Course[];
  current: CurrentCourse | null;
}

function sumSeconds(sessions: readonly PracticeSession[]): number {
  return sessions.reduce((sum, { listenedSec }) => sum + listenedSec, 0);
}

function countDays(sessions: readonly PracticeSession[]): number {
  return new Set(sessions.map(({ date }) => date)).size;
}

/** At most 7, although a break or one's own pace can make a course week longer. */
export function countLoggedDays(sessions: readonly PracticeSession[], runWeek: RunWeek): number {
  const weekSessions = sessions.filter((session) => isInRunWeek(session, runWeek));
  return Math.min(countDays(weekSessions), DAYS_PER_WEEK);
}

function getCurrentRunStatus(week: number, { position }: CurrentCourse): WeekProgress['status'] {
  if (week !== position.week) {
    return week < position.week ? 'past' : 'unreached';
  }
  if (position.phase === 'break' || position.phase === 'after') {
    return 'past';
  }
  return position.dayOfWeek === DAYS_PER_WEEK ? 'ending' : 'current';
}

/** The days that reviews report beyond the log, such as practice without the app. */
function countUnloggedDays(weeks: readonly WeekProgress[]): number {
  return weeks.reduce(
    (sum, { review, loggedDayCount }) =>
      sum + Math.max(0, (review?.daysPractised ?? 0) - loggedDayCount),
    0,
  );
}

export function getRunProgress(runKey: RunKey, sources: ProgressSources): RunProgress {
  const sessions = sources.sessions.filter((session) => isSameRun(session, runKey));
  const reviews = sources.reviews.filter((review) => isSameRun(review, runKey));
  const current = isCurrentRun(runKey, sources.current) ? sources.current : null;
  const course = sources.courses.find(({ id }) => id === runKey.courseId);
  const lastActiveWeek = [...sessions, ...reviews].reduce(
    (maxWeek, { week }) => Math.max(maxWeek, week ?? 0),
    0,
  );

  function getWeekProgress(week: number): WeekProgress {
    const runWeek = { ...runKey, week };
    const earlierRunStatus = week <= lastActiveWeek ? 'past' : 'unreached';
    const status = current ? getCurrentRunStatus(week, current) : earlierRunStatus;
    const loggedDayCount = countLoggedDays(sessions, runWeek);
    const isSkipped = current?.mode === 'ownPace' && status === 'past' && loggedDayCount === 0;
    return {
      runWeek,
      status: isSkipped ? 'skipped' : status,
      minutes: Math.round(sumSeconds(sessions.filter((session) => session.week === week)) / 60),
      loggedDayCount,
      review: reviews.find((review) => review.week === week),
    };
  }

  const weekCount = Math.max(course?.weeks ?? LIMITS.courseWeeks.min, lastActiveWeek);
  const weeks = Array.from({ length: weekCount }, (_, index) => getWeekProgress(index + 1));
  return {
    runKey,
    isCurrent: current !== null,
    weeks,
    sessions,
    dayCount: countDays(sessions) + countUnloggedDays(weeks),
    reviewCount: reviews.length,
    totalSec: sumSeconds(sessions),
    outsideWeeksSec: sumSeconds(sessions.filter(({ week }) => week === null)),
  };
}

/** The latest week that is over, or on its last day, and has no review. */
export function findWeekToReview(weeks: readonly WeekProgress[]): WeekProgress | undefined {
  return weeks
    .filter(({ status, review }) => !review && (status === 'past' || status === 'ending'))
    .at(-1);
}
