import { expectAccessible } from '../rig/accessibility';
import { expect, test } from '../rig/fixtures';
import { createTourCode, TOUR_TIME, tourLearn, tourMore } from './tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Learn and More pass axe in the ${colorScheme} theme`, async ({ backend, openPhone }) => {
    const code = await createTourCode(backend);
    const phone = await openPhone({ code, colorScheme, time: TOUR_TIME });

    await tourLearn(phone, () => expectAccessible(phone));
    await tourMore(phone, () => expectAccessible(phone));
  });
}

test('a sheet holds the focus, closes on Escape and returns the focus', async ({ openPhone }) => {
  const phone = await openPhone({ code: null });
  await phone.getByRole('button', { name: 'Need help now?' }).press('Enter');
  const opener = phone.getByRole('button', { name: 'Where you are' });
  const sheet = phone.getByRole('dialog', { name: 'Where you are' });

  await opener.press('Enter');
  await sheet.getByRole('radio').last().press('Tab');
  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
  await phone.keyboard.press('Escape');

  await expect(sheet).toBeHidden();
  await expect(opener).toBeFocused();
});
