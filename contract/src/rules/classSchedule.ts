import type { Day } from '../fields';
import { type CourseSchedule, getCoursePosition, listWeekStartDates } from './courseWeek';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from './days';

export interface ClassSlot {
  day: Day;
  /** Null for a break. */
  week: number | null;
}

/** One slot every seven days, from the first class to the last. */
export function listClassSlots(schedule: CourseSchedule): ClassSlot[] {
  const classDays = listWeekStartDates(schedule);
  const lastDay = getLastClassDay(schedule);
  const slots: ClassSlot[] = [];
  for (let day = schedule.startDate; day <= lastDay; day = addDays(day, DAYS_PER_WEEK)) {
    slots.push({ day, week: classDays.includes(day) ? classDays.indexOf(day) + 1 : null });
  }
  return slots;
}

export function getLastClassDay(schedule: CourseSchedule): Day {
  return getClassDay(schedule, schedule.weeks);
}

/** Moves each break to the class day that it skips, and drops those that skip none. */
export function normalizeBreaks(schedule: CourseSchedule): Day[] {
  return listClassSlots(schedule)
    .filter(({ week }) => week === null)
    .map(({ day }) => day);
}

/** Moves the class of `week`, and each later one, to the next day that is not a break. */
export function postponeClass(
  schedule: CourseSchedule,
  week: number,
): { startDate: Day; breaks: Day[] } {
  const { startDate, breaks } = schedule;
  if (week === 1) {
    return { startDate: getClassDay(schedule, 2), breaks: [...breaks] };
  }
  return { startDate, breaks: [...breaks, getClassDay(schedule, week)].sort() };
}

/** Maps `day` so that it keeps its distance from its week's class. */
export function mapDayToSchedule(day: Day, source: CourseSchedule, target: CourseSchedule): Day {
  const week = Math.min(getCoursePosition(source, day).week, target.weeks);
  return addDays(getClassDay(target, week), countDaysBetween(getClassDay(source, week), day));
}

function getClassDay(schedule: CourseSchedule, week: number): Day {
  return listWeekStartDates(schedule)[week - 1] ?? schedule.startDate;
}
