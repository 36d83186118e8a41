import type { Day } from '@stillpond/contract/fields';
import { LIMITS } from '@stillpond/contract/limits';
import type { PracticeSession } from '@stillpond/contract/records/personal';
import { getCoursePosition } from '@stillpond/contract/rules/courseWeek';
import { isSessionCompleted } from '@stillpond/contract/rules/listening';

import { i18n } from '../../configs/i18n';
import type { ActivePractice } from '../../types/playback';
import type { RecordInput } from '../../types/records';
import type { CurrentCourse } from '../currentCourse';
import { getPlayableDurationSec } from './playable';

const MIN_LOGGED_SEC = 60;

/** The course, run and week that practice on `day` counts towards. */
export function getCourseAttribution(
  current: CurrentCourse | null,
  day: Day,
): Pick<PracticeSession, 'courseId' | 'run' | 'week'> {
  if (!current) {
    return { courseId: null, run: 1, week: null };
  }
  const { course, run, schedule, position } = current;
  const { phase, week } = schedule ? getCoursePosition(schedule, day) : position;
  return { courseId: course.id, run, week: phase === 'before' || phase === 'after' ? null : week };
}

/** Returns null for a practice that is not completed and too short to keep. */
export function buildSession(
  { playable, session }: ActivePractice,
  exactListenedSec: number,
): RecordInput<PracticeSession> | null {
  const listenedSec = Math.min(Math.round(exactListenedSec), LIMITS.practiceMinutes * 60);
  const completed = isSessionCompleted(listenedSec, getPlayableDurationSec(playable));
  if (!completed && listenedSec < MIN_LOGGED_SEC) {
    return null;
  }

  const track = playable.kind === 'track' ? playable.track : null;
  return {
    ...session,
    source: playable.kind,
    trackId: track?.id ?? null,
    title: track?.title ?? null,
    listenedSec,
    completed,
  };
}

export function getSessionTitle({ title, source }: RecordInput<PracticeSession>): string {
  return title ?? i18n.t(`practice:sources.${source}`);
}
