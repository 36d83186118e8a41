import { importPack } from '@stillpond/server/features/packs/importPack';
import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';

import { enterScript, getTextbox, stopAfterBeep, uploadFixtures } from '../../console/actions';
import { pressButton } from '../../rig/controls';
import { test } from '../../rig/fixtures';
import { checkScreen } from '../../rig/screens';
import { checkDialog, checkPage, checkRoute } from './checks';
import { LONG_TITLE } from './sampleData';

const LISTS = [
  { resource: 'courses', listText: 'Every week planned', formText: 'Daily practice' },
  { resource: 'tracks', listText: 'Synthetic voice', formText: 'About the track' },
  { resource: 'readings', listText: 'New reading', formText: 'How it looks on a phone' },
  { resource: 'blog', listText: 'New post', formText: 'Practice checklist' },
  { resource: 'wisdom', listText: 'Any day', formText: 'How it looks on a phone' },
  { resource: 'resources', listText: 'New resource', formText: 'Web address' },
];

test('the starter library', async ({ emptyBackend: server, openConsole }) => {
  // On the shared backend, each list's first row would depend on the tests that ran before.
  await importPack(server, STARTER_PACK_DIRECTORY);
  const page = await openConsole({ server });

  for (const { resource, listText, formText } of LISTS) {
    await checkRoute(page, resource, `/${resource}`, listText);
    await page.getByRole('table').getByRole('link').first().click();
    await checkPage(page, `${resource}-edit`, formText);
  }
});

test('planning a new course', async ({ emptyBackend: server, openConsole }) => {
  const page = await openConsole({ server });

  await checkRoute(page, 'course-new', '/courses/create', 'About the course');
  await getTextbox(page, 'Name').fill(LONG_TITLE);
  await page.keyboard.press('Enter');
  await checkPage(page, 'week-unplanned', 'is not planned yet');
  await pressButton(page, 'Plan week 1');
  await page.getByLabel('This week has a worksheet').check();
  await pressButton(page, 'Save');
  await checkPage(page, 'week-invalid', 'Please look at the marked fields');
  await checkDialog(page, 'week-remove', 'Remove this week', 'leave the plan');
});

test('the dialogs of a form', async ({ emptyBackend: server, openConsole }) => {
  const { id } = await server.factory.createReading({ title: LONG_TITLE, topic: LONG_TITLE });
  const page = await openConsole({ server });

  await checkRoute(page, 'readings-long', '/readings', LONG_TITLE);
  await page.goto(`/admin/#/readings/${id}`);
  await checkDialog(page, 'delete', 'Delete', 'This cannot be undone');

  await getTextbox(page, 'Text').fill('My version of the text.');
  await page.getByRole('link', { name: 'Back to Readings' }).click();
  await checkScreen(page, 'console-unsaved', 'Leave without saving?');
  await pressButton(page, 'Keep editing');

  const theirChanges = { bodyMarkdown: 'Their version.', version: 99 };
  await server.db.updateTable('readings').set(theirChanges).execute();
  await pressButton(page, 'Save');
  await checkScreen(page, 'console-edit-conflict', 'Someone else changed this too');
});

test('uploads and the recorder', async ({ emptyBackend: server, openConsole }) => {
  const { id } = await server.factory.createTrack({ script: 'Let yourself arrive.' });
  const page = await openConsole({ server });

  await checkRoute(page, 'photos-upload', '/wisdom/upload', 'Drop photos here');
  await page.goto(`/admin/#/tracks/${id}`);
  await getTextbox(page, 'Script').waitFor();
  await uploadFixtures(page, ['tagged.mp3']);
  await checkScreen(page, 'console-transcript-check', 'Does the transcript still hold?');
  await pressButton(page, 'Yes, keep it');
  await pressButton(page, 'Save');

  await page.getByRole('link', { name: 'Record a new track' }).click();
  await checkPage(page, 'recorder-script', 'What you will say');
  await enterScript(page, '[bell]\nLet yourself arrive, just as you are.\n[pause 20]');
  await checkPage(page, 'recorder', 'Record this line');
  await pressButton(page, 'Record this line');
  await stopAfterBeep(page);
  await checkPage(page, 'recorder-finished', 'Save the track');
  await checkDialog(page, 'recorder-restart', 'Start again', 'Delete my takes');

  await page.goto('/admin/#/tracks/create');
  await uploadFixtures(page, ['video.mp4', 'tagged.mp3']);
  await checkPage(page, 'tracks-upload', '3 sec long');
});

test('the forms for new records', async ({ emptyBackend: server, openConsole }) => {
  await server.factory.createCourse();
  const page = await openConsole({ server });

  await checkRoute(page, 'reading-new', '/readings/create', 'New reading');
  await checkRoute(page, 'post-new', '/blog/create', 'Practice checklist');
  await checkRoute(page, 'resource-new', '/resources/create', 'Web address');
  await checkRoute(page, 'wisdom-new', '/wisdom/create', 'How it looks on a phone');
  await checkRoute(page, 'event-new', '/events/create', 'New event');
});
