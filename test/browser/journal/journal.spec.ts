import { readFile } from 'node:fs/promises';

import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { createTourCode, TOUR_TIME } from '../rig/tour';
import { expectAccessible } from '../rig/accessibility';
import { expect, test } from '../rig/fixtures';
import { importFile, openJournalView, saveEditor, writeNote } from '../rig/journal';
import { tourJournal } from './tour';

test('the journal passes axe in both themes', async ({ backend, openPhone }) => {
  const phone = await openPhone({ code: await createTourCode(backend), time: TOUR_TIME });

  await tourJournal(phone, backend.course.id, async () => {
    for (const colorScheme of ['dark', 'light'] as const) {
      await phone.emulateMedia({ colorScheme });
      await expectAccessible(phone);
    }
  });
});

test('an exported journal imports on another phone, offline and with no account', async ({
  phone,
  secondPhone,
}) => {
  await phone.context().setOffline(true);
  await secondPhone.context().setOffline(true);
  await writeNote(phone, 'Naïve hope 🌱', { mood: 4 });
  await phone.getByRole('button', { name: 'Export a copy' }).click();
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: 'A copy for another phone' }).click();
  const json = await readFile(await (await download).path(), 'utf8');

  await openJournalView(secondPhone, 'Notes');
  await secondPhone.getByRole('button', { name: 'Export a copy' }).click();
  await importFile(secondPhone, json);
  await secondPhone.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    secondPhone.getByRole('button', { name: 'Naïve hope 🌱. Mood: Good' }),
  ).toBeVisible();
});

test('a long list builds only the rows in view, even after an editor has covered it', async ({
  phone,
}) => {
  const journal = createSampleJournal();
  const notes = Array.from({ length: 300 }, (_, index) => ({
    ...journal.notes[0],
    id: `note-${index}`,
  }));
  const rows = phone.getByRole('button', { name: 'Warm feet' });
  await openJournalView(phone, 'Notes');
  await phone.getByRole('button', { name: 'Export a copy' }).click();
  await importFile(phone, JSON.stringify({ ...journal, notes }));
  await phone.getByRole('button', { name: 'Back', exact: true }).click();

  await rows.first().click();
  await saveEditor(phone);

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('a review that is shared offline reaches the server, and can be withdrawn', async ({
  backend,
  openPhone,
}) => {
  const startDate = backend.clock.now().toISOString().slice(0, 10);
  const group = await backend.factory.createGroup({ courseId: backend.course.id, startDate });
  const phone = await openPhone({ code: await backend.createCode({ groupId: group.id }) });
  const listShares = () =>
    backend.db
      .selectFrom('pendingShares')
      .select(['week', 'ease', 'obstacles'])
      .where('groupId', '=', group.id)
      .execute();
  await phone.context().setOffline(true);
  await openJournalView(phone, 'Reviews');
  await phone.getByRole('button', { name: 'week 1' }).click();
  await phone.getByRole('radio', { name: 'Mixed' }).click();
  await phone.getByRole('checkbox', { name: 'Doubt' }).click();
  await phone.getByRole('switch', { name: 'Share with my teacher' }).click();
  await saveEditor(phone);

  await phone.context().setOffline(false);
  await expect.poll(listShares).toEqual([{ week: 1, ease: 3, obstacles: ['doubt'] }]);

  await phone.getByRole('button', { name: 'Shared, without your name' }).click();
  await phone.getByRole('switch', { name: 'Share with my teacher' }).click();
  await saveEditor(phone);
  await expect.poll(listShares).toEqual([]);
});
