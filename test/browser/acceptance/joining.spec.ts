import { expect, test } from '../rig/fixtures';
import { openTab, submitCode } from '../rig/phone';

test('acceptance 1: an invalid code shows "Code not recognised" and stays on the screen', async ({
  openPhone,
}) => {
  const phone = await openPhone({ code: null });

  await submitCode(phone, 'NOPE-NOPE');

  await expect(phone.getByText('Code not recognised')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'Access code' })).toHaveValue('NOPE-NOPE');
});

test('acceptance 2: a valid code for one course shows that course, week 1 and an empty journal', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ code: null });

  await submitCode(phone, await backend.createCode());

  await expect(phone.getByText(`${backend.course.name} · Week 1 of 8`)).toBeVisible();
  await openTab(phone, 'Journal');
  await expect(phone.getByText('No notes yet — write your first reflection')).toBeVisible();
});

test('acceptance 3: weekly mode with a start date 15 days ago shows week 3', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ time: '2027-01-20T10:00:00Z' });

  await phone.getByRole('button', { name: 'Change course or pace' }).click();
  await phone.getByRole('radio', { name: 'Follow week by week' }).click();
  await phone.getByLabel('Start date').fill('2027-01-05');
  await phone.getByRole('button', { name: 'Save' }).click();

  await expect(phone.getByText(`${backend.course.name} · Week 3 of 8`)).toBeVisible();
});
