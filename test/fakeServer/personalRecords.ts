import { randomUUID } from 'node:crypto';

import { getSurveyId, getTickId, PROFILE_ID } from '@stillpond/contract/rules/recordIds';

import { COURSES, TEST_NOW } from './fixtures';

// What a screen would pass to each record store's `save`.

const TEST_DAY = TEST_NOW.slice(0, 10);
const COURSE_RUN = { courseId: COURSES.stress.id, run: 1 };
const POST_ID = randomUUID();

export function createNoteInput(fields = {}) {
  return {
    id: randomUUID(),
    createdAt: TEST_NOW,
    date: TEST_DAY,
    text: 'Warm feet, for once',
    mood: null,
    sessionId: null,
    worksheet: null,
    ...fields,
  };
}

export function createSessionInput(fields = {}) {
  return {
    ...COURSE_RUN,
    id: randomUUID(),
    source: 'timer' as const,
    trackId: null,
    title: null,
    startedAt: TEST_NOW,
    date: TEST_DAY,
    listenedSec: 600,
    completed: true,
    week: 1,
    ...fields,
  };
}

export function createSurveyInput(fields = {}) {
  const survey = { ...COURSE_RUN, week: 1, daysPractised: 5, ease: 3, comment: '', ...fields };
  return {
    ...survey,
    id: getSurveyId(survey),
    obstacles: [],
    shared: false,
    submittedAt: TEST_NOW,
  };
}

export function createTickInput() {
  const tick = { date: TEST_DAY, postId: POST_ID, practiceIndex: 0 };
  return { ...tick, id: getTickId(tick) };
}

export function createProfileInput(fields = {}) {
  return {
    ...COURSE_RUN,
    id: PROFILE_ID,
    mode: 'weekly' as const,
    startDate: TEST_DAY,
    manualWeek: null,
    reminderTime: null,
    automatic: false,
    ...fields,
  };
}
