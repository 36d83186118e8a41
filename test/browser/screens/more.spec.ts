import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { createSampleGroupCode, WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

test('More, help, Resources, Events and Settings', async ({ backend, openPhone }) => {
  const code = await createSampleGroupCode(backend);
  const phone = await openPhone({ code, time: WEEK_3_TIME, permissions: [] });
  await openTab(phone, 'More');
  await checkScreen(phone, 'more', 'Classes and practice days');

  await pressButton(phone, /^Need help/);
  await checkScreen(phone, 'help', 'not an emergency service');
  await pressButton(phone, /^Where you are/);
  await checkScreen(phone, 'help-regions', 'Somewhere else');
  await pressButton(phone, 'Close');
  await pressButton(phone, 'Back');

  await pressButton(phone, /^Resources/);
  await checkScreen(phone, 'resources', /^Websites$/);
  await pressButton(phone, 'Back');

  await pressButton(phone, /^Events/);
  await checkScreen(phone, 'events', 'March 2027');
  await pressButton(phone, /Class 4/);
  await checkScreen(phone, 'event', 'Add to device calendar');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');

  await pressButton(phone, /^Settings/);
  await checkScreen(phone, 'settings', 'Daily reminder');

  await pressButton(phone, /^Breathing spaces/);
  await phone.getByRole('switch', { name: 'Morning pause' }).click();
  await checkScreen(phone, 'breathing-spaces-denied', 'Notifications are off');
  await pressButton(phone, 'Back');

  await pressButton(phone, /^About/);
  await checkScreen(phone, 'about', 'About the voice');
  await pressButton(phone, /^Privacy notice/);
  await checkScreen(phone, 'privacy-notice', 'Privacy notice');
});
