import { courseRoutes } from '@stillpond/contract/routes/admin/courses';
import {
  importEventSchema,
  starterLibraryRoutes,
} from '@stillpond/contract/routes/admin/starterLibrary';
import { expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator' });

test('the starter library import streams its progress and then its result', async () => {
  const response = await staff.fetch(starterLibraryRoutes.import.path, { method: 'POST' });

  const lines = (await response.text()).trim().split('\n');
  const eventTypes = lines.map((line) => importEventSchema.parse(JSON.parse(line)).type);
  expect(eventTypes.slice(-3)).toEqual(['progress', 'progress', 'done']);
  expect((await staff.call(courseRoutes.list, { query: {} })).total).toBe(3);
});
