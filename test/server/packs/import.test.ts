import { readdir, rename } from 'node:fs/promises';

import { importPack } from '@stillpond/server/features/packs/importPack';
import { sql } from 'kysely';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { setUpServer } from '../rig/setUpServer';
import {
  clearLibrary,
  createPicture,
  replaceInFile,
  TEXT_FILES,
  writeSamplePack,
} from './samplePack';

const server = await setUpServer();
const { db } = server;
beforeEach(() => clearLibrary(server));

async function importSample(changes = {}) {
  return importPack(server, await writeSamplePack(changes));
}

function listRows<Table extends 'courses' | 'tracks' | 'readings' | 'wisdomItems'>(table: Table) {
  return db.selectFrom(table).selectAll().execute();
}

describe('a first import', () => {
  test('reports what it added, and the notice', async () => {
    expect(await importSample()).toMatchObject({
      createdCount: 7,
      notice: 'Please read the texts.',
    });
  });

  test('reports progress for each media file', async () => {
    const onProgress = vi.fn();

    await importPack(server, await writeSamplePack(), onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 1, totalCount: 2 },
      { completedCount: 2, totalCount: 2 },
    ]);
  });

  test('links a plan and its track by id', async () => {
    await importSample();

    const [course] = await listRows('courses');
    const [track] = await listRows('tracks');
    expect(course.plan[0].assignments[0].practice).toEqual({ kind: 'track', trackId: track.id });
    expect(track.courseIds).toEqual([course.id]);
  });

  test('adds a track to every course whose plan assigns it', async () => {
    await importSample({ 'courses/other.yaml': TEXT_FILES['courses/calm.yaml'] });

    const [track] = await listRows('tracks');
    expect(track.courseIds).toHaveLength(2);
  });

  test("reads a track's length from its audio", async () => {
    await importSample();

    expect(await listRows('tracks')).toMatchObject([{ durationSec: 2 }]);
  });

  test("strips a photo's location", async () => {
    const photo = createPicture().withExif({ IFD3: { GPSLatitudeRef: 'N' } });

    await importSample({ 'pictures/pond.webp': await photo.webp().toBuffer() });

    const { imageKey } = (await listRows('wisdomItems')).find(({ type }) => type === 'photo')!;
    expect((await sharp(server.media.getPath(imageKey!)).metadata()).exif).toBeUndefined();
  });
});

describe('a repeated import', () => {
  const newTitle = replaceInFile('readings/noticing.md', 'Café noticing', 'A new title');
  beforeEach(() => importSample());

  test('changes nothing', async () => {
    expect(await importSample()).toMatchObject({ createdCount: 0, updatedCount: 0, keptCount: 7 });
  });

  test('updates a record that the pack has changed', async () => {
    await importSample(newTitle);

    expect(await listRows('readings')).toMatchObject([{ title: 'A new title' }]);
  });

  test("keeps a teacher's edit", async () => {
    await db.updateTable('readings').set({ title: 'My own', version: 2 }).execute();

    await importSample(newTitle);

    expect(await listRows('readings')).toMatchObject([{ title: 'My own' }]);
  });

  test('does not bring back what a teacher deleted', async () => {
    await db.deleteFrom('readings').execute();

    await importSample(newTitle);

    expect(await listRows('readings')).toEqual([]);
  });

  test('adds nothing to a course that a teacher deleted', async () => {
    await server.factory.createCourse({ name: 'My own' });
    await db.deleteFrom('blogPosts').execute();
    await db.deleteFrom('courses').where('name', '=', 'Calm').execute();

    const summary = await importSample({ 'blog/new.md': TEXT_FILES['blog/week-1.md'] });

    expect(summary.createdCount).toBe(0);
  });

  test('starts afresh once every course has been deleted', async () => {
    for (const table of ['tracks', 'readings', 'blogPosts', 'courses'] as const) {
      await db.deleteFrom(table).execute();
    }

    expect(await importSample()).toMatchObject({ createdCount: 4, keptCount: 3 });
  });

  test('does not let another pack replace a record that has the same slug', async () => {
    await importSample({ ...newTitle, ...replaceInFile('pack.yaml', 'Sample', 'Another') });

    expect(await listRows('readings')).toMatchObject([{ title: 'Café noticing' }]);
  });

  test.each([
    ['courses/calm.yaml', 'daily', 'Daily'],
    ['tracks/scan.txt', 'meditation', 'Meditation'],
    ['wisdom.yaml', 'poem', 'POEM'],
    ['resources.yaml', 'website', 'Website'],
    ['readings/noticing.md', 'topic: ', 'topic:\u00A0'],
  ] as const)('in %s, reads %j and %j alike', async (file, cleanText, typedText) => {
    const summary = await importSample(replaceInFile(file, cleanText, typedText));

    expect(summary).toMatchObject({ updatedCount: 0, keptCount: 7 });
  });

  test.each(['utf8', 'utf16le'] as const)(
    'reads files saved on Windows in %s alike',
    async (encoding) => {
      const windowsFiles = Object.entries(TEXT_FILES).map(([file, text]) => {
        const windowsText = text.replaceAll('\n', '\r\n').replace('audio/', 'audio\\');
        return [file, Buffer.from(`\uFEFF${windowsText}`, encoding)];
      });

      const summary = await importSample({
        ...Object.fromEntries(windowsFiles),
        'blog/Thumbs.db': '',
      });

      expect(summary).toMatchObject({ createdCount: 0, updatedCount: 0, keptCount: 7 });
    },
  );
});

