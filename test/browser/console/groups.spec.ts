import { createGroup } from '../../server/groups/helpers';
import { joinAsGuest, signInAsStaff } from '../../server/rig/callers';
import type { Backend } from '../rig/backend';
import { expect, test } from '../rig/fixtures';
import { restartApp } from '../rig/phone';

const HANDOUT = Buffer.from('%PDF-1.4\n%%EOF\n');

/** Its first class is on Tuesday 12 January 2027. */
async function createTuesdayGroup(backend: Backend) {
  return createGroup(backend, await signInAsStaff(backend), { courseId: backend.course.id });
}

test('a moved date and a break reach a phone that has already joined', async ({
  backend,
  consolePage,
  openPhone,
}) => {
  const group = await createTuesdayGroup(backend);
  const phone = await openPhone({ code: group.code, time: '2027-02-03T10:00:00Z' });
  await expect(phone.getByText('Week 4 of 8')).toBeVisible();

  await consolePage.goto(`/admin/#/groups/${group.id}`);
  await consolePage.getByLabel('First class').fill('2027-01-19');
  await consolePage.getByRole('button', { name: 'Class 3 Tue 2 Feb' }).press('Space');
  await consolePage.getByRole('button', { name: 'Save' }).click();
  await expect(consolePage.getByText('No class on Tue 2 Feb')).toBeVisible();
  await restartApp(phone);

  await expect(phone.getByText('Week 2 of 8')).toBeVisible();
  await expect(phone.getByText('There is no class this week.')).toBeVisible();
  await expect(phone.getByRole('button', { name: /Class 3.*9 Feb.*18:30/ })).toBeVisible();
});

test("a notice and its handout reach a guest's Home", async ({
  backend,
  consolePage,
  openPhone,
}) => {
  const group = await createTuesdayGroup(backend);
  await consolePage.goto(`/admin/#/groups/${group.id}/show`);
  await consolePage.getByRole('link', { name: 'Post a notice' }).click();
  await consolePage.getByLabel('Message').fill('Tonight is cancelled.');
  await consolePage
    .locator('input[type=file]')
    .setInputFiles({ name: 'Week 3.pdf', mimeType: 'application/pdf', buffer: HANDOUT });
  await expect(consolePage.getByRole('link', { name: 'Open the attached PDF' })).toBeVisible();
  await consolePage.getByRole('button', { name: 'Publish' }).click();
  await expect(consolePage.getByRole('link', { name: 'Tonight is cancelled.' })).toBeVisible();

  const phone = await openPhone({ code: group.code });
  await expect(phone.getByText('Tonight is cancelled.')).toBeVisible();
  const handoutRequest = phone
    .context()
    .waitForEvent('request', (request) => request.url().includes('.pdf?'));
  await phone.getByRole('button', { name: 'Open the handout' }).click();

  expect(await (await phone.request.get((await handoutRequest).url())).body()).toEqual(HANDOUT);
});

test('cancelling the next class moves it and posts a notice', async ({ backend, consolePage }) => {
  const group = await createTuesdayGroup(backend);
  await consolePage.clock.setFixedTime('2027-01-26T10:00:00Z');
  await consolePage.goto(`/admin/#/groups/${group.id}/show`);

  await consolePage.getByRole('button', { name: 'Cancel class' }).click();
  await consolePage.getByRole('button', { name: 'Cancel it and post the notice' }).click();

  await expect(consolePage.getByText('No class on Tue 26 Jan')).toBeVisible();
  await expect(consolePage.getByRole('link', { name: '26 January is cancelled' })).toBeVisible();
});

test('saving one class returns to its group', async ({ backend, consolePage }) => {
  const group = await createTuesdayGroup(backend);
  await consolePage.goto(`/admin/#/groups/${group.id}/show`);

  await consolePage.getByRole('link', { name: 'Class 4' }).click();
  await consolePage.getByLabel('Starts').fill('2027-02-03T19:00');
  await consolePage.getByRole('button', { name: 'Save' }).click();

  await expect(consolePage.getByText('Wed 3 Feb, 19:00')).toBeVisible();
});

test('revoking first says how many people it locks out, late joiners included', async ({
  backend,
  consolePage,
}) => {
  const group = await createTuesdayGroup(backend);
  await joinAsGuest(backend, group);
  await consolePage.goto(`/admin/#/groups/${group.id}/show`);
  await expect(consolePage.getByText(group.code)).toBeVisible();
  await joinAsGuest(backend, group);

  await consolePage.getByRole('button', { name: 'Revoke' }).click();
  await expect(consolePage.getByText('2 people will be locked out')).toBeVisible();
  await consolePage.getByRole('button', { name: 'Revoke the code' }).click();

  await expect(consolePage.getByText('This group has no open code')).toBeVisible();
});

test('a copy for next term starts the week after the last class', async ({
  backend,
  consolePage,
}) => {
  const group = await createTuesdayGroup(backend);
  await consolePage.clock.setFixedTime('2027-02-20T10:00:00Z');
  await consolePage.goto(`/admin/#/groups/${group.id}/show`);

  await consolePage.getByRole('link', { name: 'Copy for next term' }).click();
  await consolePage.getByRole('button', { name: 'Make the group' }).click();

  await expect(consolePage.getByText('starts 9 Mar 2027 · nobody has joined yet')).toBeVisible();
  await expect(consolePage.getByText('Tue 30 Mar, 18:30')).toBeVisible();
});
