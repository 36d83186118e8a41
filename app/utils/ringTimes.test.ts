import { getNextDailyRingTime } from './ringTimes';

test('a reminder at 07:00 in London rings at 07:00 local time on 2027-03-28', () => {
  const ringTime = getNextDailyRingTime(new Date('2027-03-27T07:00:00Z'), '07:00');

  expect(ringTime).toEqual(new Date('2027-03-28T07:00:00+01:00'));
});

test('a time that is still ahead rings today', () => {
  const ringTime = getNextDailyRingTime(new Date('2027-01-20T10:00:00Z'), '18:30');

  expect(ringTime).toEqual(new Date('2027-01-20T18:30:00Z'));
});
