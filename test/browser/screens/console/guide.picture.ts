import path from 'node:path';

import { PROJECT_DIRECTORY } from '@stillpond/server/paths';

import { expect, test } from '../../rig/fixtures';
import { waitForLayout } from '../../rig/layout';
import { addSampleGroup } from './sampleData';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs', 'images', 'console.png');
const MAX_FILE_BYTES = 200_000;

test("the picture in the facilitators' guide", async ({ emptyBackend: server, openConsole }) => {
  await addSampleGroup(server);
  const page = await openConsole({ server, viewport: { width: 1280, height: 884 } });
  for (const text of ['What got in the way', 'Next:', 'Reunion evening']) {
    await expect(page.getByText(text)).toBeVisible();
  }
  await waitForLayout(page);

  const picture = await page.screenshot({ path: OUTPUT_PATH });

  expect(picture.length).toBeLessThan(MAX_FILE_BYTES);
});
