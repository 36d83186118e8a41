import { deriveCurrentCourse } from '@stillpond/app/utils/currentCourse';
import { getWeeklyMoods, listCalendarWeek } from '@stillpond/app/utils/journal/moods';
import { findWeekToReview, getRunProgress } from '@stillpond/app/utils/journal/progress';
import { practiceSessionSchema, profileSchema } from '@stillpond/contract/records/personal';
import { SYNCED_SCHEMAS } from '@stillpond/contract/records/synced';
import { addDays } from '@stillpond/contract/rules/days';

import { COURSES, TEST_NOW } from '../../fakeServer/fixtures';
import {
  createProfileInput,
  createSessionInput,
  createSurveyInput,
} from '../../fakeServer/personalRecords';

const FIRST_RUN = { courseId: COURSES.stress.id, run: 1 };
const SYNC_FIELDS = { updatedAt: TEST_NOW, revision: 'a:1', versionVector: {}, conflicts: [] };
const courses = [COURSES.stress];

function createSession(fields: object) {
  return practiceSessionSchema.parse({ ...createSessionInput(fields), ...SYNC_FIELDS });
}

function createReview(fields: object) {
  return SYNCED_SCHEMAS.surveys.parse({ ...createSurveyInput(fields), ...SYNC_FIELDS });
}

function createCurrentCourse(today: string, fields = {}) {
  const input = createProfileInput({ startDate: '2027-01-05', ...fields });
  const profile = profileSchema.parse({ ...input, ...SYNC_FIELDS });
  return deriveCurrentCourse({ profile, courses, groups: [], today });
}

function getProgress(sources: Partial<Parameters<typeof getRunProgress>[1]>) {
  return getRunProgress(FIRST_RUN, {
    sessions: [],
    reviews: [],
    courses,
    current: null,
    ...sources,
  });
}

describe('getRunProgress', () => {
  test("rounds a week's minutes after summing its seconds", () => {
    const sessions = [80, 80, 80].map((listenedSec) => createSession({ listenedSec }));

    expect(getProgress({ sessions }).weeks[0]?.minutes).toBe(4);
  });

  test('caps the logged days of a long week at 7', () => {
    const sessions = Array.from({ length: 10 }, (_, index) =>
      createSession({ date: addDays('2027-01-05', index) }),
    );

    expect(getProgress({ sessions }).weeks[0]?.loggedDayCount).toBe(7);
  });

  test('counts a day that is both logged and reviewed once', () => {
    const sources = {
      sessions: [createSession({})],
      reviews: [createReview({ daysPractised: 5 })],
    };

    expect(getProgress(sources).dayCount).toBe(5);
  });

  test("includes practice from outside the course's weeks in the total", () => {
    const sessions = [createSession({ week: null }), createSession({ week: 1 })];

    expect(getProgress({ sessions })).toMatchObject({ totalSec: 1200, outsideWeeksSec: 600 });
  });

  test('keeps every week of a course that the code no longer unlocks', () => {
    const progress = getProgress({ courses: [], sessions: [createSession({ week: 8 })] });

    expect(progress.weeks[7]?.minutes).toBe(10);
  });
});

test.each([
  ['2027-01-01', undefined],
  ['2027-01-10', undefined],
  ['2027-01-11', 1],
  ['2027-01-20', 1],
  ['2027-01-26', 3],
  ['2027-04-01', 8],
])('with week 2 reviewed, the week to review on %s is %s', (today, expectedWeek) => {
  const { weeks } = getProgress({
    current: createCurrentCourse(today),
    reviews: [createReview({ week: 2 })],
  });

  expect(findWeekToReview(weeks)?.runWeek.week).toBe(expectedWeek);
});

test("at one's own pace, a skipped week is not the week to review", () => {
  const { weeks } = getProgress({
    current: createCurrentCourse('2027-01-20', { mode: 'ownPace', manualWeek: 5, startDate: null }),
    sessions: [createSession({ week: 1 })],
  });

  expect(findWeekToReview(weeks)?.runWeek.week).toBe(1);
});

describe('getWeeklyMoods', () => {
  const today = '2027-03-01';

  test("places an earlier run's notes by the practice of the preceding seven days", () => {
    const sessions = [createSession({ date: '2027-01-12', week: 2 })];
    const notes = [
      { date: '2027-01-18', mood: 4, sessionId: null },
      { date: '2027-01-19', mood: 1, sessionId: null },
    ];

    expect(getWeeklyMoods(FIRST_RUN, { notes, sessions, current: null, today })).toEqual(
      new Map([[2, 4]]),
    );
  });

  test("gives the note of a practice that practice's week, after another week is chosen", () => {
    const current = createCurrentCourse(today, {
      mode: 'ownPace',
      manualWeek: 5,
      startDate: today,
    });
    const session = createSession({ date: today, week: 1 });
    const notes = [{ date: today, mood: 2, sessionId: session.id }];

    expect(getWeeklyMoods(FIRST_RUN, { notes, sessions: [session], current, today })).toEqual(
      new Map([[1, 2]]),
    );
  });

  test("places today's note in the chosen week at one's own pace", () => {
    const current = createCurrentCourse(today, { mode: 'ownPace', manualWeek: 5 });
    const notes = [{ date: today, mood: 2, sessionId: null }];

    expect(getWeeklyMoods(FIRST_RUN, { notes, sessions: [], current, today })).toEqual(
      new Map([[5, 2]]),
    );
  });
});

test.each([
  [0, '2027-03-28'],
  [1, '2027-03-22'],
])(
  'with first weekday %i, the week of Sunday 2027-03-28 starts on %s',
  (firstWeekday, expectedDay) => {
    expect(listCalendarWeek('2027-03-28', firstWeekday)[0]).toBe(expectedDay);
  },
);
