import { settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import { staffRoutes } from '@stillpond/contract/routes/admin/staff';

import { signInAsStaff } from '../../../server/rig/callers';
import type { TestServer } from '../../../server/rig/testServer';
import { PASSWORD_HASH, takeLinkToken } from '../../../server/staff/helpers';
import { test } from '../../rig/fixtures';
import { checkDialog, checkPage, checkRoute } from './checks';

const COLLEAGUE = { name: 'Tom Reed', email: 'tom@example.org' };
const SETTINGS = {
  name: 'Riverside Mindfulness',
  contactEmail: 'hello@example.org',
  appStoreUrl: 'https://example.org/ios',
  playStoreUrl: 'https://example.org/android',
  crisisLines: [{ name: 'Duty team', phone: '0117 496 0000', note: 'Weekdays, 9 to 5' }],
};

async function setUpProvider(server: TestServer) {
  const fields = { name: 'Ada Marsh', email: 'ada@example.org', passwordHash: PASSWORD_HASH };
  const owner = await signInAsStaff(server, fields);
  await owner.call(settingsRoutes.update, { body: SETTINGS });
  await owner.call(staffRoutes.create, { body: COLLEAGUE });
  return owner;
}

test('settings, staff and the change log', async ({ emptyBackend: server, openPage }) => {
  const { cookie } = await setUpProvider(server);
  const page = await openPage({ baseURL: server.url, viewport: { width: 1280, height: 800 } });
  await page.context().addCookies([cookie]);

  await checkRoute(page, 'settings', '/settings', 'About you');
  await checkRoute(page, 'staff', '/staff', COLLEAGUE.email);
  await checkDialog(page, 'staff-invite', 'Invite a colleague', 'Send the invitation');
  await checkDialog(page, 'staff-invite-again', 'Invite again: Tom Reed', 'seven days');
  await checkDialog(page, 'staff-remove', 'Remove Tom Reed', 'lose access');
  await page.getByRole('link', { name: COLLEAGUE.name }).click();
  await checkPage(page, 'staff-edit', 'Nobody can read a journal');
  await checkRoute(page, 'change-log', '/audit', 'Crisis lines');
});

test('signing in', async ({ emptyBackend: server, openConsole }) => {
  await setUpProvider(server);
  const token = await takeLinkToken(server, COLLEAGUE.email);
  const page = await openConsole({ server, role: null });

  await checkPage(page, 'login', 'Welcome back');
  await checkRoute(page, 'password-forgotten', '/password', 'Send the link');
  await page.getByLabel('E-mail').fill('heron@example.org');
  await page.keyboard.press('Enter');
  await checkPage(page, 'password-sent', 'Check your e-mail');
  await checkRoute(page, 'password-choose', `/password/${token}/choose`, 'Welcome, Tom Reed');
  await checkRoute(page, 'password-expired', '/password/unknown/choose', 'This link has expired');
});

test('the public pages', async ({ emptyBackend: server, openPage }) => {
  await setUpProvider(server);
  const page = await openPage({ baseURL: server.url, viewport: { width: 375, height: 812 } });

  await page.goto('/join?code=M4QT-9XHC');
  await checkPage(page, 'public-join', 'Welcome to your course');
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await checkPage(page, 'public-privacy', 'From Riverside Mindfulness');
  await page.goto('/delete-account');
  await checkPage(page, 'public-deletion', 'Send me a code');
  await page.getByLabel('E-mail address').fill('heron@example.org');
  await page.keyboard.press('Enter');
  await checkPage(page, 'public-deletion-code', 'six-digit code');
});
