import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { setPhoneTime } from '../rig/phone';
import { createSampleGroup, WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

test('Home before, during and after the course, and a week', async ({ backend, openPhone }) => {
  const { factory } = backend;
  const { id: groupId } = await createSampleGroup(backend);
  const { key: handoutKey } = await factory.createMediaFile(undefined, { extension: 'pdf' });
  const time = '2027-01-02T10:00:00Z';
  const publishedAt = backend.clock.now();
  await factory.createNotice({ groupId, handoutKey, publishedAt, showUntil: '2027-01-05' });
  const phone = await openPhone({ code: await backend.createCode({ groupId }), time });
  await checkScreen(phone, 'home-before', 'Your course begins on');

  await setPhoneTime(phone, WEEK_3_TIME);
  await checkScreen(phone, 'home', 'Day 2 of 7');

  await phone.getByText('This week’s post').scrollIntoViewIfNeeded();
  await checkScreen(phone, 'home-scrolled', 'Next event');

  await pressButton(phone, 'Week 4 of 8, coming up');
  await checkScreen(phone, 'week', 'The plan');

  await pressButton(phone, 'Back');
  await setPhoneTime(phone, '2027-02-10T18:30:00Z');
  await checkScreen(phone, 'home-break', 'There is no class this week');

  await setPhoneTime(phone, '2027-03-20T10:00:00Z');
  await checkScreen(phone, 'home-after', 'the end of the course');
});
