import { addSampleCommunity } from '../../../dev/samples/community';
import type { TestServer } from '../../server/rig/testServer';

/** Returns the fields of a member of the sample community's group. */
export async function seedCommunity(server: TestServer) {
  const { factory } = server;
  const { id: groupId, courseId } = await factory.createGroup();
  const { id: codeId } = await factory.createCode({ groupId, courseIds: [courseId] });
  await factory.createStaff();
  await addSampleCommunity(server);
  return { codeId, displayName: 'Grey Heron' };
}
