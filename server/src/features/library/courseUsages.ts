import type { Usage } from '@stillpond/contract/routes/admin/resource';
import { sql } from 'kysely';

import type { Database } from '../../platform/database/database';

interface UsageRow {
  noun: string;
  resource: string;
  id: string;
  name: string;
}

/** Lists a course's groups, codes and posts, and the tracks and readings of no other course. */
export async function listCourseUsages(db: Database, courseId: string): Promise<Usage[]> {
  const { rows } = await sql<UsageRow>`
    select 'Group' as noun, 'groups' as resource, id, name
      from groups where course_id = ${courseId}
    union all select 'Code', 'codes', id, code
      from access_codes where ${courseId} = any(course_ids)
    union all select 'Blog post', 'blog', id, title
      from blog_posts where course_id = ${courseId}
    union all select 'Track', 'tracks', id, title
      from tracks where course_ids = ${[courseId]}
    union all select 'Reading', 'readings', id, title
      from readings where course_ids = ${[courseId]}
    order by noun, name
  `.execute(db);
  return rows.map(({ noun, resource, id, name }) => ({
    label: `${noun}: ${name}`,
    path: `/${resource}/${id}`,
  }));
}
