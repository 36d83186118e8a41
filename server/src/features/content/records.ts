import type {
  BlogPost,
  CourseEvent,
  Reading,
  Resource,
  Track,
  WisdomItem,
} from '@stillpond/contract/records/content';
import type { Course } from '@stillpond/contract/records/course';
import type { Group, Notice } from '@stillpond/contract/records/group';
import type { Selectable } from 'kysely';

import type { DB } from '../../platform/database/schema';

type Row<Table extends keyof DB> = Selectable<DB[Table]>;
type PublishedRow<Table extends keyof DB> = Row<Table> & { publishedAt: Date };

export function toCourse({ id, name, description, weeks, order, plan }: Row<'courses'>): Course {
  return { id, name, description, weeks, order, plan };
}

/** The fields that participants and the console both receive. */
export function toTrackFields(
  row: Row<'tracks'>,
): Omit<Track, 'audioBytes' | 'audioMd5' | 'publishedAt'> {
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    courseIds: row.courseIds,
    topic: row.topic,
    week: row.week,
    cover: row.cover,
    durationSec: row.durationSec,
    audioKey: row.audioKey,
    syntheticVoice: row.syntheticVoice,
  };
}

export function toTrack(row: PublishedRow<'tracks'> & { bytes: number; md5: string }): Track {
  return {
    ...toTrackFields(row),
    audioBytes: row.bytes,
    audioMd5: row.md5,
    publishedAt: row.publishedAt.toISOString(),
  };
}

export function toReading(row: Row<'readings'>): Reading {
  const { id, title, topic, bodyMarkdown, courseIds, week } = row;
  return { id, title, topic, bodyMarkdown, courseIds, week };
}

export function toBlogPost(row: PublishedRow<'blogPosts'>): BlogPost {
  const { id, courseId, week, title, bodyMarkdown, practices } = row;
  const publishedAt = row.publishedAt.toISOString();
  return { id, courseId, week, title, bodyMarkdown, practices, publishedAt };
}

export function toWisdomItem(row: Row<'wisdomItems'>): WisdomItem {
  const { id, type, text, imageKey, attribution, showOn } = row;
  return { id, type, text, imageKey, attribution, showOn };
}

export function toEvent(row: Row<'events'>): CourseEvent {
  const { id, title, location, url, description, groupId } = row;
  const startsAt = row.startsAt.toISOString();
  const endsAt = row.endsAt.toISOString();
  return { id, title, startsAt, endsAt, location, url, description, groupId };
}

export function toResource({ id, category, title, url, note }: Row<'resources'>): Resource {
  return { id, category, title, url, note };
}

export function toGroup({ id, name, courseId, startDate, breaks }: Row<'groups'>): Group {
  return { id, name, courseId, startDate, breaks };
}

export function toNotice(row: PublishedRow<'notices'>): Notice {
  const { id, groupId, text, handoutKey, showUntil } = row;
  return { id, groupId, text, handoutKey, showUntil, publishedAt: row.publishedAt.toISOString() };
}
