import { getCalendars, getLocales } from 'expo-localization';

import { formatDate, formatRelativeDay, formatTime, formatTimeOfDay } from './dateFormat';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setPhoneLocale(languageTag: string, uses24hourClock: boolean | null = null) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }] as never);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }] as never);
}

beforeEach(() => setPhoneLocale('en-GB'));

test.each([
  ['en-GB', '19 Jan 2027'],
  ['en-US', 'Jan 19, 2027'],
  ['de-DE', '19. Jan. 2027'],
])('a date follows the locale %s', (languageTag, expected) => {
  setPhoneLocale(languageTag);

  expect(formatDate('2027-01-19', 'withYear')).toBe(expected);
});

test("an instant's day and time follow the phone's time zone", () => {
  const instant = '2027-06-30T23:30:00Z';

  expect([formatDate(instant, 'month'), formatTime(instant)]).toEqual(['July 2027', '00:30']);
});

test("the phone's 24-hour setting overrides the locale's clock", () => {
  setPhoneLocale('en-US', true);

  expect(formatTimeOfDay('18:30')).toBe('18:30');
});

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2027-01-02', 'Tomorrow'],
  ['2026-12-30', '30 Dec 2026'],
])('on 1 January 2027, %s is "%s"', (day, expected) => {
  expect(formatRelativeDay(day, '2027-01-01')).toBe(expected);
});
