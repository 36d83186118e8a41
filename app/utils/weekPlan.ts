import type { Day } from '@stillpond/contract/fields';
import type { BlogPost, Track } from '@stillpond/contract/records/content';
import type { Assignment, Practice } from '@stillpond/contract/records/course';
import type { PracticeSession } from '@stillpond/contract/records/personal';
import { getTrackWeek, listAssignmentsForDay } from '@stillpond/contract/rules/coursePlan';
import { DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { getDisplayMinutes } from '@stillpond/contract/rules/listening';

import { i18n } from '../configs/i18n';
import type { CurrentCourse } from './currentCourse';
import {
  findPlayable,
  getPlayableDurationSec,
  getPlayableTitle,
  isSamePractice,
} from './practice/playable';

const FALLBACK_PRACTICE: Practice = { kind: 'unguided', minutes: 10 };

interface PracticeOption {
  practice: Practice;
  title: string;
  lengthText: string;
}

export interface PlannedPractice extends PracticeOption {
  days: Assignment['days'];
  shorter: PracticeOption | null;
}

/** Returns null for a track that is not published. */
function describePractice(practice: Practice, tracks: readonly Track[]): PracticeOption | null {
  const playable = findPlayable(practice, tracks);
  if (!playable) {
    return null;
  }
  const minutes = getDisplayMinutes(getPlayableDurationSec(playable));
  return {
    practice,
    title: getPlayableTitle(playable),
    lengthText: i18n.t('duration.minutes', { minutes }),
  };
}

/** Where an assignment's own track is missing, its shorter choice takes its place. */
export function listPlannedPractices(
  assignments: readonly Assignment[],
  tracks: readonly Track[],
): PlannedPractice[] {
  return assignments.flatMap(({ days, practice, shorter }) => {
    const practices = isSamePractice(practice, shorter) ? [practice] : [practice, shorter];
    const [mainOption, shorterOption = null] = practices.flatMap(
      (each) => describePractice(each, tracks) ?? [],
    );
    return mainOption ? [{ ...mainOption, days, shorter: shorterOption }] : [];
  });
}

/** This week's first meditation, or else the course's, or else a sitting without a recording. */
function getFallbackPractice(
  { course, position }: CurrentCourse,
  tracks: readonly Track[],
): Practice {
  const meditations = tracks.filter(
    ({ kind, courseIds }) => kind === 'meditation' && courseIds.includes(course.id),
  );
  const track =
    meditations.find((each) => getTrackWeek(course, each) === position.week) ?? meditations[0];
  return track ? { kind: 'track', trackId: track.id } : FALLBACK_PRACTICE;
}

/** Never empty, so that a day which the teacher has not planned is still one tap from practice. */
export function listTodaysPractices(
  current: CurrentCourse,
  tracks: readonly Track[],
): PlannedPractice[] {
  const { course, position } = current;
  const courseWeek = course.plan[position.week - 1];
  const assignments = courseWeek ? listAssignmentsForDay(courseWeek, position.dayOfWeek) : [];
  const plannedPractices = listPlannedPractices(assignments, tracks);
  if (plannedPractices.length > 0) {
    return plannedPractices;
  }
  const practice = getFallbackPractice(current, tracks);
  return listPlannedPractices([{ days: 'daily', practice, shorter: practice }], tracks);
}

function isSessionOf(practice: Practice, session: PracticeSession): boolean {
  return practice.kind === 'track'
    ? session.trackId === practice.trackId
    : session.trackId === null && getDisplayMinutes(session.listenedSec) >= practice.minutes;
}

/** The shorter choice counts as much as the full one. */
export function isPractisedOn(
  day: Day,
  { practice, shorter }: PlannedPractice,
  sessions: readonly PracticeSession[],
): boolean {
  return sessions
    .filter(({ date, completed }) => completed && date === day)
    .some(
      (session) =>
        isSessionOf(practice, session) || (shorter && isSessionOf(shorter.practice, session)),
    );
}

/**
 * A week invites its review from its last day until the first day of the next has passed. At
 * one's own pace the previous week may have been skipped, so only the current one is offered.
 */
export function getWeekToReview({ mode, position }: CurrentCourse): number | null {
  const { phase, week, dayOfWeek } = position;
  if (phase === 'before') {
    return null;
  }
  if (phase !== 'during' || dayOfWeek === DAYS_PER_WEEK) {
    return week;
  }
  return mode === 'weekly' && dayOfWeek === 1 && week > 1 ? week - 1 : null;
}

/** The course's posts up to the current week, newest first. */
export function listPostsSoFar(
  { course, position }: CurrentCourse,
  posts: readonly BlogPost[],
): BlogPost[] {
  return posts
    .filter(({ courseId, week }) => courseId === course.id && week <= position.week)
    .sort((a, b) => b.week - a.week || b.publishedAt.localeCompare(a.publishedAt));
}
