import type { Instant } from '@stillpond/contract/fields';
import { PUBLISH_NOW, type PublishStatus } from '@stillpond/contract/routes/admin/publishing';
import { sql } from 'kysely';

import { type Condition, MATCH_ALL } from './listing';

/** Converts a request's `publishedAt` to its column value. */
export function resolvePublishedAt(publishedAt: string | null, now: Date): Date | null {
  if (publishedAt === null) {
    return null;
  }
  return publishedAt === PUBLISH_NOW ? now : new Date(publishedAt);
}

export function toPublishingFields(
  publishedAt: Date | null,
  now: Date,
): { publishedAt: Instant | null; status: PublishStatus } {
  if (publishedAt === null) {
    return { publishedAt, status: 'draft' };
  }
  return {
    publishedAt: publishedAt.toISOString(),
    status: publishedAt > now ? 'scheduled' : 'published',
  };
}

export function matchPublishStatus(status: PublishStatus | undefined, now: Date): Condition {
  const conditions: Record<PublishStatus, Condition> = {
    draft: sql`published_at is null`,
    scheduled: sql`published_at > ${now}`,
    published: sql`published_at <= ${now}`,
  };
  return status ? conditions[status] : MATCH_ALL;
}
