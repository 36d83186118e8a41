import { createTextSchema, type Day, daySchema } from '@stillpond/contract/fields';
import { LIMITS } from '@stillpond/contract/limits';
import type { Track } from '@stillpond/contract/records/content';
import type { PracticeSession } from '@stillpond/contract/records/personal';
import { countDaysBetween } from '@stillpond/contract/rules/days';
import { getDisplayMinutes, isSessionCompleted } from '@stillpond/contract/rules/listening';
import dayjs from 'dayjs';
import { z } from 'zod';

import { i18n } from '../../configs/i18n';
import type { RecordInput } from '../../types/records';
import type { CurrentCourse } from '../currentCourse';
import { getCourseAttribution } from './practiceSession';

export type SessionInput = RecordInput<PracticeSession>;

function getMinutesError(): string {
  return i18n.t('practice:editor.minutesError', { max: LIMITS.practiceMinutes });
}

export const sessionFormSchema = z.object({
  date: daySchema,
  minutes: z
    .string()
    .normalize('NFKC')
    .transform(Number)
    .pipe(z.int({ error: getMinutesError }).min(1).max(LIMITS.practiceMinutes)),
  title: z
    .string()
    .trim()
    .pipe(createTextSchema(LIMITS.titleLength))
    .transform((title) => title || null),
});
export type SessionFormValues = z.output<typeof sessionFormSchema>;

function changeDate(session: SessionInput, date: Day, current: CurrentCourse | null): SessionInput {
  const dayCount = countDaysBetween(session.date, date);
  const startedAt = dayjs(session.startedAt).add(dayCount, 'day').toISOString();
  // Only the current run has a schedule that gives the new day's week.
  const isScheduled =
    current?.schedule && current.course.id === session.courseId && current.run === session.run;
  const { week } = isScheduled ? getCourseAttribution(current, date) : session;
  return { ...session, date, startedAt, week };
}

function changeMinutes(session: SessionInput, minutes: number, track?: Track): SessionInput {
  const listenedSec = minutes * 60;
  const completed = track ? isSessionCompleted(listenedSec, track.durationSec) : session.completed;
  return { ...session, listenedSec, completed };
}

/** Values that were not changed leave the exact seconds, the week and the start time alone. */
export function applySessionForm(
  session: SessionInput,
  { date, minutes, title }: SessionFormValues,
  context: { current: CurrentCourse | null; tracks: readonly Track[] },
): SessionInput {
  const track = context.tracks.find(({ id }) => id === session.trackId);
  const dated = date === session.date ? session : changeDate(session, date, context.current);
  const isSameLength = String(minutes) === getSessionFormDefaults(session).minutes;
  return { ...(isSameLength ? dated : changeMinutes(dated, minutes, track)), title };
}

export function getSessionFormDefaults(session: SessionInput): z.input<typeof sessionFormSchema> {
  const { date, listenedSec, title } = session;
  const minutes = listenedSec > 0 ? String(getDisplayMinutes(listenedSec)) : '';
  return { date, minutes, title: title ?? '' };
}
