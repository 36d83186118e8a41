import { OBSTACLES } from '@stillpond/contract/records/personal';
import { overviewRoutes } from '@stillpond/contract/routes/admin/overview';
import { reviewRoutes, type SharedReview } from '@stillpond/contract/routes/reviews';
import { admitInstall, moveMemberToCode } from '@stillpond/server/features/access/admissions';
import { deleteExpiredSharers } from '@stillpond/server/features/reviews/shares';
import { issueToken } from '@stillpond/server/platform/auth/tokens';
import { DAY_MS } from '@stillpond/server/platform/clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { joinAsGuest, signInAsMember, signInAsStaff } from '../rig/callers';
import type { TestClient } from '../rig/client';
import { setUpServer } from '../rig/setUpServer';

const server = await setUpServer();
const teacher = await signInAsStaff(server);

async function createSharingGroup() {
  const startDate = server.clock.now().toISOString().slice(0, 10);
  const { id, courseId } = await server.factory.createGroup({ startDate });
  const code = await server.factory.createCode({ groupId: id, courseIds: [courseId] });
  const key = { courseId, week: 1 };

  async function shareReview(client: TestClient, fields: Partial<SharedReview> = {}) {
    const body = { ...key, daysPractised: 4, ease: 3, obstacles: [], ...fields };
    return (await client.call(reviewRoutes.share, { body })).status;
  }
  function addGuests(count: number) {
    return Promise.all(Array.from({ length: count }, () => joinAsGuest(server, code)));
  }
  async function addSharers(count: number, fields?: Partial<SharedReview>) {
    const guests = await addGuests(count);
    await Promise.all(guests.map((guest) => shareReview(guest, fields)));
    return guests;
  }
  async function withdrawReview(client: TestClient) {
    return (await client.call(reviewRoutes.withdraw, { body: key })).status;
  }
  async function getSummaries(staff: TestClient = teacher) {
    return (await staff.call(overviewRoutes.listWeekSummaries, { params: { id } })).items;
  }
  return { id, code, shareReview, addGuests, addSharers, withdrawReview, getSummaries };
}

async function signInOnInstall(member: { id: string; codeId: string | null }, secret: string) {
  const installId = await admitInstall(server.db, secret, member.codeId);
  const token = await issueToken(server.db, { memberId: member.id, installId }, server.clock.now());
  return server.stranger.withToken(token);
}

function deleteMember({ id }: { id: string }) {
  return server.db.deleteFrom('members').where('id', '=', id).execute();
}

function listRows(table: 'pendingShares' | 'countedSharers', groupId: string) {
  return server.db.selectFrom(table).selectAll().where('groupId', '=', groupId).execute();
}

test('four shares look the same as none', async () => {
  const group = await createSharingGroup();
  await group.addSharers(4);
  expect(await group.getSummaries()).toEqual([]);
});

test('the fifth share shows the week as totals', async () => {
  const group = await createSharingGroup();
  await group.addSharers(3, { daysPractised: 6, ease: 4, obstacles: ['sleepiness', 'sleepiness'] });
  await group.addSharers(2, { daysPractised: 2, ease: 1, obstacles: ['time'] });
  expect(await group.getSummaries()).toEqual([
    {
      week: 1,
      shareCount: 5,
      averageDaysPractised: 4.4,
      averageEase: 2.8,
      obstacles: [
        { obstacle: 'sleepiness', count: 3 },
        { obstacle: 'time', count: 2 },
      ],
    },
  ]);
});

test('fourteen simultaneous shares count as ten', async () => {
  const group = await createSharingGroup();
  await group.addSharers(14);
  expect(await group.getSummaries()).toMatchObject([{ shareCount: 10, averageDaysPractised: 4 }]);
});

test('counted answers are erased from the database', async () => {
  const group = await createSharingGroup();
  await group.addSharers(5);
  expect(await listRows('pendingShares', group.id)).toEqual([]);
});

test("a member's second phone replaces the share that they made as a guest", async () => {
  const group = await createSharingGroup();
  const [guest] = await group.addSharers(4);
  const member = await server.factory.createMember({ codeId: group.code.id });
  await signInOnInstall(member, guest!.installId);
  const secondPhone = await signInOnInstall(member, 'second phone');
  expect(await group.shareReview(secondPhone)).toBe('pending');
});

