import { expect, test } from 'vitest';

import { replaceInFile, writeSamplePack } from '../packs/samplePack';
import { runAdminCommand } from '../rig/adminCommand';
import { createDeployment } from '../rig/deployment';

async function runImport(directory: string) {
  const { DATABASE_URL, MEDIA_DIR } = (await createDeployment()).settings;
  return runAdminCommand({ DATABASE_URL, MEDIA_DIR }, ['import', directory]);
}

test("import prints its progress, a summary and the pack's notice", async () => {
  const { stdout } = await runImport(await writeSamplePack());

  expect(stdout.trim().split('\n')).toEqual([
    'Copied 1 of 2 recordings and pictures',
    'Copied 2 of 2 recordings and pictures',
    'Imported Sample: 7 added, 0 updated, 0 left as they were.',
    'Please read the texts.',
  ]);
});

test('import of an invalid pack fails with one line', async () => {
  const directory = await writeSamplePack(replaceInFile('pack.yaml', 'format: 1', 'format: 2'));

  await expect(runImport(directory)).rejects.toMatchObject({
    code: 1,
    stderr: 'pack.yaml: format: This server reads format 1.\n',
  });
});
