import { noteSchema, practiceSessionSchema } from '@stillpond/contract/records/personal';
import type { Route } from '@stillpond/contract/route';
import fc from 'fast-check';

import { signInAsMember, signInAsStaff } from '../rig/callers';
import type { TestServer } from '../rig/testServer';
import { createPlausibleArbitrary, type KnownValues } from './schemaValues';

/** Creates a caller who may use `route`, and the records that a request to it can name. */
export async function prepareScenario(server: TestServer, route: Route) {
  const { factory } = server;
  const { id: groupId, courseId } = await factory.createGroup();
  const code = await factory.createCode({ courseIds: [courseId], groupId });
  const track = await factory.createTrack({ courseIds: [courseId] });
  const member = await signInAsMember(server, { codeId: code.id });
  const thread = await factory.createThread({ authorId: member.id });

  /** Keyed by the path segment before `:id`. */
  const targetCreators: Record<string, () => Promise<{ id: string }>> = {
    blocks: () => factory.createMember(),
    blog: () => factory.createBlogPost(),
    codes: async () => code,
    contact: () => factory.createContactMessage({ memberId: member.id }),
    courses: async () => ({ id: courseId }),
    events: () => factory.createEvent(),
    groups: async () => ({ id: groupId }),
    inbox: () => factory.createContactMessage({ memberId: member.id }),
    notices: () => factory.createNotice(),
    posts: () => factory.createThread({ authorId: null, byFacilitator: true }),
    readings: () => factory.createReading(),
    replies: () => factory.createReply(thread, { authorId: member.id }),
    resources: () => factory.createResource(),
    staff: () => factory.createStaff(),
    suspensions: async () => member,
    threads: async () => thread,
    tracks: async () => track,
    wisdom: () => factory.createWisdomItem(),
    words: () => factory.createListedWord(),
  };
  const targetName = /(\w+)\/:id/.exec(route.path)?.[1];
  const target = targetName ? await targetCreators[targetName]() : track;

  const knownValues: KnownValues = {
    id: fc.constant(target.id),
    courseId: fc.constantFrom(courseId, courseId.toUpperCase()),
    courseIds: fc.constantFrom(courseId, courseId.toUpperCase()),
    groupId: fc.constant(groupId),
    // Any other version would soon be stale.
    version: fc.constant(undefined),
    targetId: fc.constant(thread.id),
    trackId: fc.constant(track.id),
    key: fc.constant(track.audioKey),
    audioKey: fc.constant(track.audioKey),
    code: fc.constantFrom(code.code, '123456'),
    email: fc.oneof(
      fc.constant(member.email),
      fc.uuid().map((name) => `${name}@example.org`),
    ),
    classTime: fc.constantFrom('00:00', '01:30', '23:59'),
    timeZone: fc.constantFrom(
      'Europe/London',
      'Pacific/Kiritimati',
      'utc',
      'US/Pacific-New',
      'AET',
    ),
  };
  const personalRecordSchema = noteSchema.extend(practiceSessionSchema.shape);
  knownValues.items = createPlausibleArbitrary(personalRecordSchema, knownValues);

  const isConsoleRoute = route.path.startsWith('/admin/');
  return { client: isConsoleRoute ? await signInAsStaff(server) : member, knownValues };
}
