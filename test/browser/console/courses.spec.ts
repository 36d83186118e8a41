import { pressButton } from '../rig/controls';
import { expect, test } from '../rig/fixtures';
import { chooseOption, getTextbox } from './actions';

test('an empty console imports the starter library with one button', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const page = await openConsole({ server });
  await page.getByRole('link', { name: 'Courses and weeks' }).click();
  await expect(page.getByText('No courses yet')).toBeVisible();
  await expect(page.getByRole('note')).toContainText('written by a language model');

  await pressButton(page, 'Import the starter library');

  await expect(page.getByText('Every week planned')).toHaveCount(3);
});

test('a teacher plans a week with a practice and a worksheet', async ({
  emptyBackend: server,
  openConsole,
}) => {
  const course = await server.factory.createCourse();
  const track = await server.factory.createTrack({ courseIds: [course.id] });
  const page = await openConsole({ server });
  await page.goto(`/admin/#/courses/${course.id}`);

  await pressButton(page, 'Plan week 1');
  await getTextbox(page, 'Theme').fill('Arriving');
  await chooseOption(page, 'Practice', track.title);
  await page.getByRole('combobox', { name: 'When' }).selectOption('Days 2, 4, 6');
  await page.getByLabel('This week has a worksheet').check();
  await getTextbox(page, 'Worksheet title').fill('Pleasant moments');
  await getTextbox(page, 'Question 1').fill('What happened?');
  await pressButton(page, 'Save');

  await expect(page.getByText('Saved.')).toBeVisible();
  const { plan } = await server.db.selectFrom('courses').select('plan').executeTakeFirstOrThrow();
  expect(plan).toMatchObject([
    {
      theme: 'Arriving',
      assignments: [{ days: 'even', practice: { kind: 'track', trackId: track.id } }],
      worksheet: { title: 'Pleasant moments', prompts: ['What happened?'] },
    },
  ]);
});
