import type { Course } from '@stillpond/contract/records/course';

import { i18n } from '../../configs/i18n';
import type { RunKey, RunWeek } from '../../types/journal';
import type { CurrentCourse } from '../currentCourse';

export function getRunId({ courseId, run }: RunKey): string {
  return `${courseId ?? 'none'}:${run}`;
}

export function isSameRun(first: RunKey, second: RunKey): boolean {
  return first.courseId === second.courseId && first.run === second.run;
}

export function isInRunWeek(record: RunKey & { week: number | null }, runWeek: RunWeek): boolean {
  return isSameRun(record, runWeek) && record.week === runWeek.week;
}

export function getCurrentRunWeek(current: CurrentCourse | null): RunWeek {
  return current
    ? { courseId: current.course.id, run: current.run, week: current.position.week }
    : { courseId: null, run: 1, week: 1 };
}

export function isCurrentRun(runKey: RunKey, current: CurrentCourse | null): boolean {
  return current !== null && isSameRun(runKey, getCurrentRunWeek(current));
}

/** The distinct runs of `records`, in order of first appearance. */
export function listRuns(records: readonly RunKey[]): RunKey[] {
  const runsById = new Map(records.map((record) => [getRunId(record), record]));
  return [...runsById.values()].map(({ courseId, run }) => ({ courseId, run }));
}

export function getRunLabel({ courseId, run }: RunKey, courses: readonly Course[]): string {
  const t = i18n.getFixedT(null, 'journal');
  if (courseId === null) {
    return t('runs.noCourse');
  }
  const course = courses.find(({ id }) => id === courseId)?.name ?? t('runs.unknownCourse');
  return run === 1 ? course : t('runs.repeat', { course, run });
}
