import { getTranscript } from '@stillpond/contract/audio/script';
import type { ContentItem, ContentListName } from '@stillpond/contract/routes/content';
import { sql, type NotNull } from 'kysely';

import type { ActiveCode } from '../../platform/auth/callers';
import type { Database } from '../../platform/database/database';
import {
  toBlogPost,
  toCourse,
  toEvent,
  toGroup,
  toNotice,
  toReading,
  toResource,
  toTrack,
  toWisdomItem,
} from './records';

/** What an access code unlocks. */
export type Audience = Pick<ActiveCode, 'courseIds' | 'groupId'>;

type ListQuery<Item> = (db: Database, audience: Audience, now: Date) => Promise<Item[]>;

/** Each query lists what `audience` may see at `now`. Drafts have no `publishedAt`. */
export const CONTENT_QUERIES: { [Name in ContentListName]: ListQuery<ContentItem<Name>> } = {
  async courses(db, { courseIds }, now) {
    const rows = await db
      .selectFrom('courses')
      .selectAll()
      .where('id', '=', db.fn.any(sql.val(courseIds)))
      .orderBy('order')
      .orderBy('name')
      .orderBy('id')
      .execute();
    const scheduledPosts = await db
      .selectFrom('blogPosts')
      .select(['courseId', 'week', 'publishedAt'])
      .where('courseId', '=', db.fn.any(sql.val(courseIds)))
      .where('publishedAt', '>', now)
      .$narrowType<{ publishedAt: NotNull }>()
      .orderBy('id')
      .execute();
    return rows.map((row) => ({
      ...toCourse(row),
      scheduledPosts: scheduledPosts
        .filter(({ courseId }) => courseId === row.id)
        .map(({ week, publishedAt }) => ({ week, publishedAt: publishedAt.toISOString() })),
    }));
  },

  async tracks(db, { courseIds }, now) {
    const rows = await db
      .selectFrom('tracks')
      .innerJoin('mediaFiles', 'mediaFiles.key', 'tracks.audioKey')
      .selectAll('tracks')
      .select(['bytes', 'md5'])
      .where('courseIds', '&&', sql.val(courseIds))
      .where('publishedAt', '<=', now)
      .$narrowType<{ publishedAt: NotNull }>()
      .orderBy('week')
      .orderBy('title')
      .orderBy('id')
      .execute();
    return rows.map(toTrack);
  },

  async transcripts(db, { courseIds }, now) {
    const rows = await db
      .selectFrom('tracks')
      .select(['id', 'script'])
      .where('courseIds', '&&', sql.val(courseIds))
      .where('publishedAt', '<=', now)
      .where('script', '<>', '')
      .orderBy('id')
      .execute();
    return rows.map(({ id, script }) => ({ id, text: getTranscript(script) }));
  },

  async readings(db, { courseIds }, now) {
    const rows = await db
      .selectFrom('readings')
      .selectAll()
      .where('courseIds', '&&', sql.val(courseIds))
      .where('publishedAt', '<=', now)
      .orderBy('week')
      .orderBy('title')
      .orderBy('id')
      .execute();
    return rows.map(toReading);
  },

  async blog(db, { courseIds }, now) {
    const rows = await db
      .selectFrom('blogPosts')
      .selectAll()
      .where('courseId', '=', db.fn.any(sql.val(courseIds)))
      .where('publishedAt', '<=', now)
      .$narrowType<{ publishedAt: NotNull }>()
      .orderBy('publishedAt', 'desc')
      .orderBy('week', 'desc')
      .orderBy('id')
      .execute();
    return rows.map(toBlogPost);
  },

  async wisdom(db, _audience, now) {
    const rows = await db
      .selectFrom('wisdomItems')
      .selectAll()
      .where('publishedAt', '<=', now)
      .orderBy('position')
      .execute();
    return rows.map(toWisdomItem);
  },

  async events(db, { groupId }, now) {
    const rows = await db
      .selectFrom('events')
      .selectAll()
      .where((eb) => eb('groupId', 'is', null).or('groupId', '=', groupId))
      .where('publishedAt', '<=', now)
      .orderBy('startsAt')
      .orderBy('id')
      .execute();
    return rows.map(toEvent);
  },

  async resources(db, _audience, now) {
    const rows = await db
      .selectFrom('resources')
      .selectAll()
      .where('publishedAt', '<=', now)
      .orderBy('position')
      .execute();
    return rows.map(toResource);
  },

  async groups(db, { groupId }) {
    const rows = await db.selectFrom('groups').selectAll().where('id', '=', groupId).execute();
    return rows.map(toGroup);
  },

  async notices(db, { groupId }, now) {
    const rows = await db
      .selectFrom('notices')
      .selectAll()
      .where('groupId', '=', groupId)
      .where('publishedAt', '<=', now)
      .$narrowType<{ publishedAt: NotNull }>()
      .orderBy('publishedAt', 'desc')
      .orderBy('id')
      .execute();
    return rows.map(toNotice);
  },
};
