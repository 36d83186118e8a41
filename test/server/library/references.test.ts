import { randomUUID } from 'node:crypto';

import { courseRoutes } from '@stillpond/contract/routes/admin/courses';
import { trackRoutes } from '@stillpond/contract/routes/admin/tracks';
import { syncRoutes } from '@stillpond/contract/routes/sync';
import { describe, expect, test } from 'vitest';

import { signInAsMember, signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const { factory } = server;
const staff = await signInAsStaff(server, { role: 'facilitator' });

function assignTrack(courseId: string, trackId: string) {
  const assignment = {
    days: 'daily',
    practice: { kind: 'unguided', minutes: 20 },
    shorter: { kind: 'track', trackId },
  };
  const plan = [{ theme: 'Arriving', assignments: [assignment], worksheet: null }];
  return staff.send(courseRoutes.update, { params: { id: courseId }, body: { plan } });
}

function patchTrack(id: string, body: object) {
  return staff.send(trackRoutes.update, { params: { id }, body });
}

describe('a track that a plan assigns', () => {
  async function createAssignedTrack() {
    const course = await factory.createCourse({ name: 'Self-care' });
    const track = await factory.createTrack();
    await assignTrack(course.id, track.id);
    return { course, track, params: { id: track.id } };
  }

  test('joins the course', async () => {
    const { course, params } = await createAssignedTrack();

    expect((await staff.call(trackRoutes.get, { params })).courseIds).toContain(course.id);
  });

  test('cannot leave the course', async () => {
    const { track } = await createAssignedTrack();

    const { body } = await patchTrack(track.id, { courseIds: track.courseIds });

    expect(body.error.fields.courseIds).toContain('Self-care, week 1');
  });

  test('cannot be deleted, and the refusal says where it is used', async () => {
    const { params } = await createAssignedTrack();

    const { body } = await staff.send(trackRoutes.remove, { params });

    expect(body.error).toEqual({
      code: 'in_use',
      message: 'This track is still used here: Self-care, week 1.',
    });
  });

  test('must exist', async () => {
    const { body } = await assignTrack((await factory.createCourse()).id, randomUUID());

    expect(Object.keys(body.error.fields)).toEqual(['plan.0.assignments']);
  });
});

describe('a track', () => {
  test('takes the length of a new recording, and loses the synthetic label', async () => {
    const { id } = await factory.createTrack({ syntheticVoice: true });
    const { key } = await factory.createMediaFile(undefined, { extension: 'mp3', durationSec: 95 });

    const { body } = await patchTrack(id, { audioKey: key });

    expect(body).toMatchObject({ id, audioKey: key, durationSec: 95, syntheticVoice: false });
  });

  test('keeps the synthetic label through other edits', async () => {
    const { id } = await factory.createTrack({ syntheticVoice: true });

    expect((await patchTrack(id, { title: 'Renamed' })).body.syntheticVoice).toBe(true);
  });

  test('is refused a script with a malformed cue, by line number', async () => {
    const { id } = await factory.createTrack();

    const { body } = await patchTrack(id, { script: 'Welcome.\r\n[pause soon]' });

    expect(body.error.fields.script).toContain('line 2');
  });

  test('leaves practice history whole when it is deleted', async () => {
    const track = await factory.createTrack();
    const member = await signInAsMember(server);
    const session = {
      id: randomUUID(),
      trackId: track.id,
      title: track.title,
      startedAt: '2027-01-05T07:00:00.000Z',
      listenedSec: 600,
      completed: true,
    };
    const syncSessions = (items: (typeof session)[]) =>
      member.call(syncRoutes.syncCollection, {
        params: { collection: 'sessions' },
        body: { items },
      });
    await syncSessions([session]);

    await staff.call(trackRoutes.remove, { params: { id: track.id } });

    expect((await syncSessions([])).items).toMatchObject([session]);
  });
});

describe('deleting a course', () => {
  test('is prevented by its groups, codes, posts and unshared content', async () => {
    const { id } = await factory.createCourse();
    await factory.createGroup({ courseId: id, name: 'Mondays' });
    await factory.createCode({ courseIds: [id], code: 'POND-2027' });
    await factory.createBlogPost({ courseId: id, title: 'Week one' });
    await factory.createReading({ courseIds: [id], title: 'On stress' });
    await factory.createTrack({ courseIds: [id], title: 'Walking' });

    const { items } = await staff.call(courseRoutes.listUsages, { params: { id } });

    expect(items.map(({ label }) => label)).toEqual([
      'Blog post: Week one',
      'Code: POND-2027',
      'Group: Mondays',
      'Reading: On stress',
      'Track: Walking',
    ]);
  });

  test('leaves a shared track with its other course', async () => {
    const [deleted, kept] = [await factory.createCourse(), await factory.createCourse()];
    const { id } = await factory.createTrack({ courseIds: [deleted.id, kept.id] });

    await staff.call(courseRoutes.remove, { params: { id: deleted.id } });

    expect((await staff.call(trackRoutes.get, { params: { id } })).courseIds).toEqual([kept.id]);
  });
});
