import type { Route } from '@playwright/test';
import { LIMITS } from '@stillpond/contract/limits';

import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { joinWithCode, openTab } from '../rig/phone';
import { WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

const LONG_TITLE = 'Befriending uncomfortable sensations with wholehearted curiosity, '
  .repeat(4)
  .slice(0, LIMITS.titleLength);

test('content that is loading, has failed, or needs a connection', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ code: null, time: WEEK_3_TIME });
  const tracksUrl = '**/content/tracks';
  const heldRequests: Route[] = [];
  await phone.route(tracksUrl, (route) => void heldRequests.push(route));
  await joinWithCode(phone, await backend.createCode());
  await checkScreen(phone, 'home-loading', 'Today’s practice');

  await phone.route(tracksUrl, (route) => route.abort());
  await Promise.all(heldRequests.map((route) => route.abort()));
  await checkScreen(phone, 'home-failed', 'That did not load');

  await phone.context().setOffline(true);
  await openTab(phone, 'Practice');
  await checkScreen(phone, 'practice-never-loaded', 'You are offline');
});

test('a course with no content, and then with the longest titles', async ({
  emptyBackend: server,
  openPhone,
}) => {
  const { factory } = server;
  const { id: courseId } = await factory.createCourse({ name: LONG_TITLE, weeks: 6 });
  const { code } = await factory.createCode({ courseIds: [courseId] });
  const phone = await openPhone({ server, code, time: WEEK_3_TIME });
  await checkScreen(phone, 'home-empty', 'Unguided practice');

  await pressButton(phone, 'Week 1 of 6, this week');
  await checkScreen(phone, 'week-empty', 'Nothing here yet');

  await pressButton(phone, 'Back');
  await openTab(phone, 'Learn');
  await checkScreen(phone, 'readings-empty', 'No readings yet');

  const fields = { title: LONG_TITLE, week: 1 };
  await factory.createTrack({ ...fields, courseIds: [courseId] });
  await factory.createReading({ ...fields, courseIds: [courseId] });
  await factory.createBlogPost({ ...fields, courseId, practices: [LONG_TITLE] });
  await factory.createEvent({ title: LONG_TITLE });
  await pressButton(phone, 'Refresh');
  await checkScreen(phone, 'long-readings', 'min read');

  await openTab(phone, 'Home');
  await checkScreen(phone, 'long-home', 'Next event');

  await openTab(phone, 'Practice');
  await checkScreen(phone, 'long-practice', 'Download week');
});
