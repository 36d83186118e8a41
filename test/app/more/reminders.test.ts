import { profileStore } from '@stillpond/app/stores/recordStores';
import { PROFILE_ID } from '@stillpond/contract/rules/recordIds';
import { fireEvent, screen } from '@testing-library/react-native';

import { CODES, COURSES, createBlogPost, GROUP } from '../../fakeServer/fixtures';
import { openMoreScreen, pressControl } from '../rig/controls';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { createTestPhone, signInTestPhone } from '../rig/testPhone';

async function openSettings(phone = createTestPhone()) {
  const app = await renderApp({ phone, code: CODES.group });
  await openMoreScreen(app, 'Settings');
  return { ...app, reminders: phone.reminders };
}

function chooseTime(label: string, time: string) {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), time));
}

describe('with notifications', () => {
  test('permission is requested only when a reminder is turned on', async () => {
    const { reminders } = await openSettings();
    expect(reminders.permissionRequestCount).toBe(0);

    await pressControl('switch', 'Daily reminder');
    await pressControl('switch', 'Daily reminder');

    expect(reminders.permissionRequestCount).toBe(1);
  });

  test('a refusal leaves the reminder off and shows the settings hint', async () => {
    const { reminders } = await openSettings();
    reminders.permission = 'denied';

    await pressControl('switch', 'Daily reminder');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/allow them in your phone’s settings/);
    expect(reminders.scheduled.size).toBe(0);
  });

  test('a launch schedules the stored reminder at its chosen time', async () => {
    const { reminders, restart } = await openSettings();
    await pressControl('switch', 'Daily reminder');
    await chooseTime('Daily reminder time', '21:15');
    reminders.scheduled.clear();

    await restart();

    expect([...reminders.scheduled.values()]).toEqual([
      {
        id: 'dailyPractice',
        time: '21:15',
        title: 'A moment for you',
        body: 'Whenever you are ready.',
      },
    ]);
  });

  test("a member's daily time is saved to their profile", async () => {
    const { phone } = await openSettings();
    await actAndSettle(() => signInTestPhone(phone));

    await pressControl('switch', 'Daily reminder');

    expect(await profileStore.read(PROFILE_ID)).toMatchObject({ reminderTime: '07:00' });
  });

  test('a reminder that cannot be scheduled returns to off', async () => {
    const phone = createTestPhone();
    phone.createReminder = (definition) => ({
      ...phone.reminders.createReminder(definition),
      schedule: () => Promise.reject(new Error('Scheduler unavailable')),
    });
    await openSettings(phone);

    await pressControl('switch', 'Daily reminder');

    expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
  });

  test('each breathing space is turned on and off by itself', async () => {
    const { reminders } = await openSettings();
    await pressControl('button', /Breathing spaces/);

    for (const name of ['Morning pause', 'Afternoon pause', 'Evening pause', 'Afternoon pause']) {
      await pressControl('switch', name);
    }

    expect([...reminders.scheduled.keys()]).toEqual(['breathingSpace1', 'breathingSpace3']);
  });

  test('the weekly alert rings only when a week with a post begins', async () => {
    const { reminders } = await openSettings();

    await pressControl('switch', 'Weekly post');

    expect(reminders.scheduled.get('weeklyPost')?.days).toEqual(['2027-01-05', '2027-01-19']);
  });

  test('the weekly alert rings for a scheduled post that is visible by then', async () => {
    const { reminders, server, setAppState } = await openSettings();
    await pressControl('switch', 'Weekly post');
    const scheduledPosts = [
      { week: 4, publishedAt: '2027-01-26T09:00:00Z' },
      { week: 5, publishedAt: '2027-02-02T09:01:00Z' },
    ];

    server.content.courses = [{ ...COURSES.stress, scheduledPosts }];
    await setAppState('active');

    expect(reminders.scheduled.get('weeklyPost')?.days?.slice(2)).toEqual(['2027-01-26']);
  });

  test("the weekly alert follows a break in the group's dates", async () => {
    const { reminders, server, setOnline } = await openSettings();
    await pressControl('switch', 'Weekly post');

    await setOnline(false);
    server.content.groups = [{ ...GROUP, breaks: ['2027-01-19'] }];
    await setOnline(true);

    expect(reminders.scheduled.get('weeklyPost')?.days).toEqual(['2027-01-05', '2027-01-26']);
  });

  test('reminders stop when the code is revoked', async () => {
    const { reminders, server, restart } = await openSettings();
    await pressControl('switch', 'Daily reminder');

    server.revokeCode(CODES.group);
    await restart();

    expect(reminders.scheduled.size).toBe(0);
  });
});

describe('without notifications', () => {
  const createReleasePhone = () => ({ ...createTestPhone(), createReminder: undefined });

  test('the daily reminder is a repeating calendar entry and not a switch', async () => {
    const { phone } = await openSettings(createReleasePhone());
    expect(screen.queryByRole('switch', { name: 'Daily reminder' })).toBeNull();

    await pressControl('button', /Daily reminder/);
    await chooseTime('Daily reminder time', '08:15');
    await pressControl('button', 'Add to device calendar');

    expect(phone.calendar.entries).toMatchObject([
      {
        title: 'A moment for you',
        startsAt: '2027-01-21T08:15:00.000Z',
        repeat: { frequency: 'daily' },
      },
    ]);
  });

  test('the weekly entry repeats for the coming weeks that have a post', async () => {
    const phone = createReleasePhone();
    phone.server.content.blog.push(createBlogPost({ week: 4 }), createBlogPost({ week: 5 }));
    await openSettings(phone);

    await pressControl('button', /Weekly post/);
    await pressControl('button', 'Add to device calendar');

    expect(phone.calendar.entries).toMatchObject([
      { startsAt: '2027-01-26T09:00:00.000Z', repeat: { frequency: 'weekly', count: 2 } },
    ]);
  });
});
