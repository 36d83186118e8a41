import { getLocalDay } from '@stillpond/contract/rules/days';
import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';

import { validateCode } from '../services/accessService';
import { type CourseChoice, getDefaultChoice } from '../utils/courseChoice';
import { getRunForChoice, type HistoryEntry } from '../utils/courseRun';
import type { CurrentCourse } from '../utils/currentCourse';
import { getToday } from './clockStore';
import { saveList, useContentStore } from './contentStore';
import { getCurrentCourse } from './currentCourse';
import { practiceSessionStore, profileStore, surveyStore } from './recordStores';
import { UNKNOWN_VERSION } from './refreshStore';
import { getToken, grantAccess, selectIsSignedIn, useSessionStore } from './sessionStore';

async function loadCourseHistory(): Promise<HistoryEntry[]> {
  await Promise.all([practiceSessionStore.load(), surveyStore.load()]);
  const reviews = surveyStore.getState().listRecords();
  return [
    ...practiceSessionStore.getState().listRecords(),
    ...reviews.map((review) => ({ ...review, date: getLocalDay(review.submittedAt) })),
  ];
}

export async function chooseCourse(choice: CourseChoice, { isRetake = false } = {}): Promise<void> {
  const profile = await profileStore.read(PROFILE_ID);
  const history = await loadCourseHistory();
  await profileStore.save({
    ...choice,
    id: PROFILE_ID,
    run: getRunForChoice(choice, { profile, history, isRetake }),
    reminderTime: profile?.reminderTime ?? null,
    // The first choice is compulsory, so it must not replace an account's profile at sign-in.
    automatic: profile === undefined,
  });
}

/** Starts a person who has no profile on their code's default course. */
export async function ensureProfile(): Promise<void> {
  const { status, getRecord } = profileStore.getState();
  const content = useContentStore.getState();
  // Courses can arrive before the group that sets their start date.
  const choice = content.versions.groups && getDefaultChoice(content, getToday());
  if (choice && status === 'ready' && !getRecord(PROFILE_ID)) {
    await profileStore.save({
      ...choice,
      id: PROFILE_ID,
      run: 1,
      reminderTime: null,
      automatic: true,
    });
  }
}

/** Follows a new group, or moves off a course that the new code does not unlock. */
async function adaptProfileToCode(previous: CurrentCourse | null): Promise<void> {
  const content = useContentStore.getState();
  const [group] = content.groups;
  const defaultChoice = getDefaultChoice(content, getToday());
  const isNewGroup = group !== undefined && group.id !== previous?.group?.id;

  if (defaultChoice && (isNewGroup || !getCurrentCourse())) {
    const isRetake =
      previous?.course.id === defaultChoice.courseId &&
      (previous.group !== null || previous.position.phase === 'after');
    await chooseCourse(defaultChoice, { isRetake });
  } else if (!group && previous?.followsGroup && previous.schedule) {
    // The start date was the group's, and must outlast it.
    const { startDate } = previous.schedule;
    await chooseCourse({
      courseId: previous.course.id,
      mode: 'weekly',
      startDate,
      manualWeek: null,
    });
  }
}

/** Rejects with `code_not_recognised` when the server refuses `code`, and then changes nothing. */
export async function joinWithCode(code: string): Promise<void> {
  const session = useSessionStore.getState();
  const memberToken = selectIsSignedIn(session) ? await getToken() : null;
  const grant = await validateCode({ code, installId: session.installId }, memberToken);

  const previousCourse = getCurrentCourse();
  const hasProfile = (await profileStore.read(PROFILE_ID)) !== undefined;
  await Promise.all([
    saveList('groups', UNKNOWN_VERSION, grant.group ? [grant.group] : []),
    saveList('courses', UNKNOWN_VERSION, grant.courses),
  ]);
  await (hasProfile ? adaptProfileToCode(previousCourse) : ensureProfile());
  await grantAccess(code, grant.token);
}