test('two imports at once add each record once', async () => {
  await Promise.all([importSample(), importSample()]);

  expect(await listRows('tracks')).toHaveLength(1);
});

describe('a failed import', () => {
  test.each([
    ['pack.yaml: format:', replaceInFile('pack.yaml', 'format: 1', 'format: 2')],
    ['blog/week-1.md: week:', replaceInFile('blog/week-1.md', 'week: 1', 'week: 9')],
    [
      'blog/week-1.md: Unrecognized key: "practises"',
      replaceInFile('blog/week-1.md', 'practices', 'practises'),
    ],
    ['blog/week-1.md: course:', replaceInFile('blog/week-1.md', 'calm', 'clam')],
    ['blog/week-1.md: Please start with', { 'blog/week-1.md': 'Hello.' }],
    [
      'blog/week-1.md: Please save this file with',
      { 'blog/week-1.md': Buffer.from('é', 'latin1') },
    ],
    ["blog/week-2.md.txt: Please end the file's name with .md", { 'blog/week-2.md.txt': '' }],
    ['courses/calm.yaml: weeks.1.assignments:', replaceInFile('courses/calm.yaml', 'scan', 'sit')],
    ['title: Please put quotation marks', replaceInFile('blog/week-1.md', 'Week one', '1984')],
    ['Please put quotation marks', replaceInFile('blog/week-1.md', 'Week one', 'Week 1: Arriving')],
    ['tracks/scan.txt: script:', replaceInFile('tracks/scan.txt', '[bell]', '[pause long]')],
    [
      'tracks/scan.txt: audio: The pack has no file',
      replaceInFile('tracks/scan.txt', 'mp3', 'm4a'),
    ],
    ['tracks/scan.txt: audio: audio/scan.mp3:', { 'audio/scan.mp3': 'Not audio.' }],
    ['wisdom.yaml: pond: slug:', replaceInFile('wisdom.yaml', 'slug: water', 'slug: Pond')],
    [/^resources\.yaml: .* at line 2/, { 'resources.yaml': '- slug: site\n  title: Note: this' }],
  ])('says %s', async (expectedMessage, changes) => {
    await expect(importSample(changes)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['wisdom.yml', 'wisdom.yaml'],
    ['Readings', 'readings'],
  ])('asks for %s to be renamed', async (name, expectedName) => {
    const directory = await writeSamplePack();
    await rename(`${directory}/${expectedName}`, `${directory}/${name}`);

    await expect(importPack(server, directory)).rejects.toThrow(`rename this to ${expectedName}`);
  });

  test('reads no file outside the pack', async () => {
    const outsidePath = `${await writeSamplePack()}/audio`;

    const result = importSample(replaceInFile('tracks/scan.txt', 'audio/', `${outsidePath}/`));

    await expect(result).rejects.toThrow('The pack has no file');
  });

  test('stores no media if its last file is damaged', async () => {
    await expect(importSample({ 'pictures/pond.webp': 'Not a picture.' })).rejects.toThrow('image');

    expect(await readdir(server.media.directory, { recursive: true })).toEqual(['.incoming']);
  });

  test('adds no record if the database refuses its last one', async () => {
    await sql`alter table resources add constraint refuse_all check (false)`.execute(db);
    onTestFinished(() => db.schema.alterTable('resources').dropConstraint('refuse_all').execute());

    await expect(importSample()).rejects.toThrow('refuse_all');

    expect(await listRows('courses')).toEqual([]);
  });
});
