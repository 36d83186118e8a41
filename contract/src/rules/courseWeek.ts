import type { Day } from '../fields';
import { addDays, countDaysBetween, DAYS_PER_WEEK } from './days';

export interface CourseSchedule {
  startDate: Day;
  weeks: number;
  /** Each break pauses the count for the seven-day period that contains it. */
  breaks: readonly Day[];
}

export interface CoursePosition {
  phase: 'before' | 'during' | 'break' | 'after';
  /** 1 before the start, the preceding week in a break, and the last week after the end. */
  week: number;
  /** From 1 to 7, counted from the start date's weekday. */
  dayOfWeek: number;
}

/** The zero-based index of the seven-day period that contains `day`. */
function getPeriodIndex(startDate: Day, day: Day): number {
  return Math.floor(countDaysBetween(startDate, day) / DAYS_PER_WEEK);
}

/** The first day of each course week, which is also the day of its class. Index 0 is week 1. */
export function listWeekStartDates({ startDate, weeks, breaks }: CourseSchedule): Day[] {
  const breakIndexes = new Set(breaks.map((day) => getPeriodIndex(startDate, day)));
  const startDates = [startDate];
  for (let periodIndex = 1; startDates.length < weeks; periodIndex += 1) {
    if (!breakIndexes.has(periodIndex)) {
      startDates.push(addDays(startDate, periodIndex * DAYS_PER_WEEK));
    }
  }
  return startDates;
}

export function getCoursePosition(schedule: CourseSchedule, today: Day): CoursePosition {
  const startedWeeks = listWeekStartDates(schedule).filter((day) => day <= today);
  const week = startedWeeks.length;
  const weekStartDate = startedWeeks[week - 1];
  if (weekStartDate === undefined) {
    return { phase: 'before', week: 1, dayOfWeek: 1 };
  }

  const elapsedDays = countDaysBetween(weekStartDate, today);
  const dayOfWeek = (elapsedDays % DAYS_PER_WEEK) + 1;
  if (elapsedDays < DAYS_PER_WEEK) {
    return { phase: 'during', week, dayOfWeek };
  }
  return { phase: week === schedule.weeks ? 'after' : 'break', week, dayOfWeek };
}
