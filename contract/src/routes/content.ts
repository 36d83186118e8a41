import { z } from 'zod';

import { createListSchema } from '../fields';
import {
  blogPostSchema,
  eventSchema,
  readingSchema,
  resourceSchema,
  trackSchema,
  transcriptSchema,
  wisdomItemSchema,
} from '../records/content';
import { courseSchema } from '../records/course';
import { groupSchema, noticeSchema } from '../records/group';

const listedCourseSchema = courseSchema.extend({
  /** Posts that are not yet visible, so that a phone can schedule its weekly alert for them. */
  scheduledPosts: z.array(blogPostSchema.pick({ week: true, publishedAt: true })).optional(),
});

interface ContentRoute<Item extends z.ZodType> {
  method: 'GET';
  path: string;
  summary: string;
  access: 'participant';
  response: ReturnType<typeof createListSchema<Item>>;
}

function defineContentRoute<Item extends z.ZodType>(
  path: string,
  summary: string,
  itemSchema: Item,
): ContentRoute<Item> {
  return {
    method: 'GET',
    path,
    summary,
    access: 'participant',
    response: createListSchema(itemSchema),
  };
}

/** Each list is complete, limited to what the caller's code unlocks, and carries an ETag. */
export const contentRoutes = {
  courses: defineContentRoute(
    '/content/courses',
    'List courses with their plans',
    listedCourseSchema,
  ),
  tracks: defineContentRoute('/content/tracks', 'List meditations and talks', trackSchema),
  transcripts: defineContentRoute('/content/transcripts', 'List transcripts', transcriptSchema),
  readings: defineContentRoute('/content/readings', 'List readings', readingSchema),
  blog: defineContentRoute('/content/blog', 'List weekly posts', blogPostSchema),
  wisdom: defineContentRoute('/content/wisdom', 'List wisdom items', wisdomItemSchema),
  events: defineContentRoute('/content/events', 'List events', eventSchema),
  resources: defineContentRoute('/content/resources', 'List resources', resourceSchema),
  groups: defineContentRoute('/content/groups', "List the code's group, if any", groupSchema),
  notices: defineContentRoute('/content/notices', "List the group's notices", noticeSchema),
};

export type ContentListName = keyof typeof contentRoutes;
export type ContentItem<Name extends ContentListName> = z.output<
  (typeof contentRoutes)[Name]['response']
>['items'][number];

export const CONTENT_LIST_NAMES = Object.keys(contentRoutes) as ContentListName[];
