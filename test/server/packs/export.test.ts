import { exportPack } from '@stillpond/server/features/packs/exportPack';
import { importPack } from '@stillpond/server/features/packs/importPack';
import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';
import { beforeEach, expect, test } from 'vitest';

import { createSilentMp3 } from '../../../dev/samples/silentMp3';
import { setUpServer } from '../rig/setUpServer';
import { clearLibrary, createTemporaryDirectory, writeSamplePack } from './samplePack';

const SORT_COLUMNS = {
  courses: 'name',
  tracks: 'title',
  readings: 'bodyMarkdown',
  blogPosts: 'bodyMarkdown',
  wisdomItems: 'position',
  resources: 'position',
} as const;

const server = await setUpServer();
const { db, factory } = server;
beforeEach(() => clearLibrary(server));

/** Every row, without bookkeeping columns and with each id replaced by its row's index. */
async function describeLibrary() {
  const rows = [];
  for (const [table, column] of Object.entries(SORT_COLUMNS)) {
    rows.push(...(await db.selectFrom(table).selectAll().orderBy(column).execute()));
  }
  const indexById = new Map(rows.map(({ id }, index) => [id, index]));
  const contents = rows.map(({ version, createdAt, updatedAt, position, ...content }) => content);
  return JSON.parse(JSON.stringify(contents, (_key, value) => indexById.get(value) ?? value));
}

async function exportLibrary() {
  const directory = await createTemporaryDirectory();
  await exportPack(server, directory);
  return directory;
}

async function addTeachersRecords() {
  const courseIds = [(await factory.createCourse({ name: '静けさ' })).id];
  const { key } = await factory.createMediaFile(createSilentMp3(5), { extension: 'mp3' });
  await factory.createTrack({ courseIds, audioKey: key, durationSec: 5, publishedAt: null });
  await factory.createReading({
    courseIds,
    title: 'no',
    bodyMarkdown: '\n    Code\n\n---\na: b\n\n',
  });
  await factory.createReading({ courseIds, title: 'no', publishedAt: '2099-01-01T09:00:00Z' });
  await factory.createBlogPost({ title: '../1984: #1', practices: ['- one', 'a\n---\nb'] });
  await factory.createWisdomItem({ text: '  Indented\n\nlines\n', showOn: '2027-03-28' });
}

test.each([
  ['the starter library', () => importPack(server, STARTER_PACK_DIRECTORY)],
  ["a teacher's drafts, schedules and awkward text", addTeachersRecords],
])(
  'export, then import into an empty database, preserves %s',
  async (_description, fillLibrary) => {
    await fillLibrary();
    const expectedLibrary = await describeLibrary();
    const directory = await exportLibrary();
    await clearLibrary(server);

    await importPack(server, directory);

    expect(await describeLibrary()).toEqual(expectedLibrary);
  },
);

test('importing an export into its own database duplicates nothing', async () => {
  await addTeachersRecords();

  const summary = await importPack(server, await exportLibrary());

  expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0 });
});

test('export refuses a directory that holds files', async () => {
  await expect(exportPack(server, await writeSamplePack())).rejects.toThrow('is not empty');
});
