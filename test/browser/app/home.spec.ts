import type { Page } from '@playwright/test';

import { expect, test } from '../rig/fixtures';
import { restartApp, returnToForeground } from '../rig/phone';

const getMainPractice = (phone: Page) => phone.getByRole('button', { name: /^Play / }).first();

test("an invitation link leads to the group's week, its notice and its handout", async ({
  backend,
  openPhone,
}) => {
  const { factory, course } = backend;
  const group = await factory.createGroup({ courseId: course.id, startDate: '2027-01-05' });
  const handout = await factory.createMediaFile(Buffer.from('%PDF-1.7'), { extension: 'pdf' });
  await factory.createNotice({ groupId: group.id, handoutKey: handout.key });
  const phone = await openPhone({
    code: null,
    time: '2027-01-13T10:00:00Z',
    viewport: { width: 320, height: 568 },
  });

  await phone.goto(`/join?code=${await backend.createCode({ groupId: group.id })}`);
  await phone.getByRole('button', { name: 'Begin' }).click();

  await expect(phone.getByText(`${course.name} · Week 2 of 8`)).toBeVisible();
  await expect(getMainPractice(phone)).toBeInViewport({ ratio: 1 });

  const handoutResponse = phone
    .context()
    .waitForEvent('response', (response) => response.url().includes(`${handout.key}?`));
  await phone.getByRole('button', { name: 'Open the handout' }).click();
  expect((await handoutResponse).headers()['content-type']).toBe('application/pdf');
});

test('a restart with no network reaches a full Home', async ({ phone }) => {
  await expect(phone.getByText('This week’s post')).toBeVisible();
  await expect(phone.getByText('For today')).toBeVisible();
  await phone.context().setOffline(true);

  await restartApp(phone);

  await expect(getMainPractice(phone)).toBeVisible();
  await expect(phone.getByText('This week’s post')).toBeVisible();
  await expect(phone.getByText('For today')).toBeVisible();
  await expect(phone.getByRole('progressbar')).toHaveCount(0);
});

test('a refresh that finds nothing new fetches no list, and under 1 KB', async ({
  backend,
  openPhone,
}) => {
  const code = await backend.createCode();
  const phone = await openPhone({ code });
  const requestPaths: string[] = [];
  phone.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));

  const meResponse = phone.waitForResponse(`${backend.url}/me`);
  await phone.reload();
  expect((await (await meResponse).body()).length).toBeLessThan(1_000);

  // A revocation shows only after the earlier refresh has ended, with all of its requests.
  await backend.revokeCode(code);
  await expect(async () => {
    await returnToForeground(phone);
    expect(await phone.getByText('Your code has ended').isVisible()).toBe(true);
  }).toPass();
  expect(requestPaths.filter((path) => /^\/(content|provider|codes)/.test(path))).toEqual([]);
});
