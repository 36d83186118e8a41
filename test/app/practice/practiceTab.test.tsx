import { getCurrentCourse } from '@stillpond/app/stores/currentCourse';
import { screen, within } from '@testing-library/react-native';

import { createFakeServer } from '../../fakeServer/createFakeServer';
import { CODES, COURSES, createTrack, TRACKS } from '../../fakeServer/fixtures';
import { listTexts, pressControl } from '../rig/controls';
import { renderPracticeTab } from './helpers';

const SECTION_TITLES = ['This week', 'Later', 'Earlier weeks', 'Week by week', 'For any time'];
const TRACK_TITLES = Object.values(TRACKS).map(({ title }) => title);

function listShownTexts(texts: string[]) {
  return listTexts(new RegExp(`^(${texts.join('|')})$`));
}

const getRow = (title: string) => within(screen.getByRole('button', { name: title }));

test("lists this week's meditations in the plan's order, then later ones", async () => {
  await renderPracticeTab();

  expect(listShownTexts([...SECTION_TITLES, ...TRACK_TITLES])).toEqual([
    'This week',
    'Body scan',
    'Resting with the breath',
    'Later',
    'Breathing space',
    'Lying-down movement',
    'Breath and body',
  ]);
});

test('a track that is assigned again belongs to the current week', async () => {
  await renderPracticeTab({ code: CODES.group });

  expect(getRow('Body scan').getByText('Week 3')).toBeVisible();
});

test('a later track is marked "Coming up", and plays', async () => {
  const { phone } = await renderPracticeTab();
  await pressControl('button', 'Coming up · Week 4');

  expect(phone.audioOutput.source?.title).toBe('Breath and body');
});

test.each([
  ['≤10 min', ['Breathing space', 'Resting with the breath']],
  ['11–25 min', ['Breath and body']],
  ['>25 min', ['Body scan', 'Lying-down movement']],
])('the length filter %s leaves %j', async (filter, expectedTitles) => {
  await renderPracticeTab();
  await pressControl('radio', filter);

  expect(listShownTexts(TRACK_TITLES).sort()).toEqual(expectedTitles);
});

test("the course filter shows that course's weeks, and leaves the person's course", async () => {
  const server = createFakeServer();
  server.codes.find(({ code }) => code === CODES.group)!.courseIds.push(COURSES.selfCare.id);
  await renderPracticeTab({ server, code: CODES.group });
  await pressControl('button', 'Course, Stress reduction');
  await pressControl('radio', 'Self-care');

  expect(listShownTexts(TRACK_TITLES).sort()).toEqual([
    'Breathing space',
    'Resting with the breath',
  ]);
  expect(getRow('Breathing space').getByText('Week 1')).toBeVisible();
  expect(getCurrentCourse()?.course.id).toBe(COURSES.stress.id);
});

test('lists talks by topic, with those that have none last', async () => {
  const server = createFakeServer();
  server.content.tracks.push(createTrack({ kind: 'talk', title: 'Welcome', durationSec: 60 }));
  await renderPracticeTab({ server });
  await pressControl('tab', 'Talks');

  expect(listShownTexts(['Stress', 'More talks', 'Welcome', ...TRACK_TITLES])).toEqual([
    'Stress',
    'What stress is for',
    'More talks',
    'Welcome',
  ]);
});

test('builds only the visible rows of 2,000 tracks', async () => {
  const server = createFakeServer();
  server.content.tracks = Array.from({ length: 2000 }, () => createTrack());
  await renderPracticeTab({ server });

  expect(screen.getAllByText('A meditation').length).toBeLessThan(50);
});

test('the timer keeps its length across a restart', async () => {
  const app = await renderPracticeTab();
  await pressControl('tab', 'Timer');
  await pressControl('radio', '20 min');
  await app.restart();
  await pressControl('tab', 'Practice');
  await pressControl('tab', 'Timer');
  await pressControl('button', 'Begin');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ max: 1200 });
});
