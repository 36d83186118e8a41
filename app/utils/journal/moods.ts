import type { Day } from '@stillpond/contract/fields';
import type { Note, PracticeSession } from '@stillpond/contract/records/personal';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import dayjs from 'dayjs';

import type { RunKey } from '../../types/journal';
import type { HistoryEntry } from '../courseRun';
import type { CurrentCourse } from '../currentCourse';
import { getCourseAttribution } from '../practice/practiceSession';
import { getCurrentRunWeek, isCurrentRun, isSameRun } from './runs';

interface MoodSources {
  notes: readonly Pick<Note, 'date' | 'mood' | 'sessionId'>[];
  /** Of every run, newest first. */
  sessions: readonly PracticeSession[];
  current: CurrentCourse | null;
  today: Day;
}

/** The calendar week that contains `today`. `firstWeekday` counts from 0 for Sunday. */
export function listCalendarWeek(today: Day, firstWeekday: number): Day[] {
  const todayIndex = (dayjs(today).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listSevenDays(addDays(today, -todayIndex));
}

function listSevenDays(firstDay: Day): Day[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDay, index));
}

/**
 * A note has a date but no course week, and only the current run can have a schedule. Without one,
 * a day takes the week of the latest practice in the seven days up to it.
 */
function createWeekLookup(runKey: RunKey, sources: MoodSources): (day: Day) => number | null {
  const { sessions, current, today } = sources;
  if (current?.schedule && isCurrentRun(runKey, current)) {
    return (day) => getCourseAttribution(current, day).week;
  }

  const entries: HistoryEntry[] = [...sessions].reverse();
  if (current) {
    const weekStartDate = addDays(today, 1 - current.position.dayOfWeek);
    entries.push({ ...getCurrentRunWeek(current), date: weekStartDate });
  }
  const entriesByDay = new Map(entries.map((entry) => [entry.date, entry]));
  return (day) => {
    const recentDays = listSevenDays(addDays(day, 1 - DAYS_PER_WEEK));
    const entry = recentDays.flatMap((recentDay) => entriesByDay.get(recentDay) ?? []).at(-1);
    return entry && isSameRun(entry, runKey) ? entry.week : null;
  };
}

/** The mean mood of each week of the run that has one, keyed by week. */
export function getWeeklyMoods(runKey: RunKey, sources: MoodSources): Map<number, number> {
  const findWeek = createWeekLookup(runKey, sources);
  const days = new Set(sources.notes.map(({ date }) => date));
  const weeksByDay = new Map([...days].map((day) => [day, findWeek(day)]));
  const sessionsById = new Map(sources.sessions.map((session) => [session.id, session]));

  function getNoteWeek(date: Day, sessionId: string | null): number | null {
    const session = sessionsById.get(sessionId ?? '');
    // A practice knows its week exactly, even if the person chose another later that day.
    if (session?.date === date) {
      return isSameRun(session, runKey) ? session.week : null;
    }
    return weeksByDay.get(date) ?? null;
  }

  const totalsByWeek = new Map<number, { sum: number; count: number }>();
  for (const { date, mood, sessionId } of sources.notes) {
    const week = getNoteWeek(date, sessionId);
    if (week !== null && mood !== null) {
      const { sum, count } = totalsByWeek.get(week) ?? { sum: 0, count: 0 };
      totalsByWeek.set(week, { sum: sum + mood, count: count + 1 });
    }
  }
  return new Map([...totalsByWeek].map(([week, { sum, count }]) => [week, sum / count]));
}
