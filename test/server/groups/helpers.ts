import type { RouteInput } from '@stillpond/contract/route';
import { groupRoutes } from '@stillpond/contract/routes/admin/groups';
import { contentRoutes } from '@stillpond/contract/routes/content';

import type { TestClient } from '../rig/client';
import type { TestServer } from '../rig/testServer';

type GroupFields = Partial<RouteInput<typeof groupRoutes.create>['body']>;

export const GROUP_FIELDS = {
  name: 'Tuesday evenings',
  startDate: '2027-01-12',
  classTime: '18:30',
  timeZone: 'Europe/London',
  location: 'The Old Library',
};

/** Creates a group through the console's route, so that it has classes and a code. */
export async function createGroup(server: TestServer, staff: TestClient, fields: GroupFields = {}) {
  const courseId = fields.courseId ?? (await server.factory.createCourse()).id;
  const body = { ...GROUP_FIELDS, ...fields, courseId };
  const group = await staff.call(groupRoutes.create, { body });
  return { ...group, code: group.code!, codeId: group.codeId! };
}

export async function listEvents(participant: TestClient) {
  return (await participant.call(contentRoutes.events)).items;
}

export function formatInZone(instant: string, timeZone: string) {
  return new Date(instant).toLocaleString('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
}
