import { screen } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { createEvent } from '../../fakeServer/fixtures';
import { listTexts, openMoreScreen, pressControl } from '../rig/controls';
import { renderApp } from '../rig/renderApp';

async function openEvents(...events: object[]) {
  const server = createFakeServer();
  server.content.events = events.map(createEvent);
  const app = await renderApp({ server });
  await openMoreScreen(app, 'Events');
  return app;
}

test("events are listed under their month in the phone's time zone", async () => {
  await openEvents(
    { title: 'Midnight sit', startsAt: '2027-06-30T23:30:00Z', endsAt: '2027-07-01T00:30:00Z' },
    { title: 'Evening sit' },
  );

  expect(listTexts(/ (2027|sit)$/)).toEqual([
    'January 2027',
    'Evening sit',
    'July 2027',
    'Midnight sit',
  ]);
  expect(screen.getByText('00:30 – 01:30')).toBeOnTheScreen();
});

test('an event moves to Past only once it has ended', async () => {
  await openEvents(
    { title: 'Early sit', startsAt: '2027-01-20T08:00:00Z', endsAt: '2027-01-20T09:00:00Z' },
    { title: 'Long sit', startsAt: '2027-01-20T09:00:00Z', endsAt: '2027-01-20T11:00:00Z' },
  );
  expect(listTexts(/ sit$/)).toEqual(['Long sit']);

  await pressControl('tab', 'Past');

  expect(listTexts(/ sit$/)).toEqual(['Early sit']);
});

test("an event's details go to the device calendar", async () => {
  const details = {
    title: 'Practice day',
    startsAt: '2027-02-06T10:00:00.000Z',
    endsAt: '2027-02-06T16:00:00.000Z',
    location: 'The hall',
    url: 'https://example.org/join',
  };
  const { phone } = await openEvents({ ...details, description: 'Bring lunch.' });

  await pressControl('button', /Practice day/);
  await pressControl('button', 'Add to device calendar');

  expect(phone.calendar.entries).toEqual([{ ...details, notes: 'Bring lunch.' }]);
  expect(screen.getByRole('alert')).toHaveTextContent('Added to your calendar');
});

test('a calendar that refuses gets a message that says what to do', async () => {
  const { phone } = await openEvents({ title: 'Practice day' });
  phone.calendar.addEntry = () => Promise.reject(new Error('Permission denied'));

  await pressControl('button', /Practice day/);
  await pressControl('button', 'Add to device calendar');

  expect(screen.getByRole('alert')).toHaveTextContent(/allow it in your phone’s settings/);
});
