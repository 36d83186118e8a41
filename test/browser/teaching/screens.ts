import { expect, type Page } from '@playwright/test';
import { codeRoutes } from '@stillpond/contract/routes/admin/codes';
import { settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import { staffRoutes } from '@stillpond/contract/routes/admin/staff';

import { addSampleTeaching } from '../../../dev/samples/teaching';
import { createGroup } from '../../server/groups/helpers';
import { signInAsStaff } from '../../server/rig/callers';
import type { TestServer } from '../../server/rig/testServer';
import { takeLinkToken } from '../../server/staff/helpers';

const LONG_NAME =
  'Thursday morning group for carers and hospital staff at the community wellbeing centre';

/** Called on each screen once it has loaded. */
type ScreenVisitor = (name: string) => Promise<void>;

async function waitForScreen(page: Page, heading: string | RegExp) {
  await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

function createNavigator(page: Page, visit: ScreenVisitor) {
  return {
    async openPath(name: string, path: string, heading: string | RegExp) {
      await page.goto(path);
      await waitForScreen(page, heading);
      await visit(name);
    },
    async openDialog(name: string, buttonName: string) {
      await page.getByRole('button', { name: buttonName }).click();
      await waitForScreen(page, buttonName);
      await visit(name);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('button', { name: buttonName })).toBeFocused();
    },
  };
}

async function addTeachingData(server: TestServer) {
  const owner = await signInAsStaff(server, { name: 'Ada Marsh', email: 'ada@example.org' });
  const { id: courseId } = await server.factory.createCourse();
  await addSampleTeaching({ ...server, courseIds: [courseId] });
  const [code] = (await owner.call(codeRoutes.list, { query: {} })).items;
  await owner.call(codeRoutes.update, { params: { id: code!.id }, body: { maxUses: 16 } });
  await createGroup(server, owner, { courseId, name: LONG_NAME, startDate: '2099-01-01' });
  const crisisLines = [{ name: 'Duty team', phone: '0117 496 0000', note: 'Weekdays, 9 to 5' }];
  await owner.call(settingsRoutes.update, { body: { name: 'Riverside Mindfulness', crisisLines } });
  return owner.call(codeRoutes.replace, { params: { id: code!.id } });
}

/** `page` is signed in as an owner of the empty `server`. */
export async function visitTeachingScreens(page: Page, server: TestServer, visit: ScreenVisitor) {
  const { openPath, openDialog } = createNavigator(page, visit);
  await openPath('first-steps', '/admin/#/', 'Begin with the starter library');
  await openPath('groups-empty', '/admin/#/groups', 'No groups yet');

  const { id: codeId, groupId } = await addTeachingData(server);
  await page.reload();
  await openPath('overview', '/admin/#/', 'What got in the way in week 2');
  await openPath('groups', '/admin/#/groups', 'Groups and codes');
  await openPath('group', `/admin/#/groups/${groupId}/show`, 'Access code');
  await openDialog('code-revoke', 'Revoke');
  await openPath('group-new', '/admin/#/groups/create', 'New group');
  await openPath('group-edit', `/admin/#/groups/${groupId}`, 'Tuesday evening group');
  await openPath('invitation', `/admin/#/codes/${codeId}/invitation`, 'Stress reduction');
  await openPath('codes', '/admin/#/codes', 'Groups and codes');
  await openPath('code-edit', `/admin/#/codes/${codeId}`, 'Who can join');
  await openPath('notices', '/admin/#/notices', 'Groups and codes');
  await openPath('notice-new', '/admin/#/notices/create', 'New notice');
  await openPath('events', '/admin/#/events', 'Events');
  await openPath('event-new', '/admin/#/events/create', 'New event');
  await openPath('settings', '/admin/#/settings', 'About you');
  await openPath('staff', '/admin/#/staff', 'Staff');
  await openDialog('staff-invite', 'Invite a colleague');
  await openPath('change-log', '/admin/#/audit', 'Change log');
}

/** `page` is signed out. */
export async function visitPublicScreens(page: Page, server: TestServer, visit: ScreenVisitor) {
  const owner = await signInAsStaff(server);
  const email = 'tom@example.org';
  await owner.call(staffRoutes.create, { body: { name: 'Tom Reed', email } });
  const token = await takeLinkToken(server, email);
  const body = {
    appStoreUrl: 'https://example.org/ios',
    playStoreUrl: 'https://example.org/android',
  };
  await owner.call(settingsRoutes.update, { body });

  const { openPath } = createNavigator(page, visit);
  await openPath('login', '/admin/#/login', 'Welcome back');
  await openPath('password-forgotten', '/admin/#/password', 'Forgotten your password?');
  await openPath('password-choose', `/admin/#/password/${token}/choose`, 'Welcome, Tom Reed');
  await openPath('password-expired', '/admin/#/password/unknown/choose', 'This link has expired');
  await openPath('join', '/join?code=M4QT-9XHC', 'Welcome to your course');
}
