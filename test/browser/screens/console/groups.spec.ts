import { createGroup } from '../../../server/groups/helpers';
import { signInAsStaff } from '../../../server/rig/callers';
import { test } from '../../rig/fixtures';
import { checkDialog, checkPage, checkRoute } from './checks';
import { addSampleGroup, LONG_TITLE } from './sampleData';

test('the overview and a group', async ({ emptyBackend: server, openConsole }) => {
  const { groupId, codeId } = await addSampleGroup(server);
  const page = await openConsole({ server });

  await checkPage(page, 'overview', 'What got in the way in week 2');
  await checkRoute(page, 'group', `/groups/${groupId}/show`, 'Access code');
  await checkDialog(page, 'class-cancel', 'Cancel class', 'Notice to the group');
  await checkDialog(page, 'code-replace', 'Replace', 'carries on as before');
  await checkDialog(page, 'code-revoke', 'Revoke', 'will be locked out');
  await checkRoute(page, 'invitation', `/codes/${codeId}/invitation`, 'warmly invited');
  await checkRoute(page, 'group-edit', `/groups/${groupId}`, 'No class one week?');
  await checkDialog(page, 'delete-refused', 'Delete', 'is still in use');
  await checkRoute(page, 'group-copy', `/groups/${groupId}/copy`, 'gets its own code');

  await page.goto('/admin/#/groups/create');
  await page.getByRole('button', { name: 'Make the group' }).click();
  await checkPage(page, 'group-new-invalid', 'Please look at the marked fields');
});

test('codes, notices and events, with long titles', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const { courseId, codeId } = await addSampleGroup(server);
  const fields = { courseId, name: LONG_TITLE, location: LONG_TITLE, startDate: '2099-01-01' };
  const group = await createGroup(server, await signInAsStaff(server), fields);
  await server.factory.createNotice({ groupId: group.id, text: LONG_TITLE });
  const page = await openConsole({ server });

  await page.getByRole('button', { name: 'Switch group' }).click();
  await page.getByRole('menuitemradio', { name: LONG_TITLE }).click();
  await checkPage(page, 'overview-long', 'mention it in class');
  await checkRoute(page, 'group-long', `/groups/${group.id}/show`, 'Access code');
  await checkRoute(page, 'groups', '/groups', 'Coming up');
  await checkRoute(page, 'codes', '/codes', 'Each group has a code');
  await checkRoute(page, 'code-edit', `/codes/${codeId}`, 'Who can join');
  await checkRoute(page, 'notices', '/notices', 'Shown until');
  await checkRoute(page, 'notice-new', '/notices/create', 'Drop a PDF here');
  await checkRoute(page, 'events', '/events', 'Day of practice');
  await page.getByRole('link', { name: 'Class 8' }).first().click();
  await checkPage(page, 'event-edit', 'this class only');
});

test('a revoked code', async ({ emptyBackend: server, openConsole }) => {
  const { id } = await server.factory.createCode({ active: false });
  const page = await openConsole({ server });

  await checkRoute(page, 'code-revoked', `/codes/${id}`, 'Who can join');
  await checkDialog(page, 'code-restore', 'Restore', /^Restore .*\?$/);
});
