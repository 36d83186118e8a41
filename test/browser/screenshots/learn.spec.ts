import { createTourCode, TOUR_TIME, tourLearn, tourMore } from '../learn/tour';
import { expect, test } from '../rig/fixtures';
import { joinWithCode, openTab } from '../rig/phone';
import { saveScreenshots } from '../rig/screenshot';

test('Learn and More', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: await createTourCode(backend), time: TOUR_TIME });

  await tourLearn(phone, (name) => saveScreenshots(phone, name));
  await tourMore(phone, (name) => saveScreenshots(phone, name));
});

test('a list that never arrived', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: null });
  await phone.route('**/content/readings', (route) => route.abort('internetdisconnected'));
  await joinWithCode(phone, await backend.createCode());

  await openTab(phone, 'Learn');

  await expect(phone.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshots(phone, 'readings-failed');
});
