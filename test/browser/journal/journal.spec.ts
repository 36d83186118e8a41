import { readFile } from 'node:fs/promises';

import { createSampleJournal } from '../../fakeServer/sampleJournal';
import { expect, test } from '../rig/fixtures';
import { importFile, openJournalView, saveEditor, writeNote } from '../rig/journal';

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
