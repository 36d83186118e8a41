import { type Draft, overviewRoutes } from '@stillpond/contract/routes/admin/overview';
import { getExcerpt } from '@stillpond/contract/rules/excerpt';
import { sql } from 'kysely';

import { fetchPage } from '../../platform/admin/listing';
import { registerRoute } from '../../platform/http/registerRoute';
import type { Server } from '../../platform/server';
import { listWeekSummaries } from '../reviews/batches';

type DraftRow = Omit<Draft, 'updatedAt'> & { updatedAt: Date };

const DRAFT_ROWS = sql<DraftRow>`(
  select 'tracks' as resource, id, title, updated_at from tracks where published_at is null
  union all select 'readings', id, title, updated_at from readings where published_at is null
  union all select 'blog', id, title, updated_at from blog_posts where published_at is null
  union all select 'resources', id, title, updated_at from resources where published_at is null
  union all select 'events', id, title, updated_at from events where published_at is null
  union all select 'notices', id, text, updated_at from notices where published_at is null
  union all select 'wisdom', id, coalesce(text, ''), updated_at
    from wisdom_items where published_at is null
)`;

export function registerOverviewRoutes(server: Server): void {
  const { db } = server;

  registerRoute(server, overviewRoutes.listWeekSummaries, async ({ params }) => ({
    items: await listWeekSummaries(db, params.id),
  }));

  registerRoute(server, overviewRoutes.listDrafts, ({ query }) =>
    fetchPage(db, { rows: DRAFT_ROWS, query, searchColumns: ['title'] }, toDraft),
  );
}

function toDraft({ id, resource, title, updatedAt }: DraftRow): Draft {
  return { id, resource, title: getExcerpt(title), updatedAt: updatedAt.toISOString() };
}
