import { listUnbrokenWeeklyDays } from './reminderDays';

test('a weekly calendar entry runs from the next post until a break', () => {
  const postDays = ['2027-01-05', '2027-01-12', '2027-01-19', '2027-02-02', '2027-02-09'];

  expect(listUnbrokenWeeklyDays(postDays, '2027-01-05')).toEqual(['2027-01-12', '2027-01-19']);
});
