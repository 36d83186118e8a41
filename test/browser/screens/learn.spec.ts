import { pressButton } from '../rig/controls';
import { test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { createSampleGroupCode, WEEK_3_TIME } from '../rig/sampleGroup';
import { checkScreen } from '../rig/screens';

test('Learn', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: await createSampleGroupCode(backend), time: WEEK_3_TIME });
  const firstArticle = phone.getByRole('button', { name: /min read/ }).first();
  await openTab(phone, 'Learn');
  await checkScreen(phone, 'readings', 'min read');

  await firstArticle.click();
  await checkScreen(phone, 'reading', 'min read');

  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Blog' }).click();
  await checkScreen(phone, 'blog', 'Earlier weeks');

  await firstArticle.click();
  await phone.getByRole('checkbox').last().click();
  await checkScreen(phone, 'blog-post', 'To try today');

  await pressButton(phone, 'Back');
  await phone.getByRole('tab', { name: 'Wisdom' }).click();
  await checkScreen(phone, 'wisdom', 'Favourites');

  await phone.getByRole('radio', { name: 'Favourites' }).click();
  await checkScreen(phone, 'wisdom-no-favourites', 'No favourites yet');
});
