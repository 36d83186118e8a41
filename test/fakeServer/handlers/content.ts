import { createHash } from 'node:crypto';

import {
  CONTENT_LIST_NAMES,
  type ContentListName,
  contentRoutes,
} from '@stillpond/contract/routes/content';
import { mediaRoutes } from '@stillpond/contract/routes/media';
import { providerRoutes } from '@stillpond/contract/routes/provider';

import type { FakeCode, FakeServer } from '../FakeServer';

export function listUnlockedContent({ content }: FakeServer, { courseIds, groupId }: FakeCode) {
  const isUnlocked = (courseId: string) => courseIds.includes(courseId);
  return {
    ...content,
    courses: content.courses.filter(({ id }) => isUnlocked(id)),
    tracks: content.tracks.filter((track) => track.courseIds.some(isUnlocked)),
    readings: content.readings.filter((reading) => reading.courseIds.some(isUnlocked)),
    blog: content.blog.filter((post) => isUnlocked(post.courseId)),
    events: content.events.filter((event) => [null, groupId].includes(event.groupId)),
    groups: content.groups.filter(({ id }) => id === groupId),
    notices: content.notices.filter((notice) => notice.groupId === groupId),
  } satisfies Record<ContentListName, unknown[]>;
}

export function getContentVersions(server: FakeServer, code: FakeCode) {
  const content = { ...listUnlockedContent(server, code), provider: server.provider };
  return Object.fromEntries(
    Object.entries(content).map(([name, value]) => [
      name,
      createHash('md5').update(JSON.stringify(value)).digest('base64url'),
    ]),
  );
}

export function registerContentHandlers(server: FakeServer) {
  for (const name of CONTENT_LIST_NAMES) {
    server.handle(contentRoutes[name], ({ caller }) => ({
      items: listUnlockedContent(server, caller.code)[name] as never[],
    }));
  }
  server.handle(providerRoutes.getProvider, () => server.provider);
  server.handle(mediaRoutes.createLink, ({ params }) => ({
    path: `/media/${params.key}?signature=fake`,
    expiresAt: '2099-01-01T00:00:00.000Z',
  }));
}
