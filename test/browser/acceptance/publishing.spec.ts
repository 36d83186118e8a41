import { chooseOption, getTextbox } from '../console/actions';
import { pressButton } from '../rig/controls';
import { expect, test } from '../rig/fixtures';
import { openTab } from '../rig/phone';

test('acceptance 12: Admin publishes a week-2 blog post → appears in the Blog list after refresh', async ({
  emptyBackend: server,
  openConsole,
  openPhone,
}) => {
  const course = await server.factory.createCourse();
  const { code } = await server.factory.createCode({ courseIds: [course.id] });
  const phone = await openPhone({ server, code });
  await openTab(phone, 'Learn');
  await phone.getByRole('tab', { name: 'Blog' }).click();

  const page = await openConsole({ server, role: 'facilitator' });
  await page.getByRole('link', { name: 'Blog posts' }).click();
  await page.getByRole('link', { name: 'New post' }).click();
  await getTextbox(page, 'Title').fill('Noticing pleasant moments');
  await chooseOption(page, 'Course', course.name);
  await chooseOption(page, 'Week', 'Week 2');
  await getTextbox(page, 'Text').fill('Look out for one small pleasant thing each day.');
  await pressButton(page, 'Publish');
  await expect(page.getByRole('row', { name: 'Noticing pleasant moments' })).toContainText(
    'Published',
  );

  await pressButton(phone, 'Refresh');

  await expect(phone.getByRole('button', { name: 'Noticing pleasant moments' })).toContainText(
    'Week 2',
  );
});
