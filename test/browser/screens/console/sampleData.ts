import { addSampleCommunity } from '../../../../dev/samples/community';
import { addSampleTeaching } from '../../../../dev/samples/teaching';
import type { TestServer } from '../../../server/rig/testServer';

export const LONG_TITLE =
  'Thursday morning group for carers, hospital staff and their families at the Riverside Community Wellbeing Centre';

/** Adds a group in its third week, with shared reviews, posts and messages. */
export async function addSampleGroup(server: TestServer) {
  const { id: courseId } = await server.factory.createCourse();
  await addSampleTeaching({ ...server, courseIds: [courseId] });
  await addSampleCommunity(server);
  const code = await server.db.selectFrom('accessCodes').selectAll().executeTakeFirstOrThrow();
  return { courseId, codeId: code.id, groupId: code.groupId! };
}
