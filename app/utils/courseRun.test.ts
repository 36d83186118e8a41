import { getRunForChoice } from './courseRun';

const weekly = {
  courseId: 'stress',
  mode: 'weekly',
  startDate: '2027-06-01',
  manualWeek: null,
} as const;
const ownPace = { ...weekly, mode: 'ownPace', manualWeek: 1 } as const;
const context = {
  profile: { courseId: 'stress', run: 2 },
  history: [
    { courseId: 'stress', run: 1, week: 8, date: '2026-03-01' },
    { courseId: 'stress', run: 2, week: 3, date: '2027-01-20' },
  ],
  isRetake: false,
};
const otherProfile = { courseId: 'selfCare', run: 5 };

test('starts a course with no history at run 1', () => {
  expect(getRunForChoice({ ...weekly, courseId: 'selfCare' }, context)).toBe(1);
});

test('keeps the run when the start date is corrected', () => {
  expect(getRunForChoice({ ...weekly, startDate: '2027-01-06' }, context)).toBe(2);
});

test("keeps the run when week 1 is revisited at one's own pace", () => {
  expect(getRunForChoice(ownPace, context)).toBe(2);
});

test('resumes the latest run after a spell on another course', () => {
  expect(
    getRunForChoice({ ...ownPace, manualWeek: 3 }, { ...context, profile: otherProfile }),
  ).toBe(2);
});

test('starts the next run for a re-take', () => {
  expect(getRunForChoice(ownPace, { ...context, isRetake: true })).toBe(3);
});

test("starts the next run for a start date after the run's last practice", () => {
  expect(getRunForChoice(weekly, context)).toBe(3);
});
