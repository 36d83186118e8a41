import { hash } from 'node:crypto';

import type { Practice } from '@stillpond/contract/records/course';
import { contentRoutes } from '@stillpond/contract/routes/content';
import { listAssignmentsForDay } from '@stillpond/contract/rules/coursePlan';
import { getCoursePosition } from '@stillpond/contract/rules/courseWeek';
import { addDays, DAYS_PER_WEEK } from '@stillpond/contract/rules/days';
import { selectWisdomForDay } from '@stillpond/contract/rules/wisdom';
import { importPack } from '@stillpond/server/features/packs/importPack';
import { STARTER_PACK_DIRECTORY } from '@stillpond/server/paths';
import { parseBuffer } from 'music-metadata';
import { describe, expect, test } from 'vitest';

import { joinAsGuest } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const START_DATE = '2027-01-11';

const server = await setUpServer();
await importPack(server, STARTER_PACK_DIRECTORY);
const courses = await server.db.selectFrom('courses').selectAll().orderBy('order').execute();

async function joinCourses(courseIds: string[]) {
  return joinAsGuest(server, await server.factory.createCode({ courseIds }));
}

test('has courses of eight, eight and six weeks', () => {
  expect(courses.map(({ weeks }) => weeks)).toEqual([8, 8, 6]);
});

describe.each(courses)('with a code for $name alone, every day', async ({ id, weeks, plan }) => {
  const guest = await joinCourses([id]);
  const { items: tracks } = await guest.call(contentRoutes.tracks);
  const days = Array.from({ length: weeks * DAYS_PER_WEEK }, (_, index) => {
    const day = addDays(START_DATE, index);
    const { week, dayOfWeek } = getCoursePosition(
      { startDate: START_DATE, weeks, breaks: [] },
      day,
    );
    return { day, week, assignments: listAssignmentsForDay(plan[week - 1], dayOfWeek) };
  });

  /** Undefined for a track that this code cannot play. */
  function getDurationSec(practice: Practice) {
    if (practice.kind === 'unguided') {
      return practice.minutes * 60;
    }
    return tracks.find((track) => track.id === practice.trackId)?.durationSec;
  }

  test('has a playable practice', () => {
    for (const { day, assignments } of days) {
      expect(getDurationSec(assignments[0].practice), day).toBeGreaterThan(0);
    }
  });

  test('has a playable, shorter choice for each practice', () => {
    for (const { practice, shorter } of days.flatMap(({ assignments }) => assignments)) {
      expect(getDurationSec(shorter)).toBeLessThan(getDurationSec(practice)!);
    }
  });

  test("has its week's post", async () => {
    const { items: posts } = await guest.call(contentRoutes.blog);

    expect(days.filter(({ week }) => !posts.some((post) => post.week === week))).toEqual([]);
  });

  test('has a wisdom item of its own', async () => {
    const { items } = await guest.call(contentRoutes.wisdom);

    expect(new Set(days.map(({ day }) => selectWisdomForDay(items, day)!.id)).size).toBe(
      days.length,
    );
  });
});

describe('each recording, as it is served,', async () => {
  const guest = await joinCourses(courses.map(({ id }) => id));
  const { items: tracks } = await guest.call(contentRoutes.tracks);

  test.each(tracks)('matches the stated length and digest of $title', async (track) => {
    const audio = Buffer.from(await (await guest.fetch(`/media/${track.audioKey}`)).arrayBuffer());
    // Not the library that the importer measures with.
    const { format } = await parseBuffer(audio);

    expect(Math.abs(format.duration! - track.durationSec)).toBeLessThan(1);
    expect(hash('md5', audio)).toBe(track.audioMd5);
  });
});
