import { addDays } from '@stillpond/contract/rules/days';

import { COURSES, GROUP, TEST_NOW } from './fixtures';
import { createNoteInput, createSessionInput, createSurveyInput } from './personalRecords';

const SYNC_FIELDS = { updatedAt: TEST_NOW, deleted: false, revision: 'a:1' };
/** Index 0 is the group's first day. */
const MINUTES_BY_DAY = [30, 30, 0, 25, 20, 30, 0, 40, 40, 0, 30, 40, 0, 30, 25, 30];

function addSyncFields(input: object, conflicts: object[] = []) {
  return { ...input, ...SYNC_FIELDS, versionVector: { a: 1, b: 1 }, conflicts };
}

function createSessions(courseId: string) {
  return MINUTES_BY_DAY.map((minutes, dayIndex) => {
    const date = addDays(GROUP.startDate, dayIndex);
    return createSessionInput({
      courseId,
      date,
      startedAt: `${date}T07:30:00.000Z`,
      week: Math.floor(dayIndex / 7) + 1,
      title: dayIndex % 2 === 1 ? 'Body scan' : 'Breath and body',
      listenedSec: minutes * 60,
    });
  }).filter(({ listenedSec }) => listenedSec > 0);
}

function createNotes(sessionId: string) {
  const worksheet = {
    kind: 'record',
    title: 'Pleasant moments',
    entries: [
      { prompt: 'What happened?', answer: 'Sun on the café window' },
      { prompt: 'What did you feel?', answer: 'Jaw loosened. Noticed I wanted it to last.' },
    ],
  };
  const text =
    'Warm feet, for once\nStayed awake all the way to the shoulders. The rain was loud and I didn’t mind.';
  const restlessNote = createNoteInput({
    date: '2027-01-14',
    mood: 1,
    text: 'Restless\nPlanning the whole time. Came back maybe twenty times.',
  });
  const conflict = {
    ...restlessNote,
    ...SYNC_FIELDS,
    revision: 'b:1',
    text: 'Restless, but I stayed',
  };
  return [
    addSyncFields(createNoteInput({ mood: 5, sessionId, text })),
    addSyncFields(createNoteInput({ date: '2027-01-19', mood: 4, text: '', worksheet })),
    addSyncFields(restlessNote, [conflict]),
    addSyncFields(createNoteInput({ date: '2027-01-06', mood: 3, text: '' })),
  ];
}

/** A version 1 export from week 3 of the group's course, written without the app's exporter. */
export function createSampleJournal(courseId = COURSES.stress.id) {
  const sessions = createSessions(courseId);
  const review = createSurveyInput({ courseId, comment: 'Mornings work better than evenings.' });
  return {
    format: 'stillpond-journal',
    version: 1,
    exportedAt: TEST_NOW,
    profile: [],
    sessions: sessions.map((session) => addSyncFields(session)),
    ticks: [],
    favourites: [],
    surveys: [addSyncFields({ ...review, obstacles: ['time', 'sleepiness'] })],
    notes: createNotes(sessions.at(-1)!.id),
  };
}
