import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';

import { createSilentMp3 } from '../../../dev/samples/silentMp3';
import type { TestServer } from '../rig/testServer';

export const TEXT_FILES = {
  'pack.yaml': 'format: 1\nname: Sample\nnotice: Please read the texts.\n',
  'courses/calm.yaml': `name: Calm
weekCount: 6
weeks:
  - theme: Arriving
    assignments:
      - { days: daily, practice: { track: scan }, shorter: { minutes: 3 } }
    worksheet: { kind: record, title: Moments, introduction: '', prompts: [What happened?] }
`,
  'tracks/scan.txt': `---
title: Body scan
kind: meditation
courses: [calm]
syntheticVoice: true
audio: audio/scan.mp3
---

[bell]
Lie down.
`,
  'readings/noticing.md': `---
title: Café noticing
topic: Awareness
courses: [calm]
---

Above the rule.

---

Below the rule.
`,
  'blog/week-1.md': '---\ntitle: Week one\ncourse: calm\nweek: 1\npractices: [Eat]\n---\nHello.\n',
  'wisdom.yaml': `- slug: water
  type: poem
  text: |-
    Still water,
      slow sky.
- { slug: pond, type: photo, text: A pond, image: pictures/pond.webp, showOn: 2027-03-28 }
`,
  'resources.yaml':
    '- { slug: site, category: website, title: A site, url: https://example.org }\n',
};

export function createPicture() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'stillpond-pack-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Writes a pack of seven records, with `changes` in place of the files that they name. */
export async function writeSamplePack(changes: Record<string, string | Buffer> = {}) {
  const directory = await createTemporaryDirectory();
  const files = {
    ...TEXT_FILES,
    'audio/scan.mp3': createSilentMp3(2),
    'pictures/pond.webp': await createPicture().webp().toBuffer(),
    ...changes,
  };
  for (const [file, contents] of Object.entries(files)) {
    await mkdir(path.join(directory, path.dirname(file)), { recursive: true });
    await writeFile(path.join(directory, file), contents);
  }
  return directory;
}

export function replaceInFile(file: keyof typeof TEXT_FILES, oldText: string, newText: string) {
  return { [file]: TEXT_FILES[file].replace(oldText, newText) };
}

export async function clearLibrary({ db, media }: TestServer) {
  const files = await db.selectFrom('mediaFiles').select('key').execute();
  for (const { key } of files) {
    await media.remove(key);
  }
  await sql`
    delete from tracks; delete from readings; delete from blog_posts; delete from wisdom_items;
    delete from resources; delete from courses; delete from media_files; delete from pack_entries
  `.execute(db);
}