test('a share can be withdrawn after moving to another code', async () => {
  const group = await createSharingGroup();
  const member = await signInAsMember(server, { codeId: group.code.id });
  await group.shareReview(member);
  await moveMemberToCode(server.db, member.id, (await server.factory.createCode()).id);
  await group.withdrawReview(member);
  expect(await listRows('pendingShares', group.id)).toEqual([]);
});

test('deleting an account withdraws its pending share', async () => {
  const group = await createSharingGroup();
  const member = await signInAsMember(server, { codeId: group.code.id });
  await group.shareReview(member);
  await deleteMember(member);
  expect(await listRows('pendingShares', group.id)).toEqual([]);
});

test('deleting an account changes no total, and its phone is not counted again', async () => {
  const group = await createSharingGroup();
  const member = await signInAsMember(server, { codeId: group.code.id });
  await group.shareReview(member, { daysPractised: 0 });
  await group.addSharers(4);
  const summaries = await group.getSummaries();
  await deleteMember(member);

  const installId = await admitInstall(server.db, member.installId, group.code.id);
  const token = await issueToken(
    server.db,
    { installId, codeId: group.code.id },
    server.clock.now(),
  );
  expect(await group.shareReview(server.stranger.withToken(token))).toBe('counted');
  expect(await group.getSummaries()).toEqual(summaries);
});

test('a review of another course is not stored', async () => {
  const group = await createSharingGroup();
  const { id: courseId } = await server.factory.createCourse();
  expect(await group.shareReview(await joinAsGuest(server, group.code), { courseId })).toBe(
    'notShared',
  );
});

test('free text is refused as an obstacle', async () => {
  const { code } = await createSharingGroup();
  const figures = { week: 1, daysPractised: 1, ease: 1, obstacles: ['My divorce'] };
  const guest = await joinAsGuest(server, code);
  const body = { ...figures, courseId: code.courseIds[0] };
  expect((await guest.send(reviewRoutes.share, { body })).status).toBe(400);
});

test('under any edits and withdrawals, the view changes only by five new people', async () => {
  const figures = fc.record({
    daysPractised: fc.integer({ min: 0, max: 7 }),
    obstacles: fc.subarray([...OBSTACLES]),
  });
  const action = fc.record({ guestIndex: fc.nat(11), figures: fc.option(figures) });

  const property = fc.asyncProperty(fc.array(action, { minLength: 30 }), async (actions) => {
    const group = await createSharingGroup();
    const guests = await group.addGuests(12);
    const pendingDays = new Map<number, number>();
    const countedDays = new Map<number, number>();
    let previousView = await group.getSummaries();

    for (const { guestIndex, figures } of actions) {
      const guest = guests[guestIndex]!;
      await (figures ? group.shareReview(guest, figures) : group.withdrawReview(guest));
      if (!figures) {
        pendingDays.delete(guestIndex);
      } else if (!countedDays.has(guestIndex)) {
        pendingDays.set(guestIndex, figures.daysPractised);
      }

      const view = await group.getSummaries();
      if (pendingDays.size < 5) {
        expect(view).toEqual(previousView);
        continue;
      }
      pendingDays.forEach((days, index) => countedDays.set(index, days));
      pendingDays.clear();
      const shareCount = countedDays.size;
      const daysSum = [...countedDays.values()].reduce((sum, days) => sum + days);
      expect(view).toMatchObject([{ shareCount, averageDaysPractised: daysSum / shareCount }]);
      previousView = view;
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 3 });
});

test('half a year after the first class, only the totals remain', async () => {
  const group = await createSharingGroup();
  await group.addSharers(6);
  server.clock.advance(182 * DAY_MS);
  await deleteExpiredSharers(server.db, server.clock.now());

  expect(await listRows('pendingShares', group.id)).toEqual([]);
  expect(await listRows('countedSharers', group.id)).toEqual([]);
  expect(await group.getSummaries(await signInAsStaff(server))).toMatchObject([{ shareCount: 5 }]);
});
