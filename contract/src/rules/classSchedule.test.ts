import { expect, test } from 'vitest';

import { listClassSlots, mapDayToSchedule, normalizeBreaks } from './classSchedule';

const spring = { startDate: '2027-01-12', weeks: 6, breaks: ['2027-01-26'] };

test('a break takes a slot and no week number', () => {
  expect(listClassSlots(spring).map(({ week }) => week)).toEqual([1, 2, null, 3, 4, 5, 6]);
});

test('a break in the middle of a week moves to the class that it skips', () => {
  const breaks = ['2027-01-29', '2027-01-27'];
  expect(normalizeBreaks({ ...spring, breaks })).toEqual(['2027-01-26']);
});

test('breaks before the second class or after the last are dropped', () => {
  const breaks = ['2027-01-05', '2027-01-12', '2027-02-23'];
  expect(normalizeBreaks({ ...spring, breaks })).toEqual([]);
});

test('the Saturday after class 4 maps to the Saturday after class 4, whatever the breaks', () => {
  const summer = { startDate: '2027-04-20', weeks: 6, breaks: [] };
  expect(mapDayToSchedule('2027-02-13', spring, summer)).toBe('2027-05-15');
});
