import { importPack } from '@stillpond/server/features/packs/importPack';
import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';

import { startTestServer } from '../../server/rig/testServer';
import { getAppUrl } from './phone';

export function startEmptyBackend() {
  return startTestServer({ CORS_ORIGINS: new URL(getAppUrl()).origin });
}

/** The real server with the starter library. `course` is the library's first course. */
export async function startBackend() {
  const server = await startEmptyBackend();
  try {
    await importPack(server, STARTER_PACK_DIRECTORY);
  } catch (error) {
    await server.stop();
    throw error;
  }
  const courses = await server.db.selectFrom('courses').selectAll().orderBy('order').execute();
  const course = courses[0]!;

  return {
    ...server,
    courses,
    course,
    /** Returns the text of a new code, which by default unlocks `course` alone. */
    async createCode(fields: Parameters<typeof server.factory.createCode>[0] = {}) {
      return (await server.factory.createCode({ courseIds: [course.id], ...fields })).code;
    },
    async revokeCode(code: string) {
      await server.db
        .updateTable('accessCodes')
        .set({ active: false })
        .where('code', '=', code)
        .execute();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
