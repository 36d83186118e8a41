import { importPack } from '@stillpond/server/features/packs/importPack';
import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';
import { systemClock } from '@stillpond/server/platform/clock';
import type { Config } from '@stillpond/server/platform/config';
import { createDatabase, type Database } from '@stillpond/server/platform/database/database';
import { MediaStore } from '@stillpond/server/platform/media/mediaStore';
import type { Server } from '@stillpond/server/platform/server';

import { addSampleCommunity } from './community';
import type { SampleContext } from './context';
import { Factory } from './factory';
import { addSampleMembers } from './members';
import { addSampleTeaching } from './teaching';

export const SAMPLE_CODES = { oneCourse: 'K7M4-QX9D', allCourses: 'W3PN-8HTR' };

/** Imports the starter library, and adds sample people to a database that has none of its own. */
export async function addSampleData(config: Config): Promise<void> {
  const context = {
    config,
    clock: systemClock,
    media: await MediaStore.open(config.mediaDirectory),
  };
  const db = createDatabase(config.databaseUrl);
  try {
    // Repeating the import restores the media files when a new clone finds an existing database.
    await importPack({ ...context, db }, STARTER_PACK_DIRECTORY);
    if (await isInUse(db)) {
      return;
    }
    await db.transaction().execute((transaction) => addPeople({ ...context, db: transaction }));
  } finally {
    await db.destroy();
  }
}

async function isInUse(db: Database): Promise<boolean> {
  const ids = db.selectFrom('staff').select('id').union(db.selectFrom('accessCodes').select('id'));
  return (await ids.executeTakeFirst()) !== undefined;
}

async function addPeople(
  context: Pick<Server, 'db' | 'media' | 'clock' | 'config'>,
): Promise<void> {
  const courses = await context.db.selectFrom('courses').select('id').orderBy('order').execute();
  const courseIds = courses.map(({ id }) => id) as SampleContext['courseIds'];
  const factory = new Factory(context);
  const oneCourseCode = await factory.createCode({
    code: SAMPLE_CODES.oneCourse,
    courseIds: [courseIds[0]],
  });
  const allCoursesCode = await factory.createCode({ code: SAMPLE_CODES.allCourses, courseIds });
  const sampleContext = {
    ...context,
    courseIds,
    oneCourseCodeId: oneCourseCode.id,
    allCoursesCodeId: allCoursesCode.id,
  };
  await addSampleTeaching(sampleContext);
  await addSampleMembers(sampleContext);
  await addSampleCommunity(sampleContext);
}
