import { type NotificationRequestInput, requestPermissionsAsync } from 'expo-notifications';

import { createLocalReminder } from './reminders';

const mockRequests = new Map<string | undefined, NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockRequests.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => mockRequests.delete(identifier),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    mockRequests.set(request.identifier, request),
}));

const createDailyReminder = () =>
  createLocalReminder({ id: 'dailyPractice', title: 'Title', body: 'Body' });
const createWeeklyReminder = () =>
  createLocalReminder({ id: 'weeklyPost', title: 'Title', body: 'Body' });
const listTriggers = () => [...mockRequests.values()].map(({ trigger }) => trigger);

beforeEach(() => {
  mockRequests.clear();
  jest.useFakeTimers({ now: new Date('2027-03-20T12:00:00Z') });
});

afterEach(() => void jest.useRealTimers());

test('six launches leave one notification, which follows the wall clock', async () => {
  for (let launchCount = 0; launchCount < 6; launchCount += 1) {
    await createDailyReminder().schedule('07:00');
  }

  expect(listTriggers()).toEqual([{ type: 'daily', hour: 7, minute: 0, channelId: 'reminders' }]);
});

test('dated notifications keep their local time across a change of the clocks', async () => {
  await createWeeklyReminder().schedule('07:00', ['2027-03-21', '2027-03-28']);

  expect(listTriggers()).toMatchObject([
    { date: new Date('2027-03-21T07:00:00+00:00') },
    { date: new Date('2027-03-28T07:00:00+01:00') },
  ]);
});

test('a time that has passed is not scheduled', async () => {
  await createWeeklyReminder().schedule('07:00', ['2027-03-13', '2027-03-20']);

  expect(listTriggers()).toEqual([]);
});

test('cancelling one reminder leaves the others', async () => {
  await createDailyReminder().schedule('07:00');
  await createWeeklyReminder().schedule('09:00', ['2027-03-21', '2027-03-28']);

  await createWeeklyReminder().cancel();

  expect(listTriggers()).toMatchObject([{ type: 'daily' }]);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('a permission response with granted=%s returns "%s"', async (granted, expected) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await createDailyReminder().requestPermission()).toBe(expected);
});
