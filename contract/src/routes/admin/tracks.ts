import type { z } from 'zod';

import { parseScript, ScriptSyntaxError } from '../../audio/script';
import { idSchema, markdownSchema } from '../../fields';
import { trackSchema } from '../../records/content';
import { getExcerpt } from '../../rules/excerpt';
import { publishingFilterShape, publishingInputShape, publishingRecordShape } from './publishing';
import { adminRecordSchema, defineAdminResource } from './resource';

export const scriptSchema = markdownSchema.superRefine((script, context) => {
  try {
    parseScript(script);
  } catch (error) {
    if (!(error instanceof ScriptSyntaxError)) {
      throw error;
    }
    context.addIssue(
      `Please check line ${error.lineNumber}: “${getExcerpt(error.line)}”. Write [pause 20], [pause 1:30] or [bell] on a line of its own.`,
    );
  }
});

const adminTrackSchema = adminRecordSchema.extend({
  ...trackSchema.omit({ audioBytes: true, audioMd5: true }).shape,
  ...publishingRecordShape,
  script: markdownSchema,
});
export type AdminTrack = z.infer<typeof adminTrackSchema>;

export const trackRoutes = defineAdminResource({
  name: 'tracks',
  noun: 'track',
  access: 'staff',
  record: adminTrackSchema,
  // `durationSec` and `syntheticVoice` follow from the audio file.
  input: trackSchema
    .pick({
      kind: true,
      title: true,
      courseIds: true,
      topic: true,
      week: true,
      cover: true,
      audioKey: true,
    })
    .extend({ ...publishingInputShape, script: scriptSchema.default('') }),
  filters: {
    ...publishingFilterShape,
    kind: trackSchema.shape.kind.optional(),
    courseId: idSchema.optional(),
  },
  sortFields: ['updatedAt', 'title', 'kind', 'durationSec', 'publishedAt'],
});
