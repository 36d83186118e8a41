import path from 'node:path';

import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';

import { runAdminCommand } from '../../server/rig/adminCommand';
import { expect, test } from '../rig/fixtures';
import { openTab } from '../rig/phone';
import { submitLogin } from './actions';

const OWNER = { email: 'maya.brook@example.org', password: 'heron among the reeds' };
const RECORDING_PATH = path.join(STARTER_PACK_DIRECTORY, 'audio', 'breathing-space.m4a');

test('from an empty database to a participant hearing an uploaded recording in a new group', async ({
  emptyBackend: server,
  openConsole,
  openPage,
  openPhone,
}) => {
  const page = await openConsole({ server, role: null });

  await test.step('create the first owner and sign in', async () => {
    await runAdminCommand(server.settings, ['create-owner', OWNER.email], OWNER.password);
    await submitLogin(page, OWNER);
  });

  await test.step('add a course', async () => {
    await page.getByRole('link', { name: 'Plan my own' }).click();
    await page.getByLabel('Name').fill('Living with pain');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('heading', { name: 'Living with pain' })).toBeVisible();
  });

  await test.step('upload a recording', async () => {
    await page.getByRole('navigation').getByRole('link', { name: 'Tracks' }).click();
    await page.getByRole('link', { name: 'Upload recordings' }).click();
    await page.locator('input[type=file]').setInputFiles(RECORDING_PATH);
    await page.getByLabel('Title').fill('Settling in');
    await page.getByRole('checkbox', { name: 'Living with pain' }).check();
    await page.getByRole('button', { name: 'Publish' }).click();
    await expect(page.getByRole('link', { name: 'Settling in' })).toBeVisible();
  });

  await test.step('make the group with one form', async () => {
    await page.getByRole('link', { name: 'Overview' }).click();
    await page.getByRole('link', { name: 'New group' }).click();
    await page.getByLabel('Name').fill('Tuesday evening group');
    await page.getByLabel('First class').fill(new Date().toISOString().slice(0, 10));
    await page.getByRole('button', { name: 'Make the group' }).click();
    await expect(page.getByRole('link', { name: /^Class \d$/ })).toHaveCount(8);
  });

  const code = await test.step('follow the invitation to the join page', async () => {
    await page.getByRole('link', { name: 'Print invitation' }).click();
    const joinPage = await openPage();
    await joinPage.goto(await page.getByText('/join?code=').innerText());
    const appLink = await joinPage.getByRole('link', { name: 'Open the app' }).getAttribute('href');
    return new URL(appLink!).searchParams.get('code')!;
  });

  await test.step('join and listen', async () => {
    const phone = await openPhone({ server, code });
    await openTab(phone, 'Practice');
    await phone.getByRole('button', { name: /^Settling in/ }).click();
    const getPlayedSeconds = () =>
      phone.locator('video').evaluate((audio: HTMLMediaElement) => audio.currentTime);
    await expect.poll(getPlayedSeconds).toBeGreaterThan(1);
  });
});
